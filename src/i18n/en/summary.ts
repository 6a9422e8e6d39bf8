export const summary = {
  /** The system words dates in this language. */
  locale: 'en',
  synced: 'Synced',
  ago: ' ago',
  turns: 'My turn',
  unread: 'Unread',
  pulls: 'Open PRs',
  issues: 'Open issues',
  unreadCount_one: '{{count}} unread',
  unreadCount_other: '{{count}} unread',
  more_one: '{{count}} more on your phone',
  more_other: '{{count}} more on your phone',
  nothingNew: 'Nothing new',
  untitled: { pr: 'Pull request', issue: 'Issue' },
  /** Shown when there is no summary. `npm run generate:native` makes string resources of these. */
  native: {
    widget_description:
      'What needs you, unread comments, open items and the latest updates.',
    widget_empty: 'Open the app to see your pull requests and issues here.',
    watch_empty: 'Open PR Tracker on your phone to see what is new.',
    complication_name: 'Unread comments',
    local_network: 'Connects to a GitHub Enterprise server on your network.',
  },
} as const;
