export const onboarding = {
  step: 'Step {{stepNumber}} of {{stepCount}}',
  tagline: 'Small stocks, up close',
  introduction:
    'Find the penny and OTC stocks on the move, and see their risks. No account needed.',
  next: 'Next',
  profileTitle: 'How you trade',
  profileHint:
    'This sets your starting lists, scans and charts. You can change it later under More.',
  acceptRisk: 'I understand and accept these risks',
  continue: 'Continue',
};
