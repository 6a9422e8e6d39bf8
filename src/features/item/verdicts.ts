export const verdictLooks = {
  approved: { icon: 'check-circle', tone: 'success' },
  changes_requested: { icon: 'edit-note', tone: 'warning' },
  commented: { icon: 'chat-bubble', tone: 'quiet' },
  dismissed: { icon: 'block', tone: 'quiet' },
} as const;
