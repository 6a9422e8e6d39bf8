export const item = {
  title: { pr: 'Pull request #{{number}}', issue: 'Issue #{{number}}' },
  exit: {
    back: 'Back',
    return: 'Return to the linking item',
    close: 'Close item',
  },
  gone: {
    title: 'This item is no longer here',
    message:
      'It was deleted or moved, or it has left your lists. Choose another.',
  },
  openOnWeb: 'Open on the web',
  linkFailed: 'Could not open the link.',
  markAllRead: 'Mark all read',
  muted: 'Muted',
  opened: 'opened {{time}}',
  assignees: 'Assigned to {{names}}',
  milestone: 'Milestone {{name}}',
  stale: 'Showing the saved copy',
  notLoaded: 'The text has not been synced yet',
  labels: 'Labels',
  description: 'Description',
  noDescription: 'No description.',
  comments: 'Comments',
  noComments: 'No comments yet.',
  commentsOff:
    'Comments are not synced. Turn them on in Settings, under Sync options.',
  unread: 'Unread',
  arrivals_one: '{{count}} new comment',
  arrivals_other: '{{count}} new comments',
  links: {
    title: 'Linked items',
    closes: 'Closes {{ref}}',
    closedBy: 'Closed by {{ref}}',
  },
  checks: {
    title: 'Checks',
    showAll: 'Show all {{total}} checks',
    notLoaded: 'The list of checks loads when the server can be reached.',
    denied:
      'This token may not read checks, so CI is missing. Use a classic token with the repo scope to see it.',
  },
  reviews: 'Reviews',
  reviewer: {
    approved: '{{author}} approved',
    changes_requested: '{{author}} requested changes',
    dismissed: '{{author}}’s review was dismissed',
  },
  verdict: {
    approved: 'Approved',
    changes_requested: 'Changes requested',
    commented: 'Reviewed',
    dismissed: 'Dismissed',
  },
} as const;
