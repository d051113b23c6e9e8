export const common = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  done: 'Done',
  retry: 'Retry',
  save: 'Save',
  undo: 'Undo',
  loading: 'Loading',
  sample: 'Sample',
  clearText: 'Clear text',
  showExplanation: 'Show explanation',
  hideExplanation: 'Hide explanation',
  name: 'Name',
  nameRequired: 'Enter a name',
  nameTooLong: 'Use {{maxLength}} characters or fewer',
  lastUpdated: 'Last updated {{time}}',
  offlineRefresh: 'You’re offline. Reconnect to refresh.',
  discard: {
    title: 'Discard changes?',
    message: 'What you entered hasn’t been saved.',
    confirm: 'Discard',
  },
  failures: {
    offline: {
      title: 'No connection',
      hint: 'You’re offline. This will load as soon as you reconnect.',
    },
    unreachable: {
      title: 'Can’t reach PennyLoupe',
      hint: 'Check your connection. We’ll try again shortly.',
    },
    rateLimited: {
      title: 'Too many requests',
      hint: 'Wait a moment. We’ll try again shortly.',
    },
    serverError: {
      title: 'Data is unavailable right now',
      hint: 'The problem is on our side. Try again in a moment.',
    },
  },
  failedWrite: {
    title: 'Your changes are not saved yet',
    hint: 'Free up storage on this phone, then retry.',
  },
  recovery: {
    crash: {
      title: 'Something went wrong',
      hint: 'Your watchlists, presets and alerts are safe.',
    },
    storage: {
      title: 'Can’t open your saved data',
      hint: 'Nothing has been deleted. Free up storage or restart your phone, then retry.',
    },
  },
  numberErrors: {
    notANumber: 'Enter a number, such as 0.50 or 500k',
    ambiguousSeparator:
      'The separator could mean thousands or decimals. Write it like 1250 or 1.25',
    tooLarge: 'This number is too large',
    negative: 'Enter 0 or more',
    notPositive: 'Enter a number above 0',
    notPercent: 'Enter a number from 0 to 100',
    notInteger: 'Enter a whole number',
    minAboveMax: 'The minimum can’t be above the maximum',
  },
};
