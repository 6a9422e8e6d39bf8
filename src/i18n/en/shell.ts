export const shell = {
  newerFormat: {
    title: 'Update PR Tracker',
    message:
      'A newer version saved the data on this device. It has been left untouched: install the latest version to open it.',
  },
  unreadable: {
    title: 'Cannot read the saved data',
    message:
      'Your choices are safe. Unlock the device or free some storage, then try again.',
  },
  openElsewhere: {
    title: 'PR Tracker is open elsewhere',
    message:
      'Use it in the other tab or window, or close that one and try again.',
  },
  noItem: {
    title: 'Nothing open',
    message: 'Choose a pull request or an issue to read it here.',
  },
  summary: {
    nothing: 'Nothing needs you',
    waiting: '{{amount}} waiting on others',
    only: '{{item}}, {{time}}',
    oldest: 'Oldest: {{item}}, {{time}}',
  },
  hideList: 'Hide the list',
  showList: 'Show the list',
  divider: 'Width of the list',
  previous: 'Previous',
  next: 'Next',
  nextUnread: 'Next unread',
} as const;
