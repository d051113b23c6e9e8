export const onboarding = {
  step: 'Step {{stepNumber}} of {{stepCount}}',
  tagline: 'Small stocks, up close',
  introduction:
    'Find the penny and OTC stocks that are moving, and see the risks behind each move. No account needed.',
  next: 'Next',
  profileTitle: 'How you trade',
  profileHint:
    'This sets your starting lists, scans and charts. You can change it later under More.',
  acceptRisk: 'I understand and accept these risks',
  continue: 'Continue',
};
