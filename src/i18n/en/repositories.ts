export const repositories = {
  title: 'Repositories',
  count_one: '{{count}} repository',
  count_other: '{{count}} repositories',
  search: 'Search repositories',
  autoAdd: 'Add new repositories automatically',
  autoAddHelp: 'When off, new ones start as Hidden.',
  refresh: 'Refresh watchlist',
  refreshed: 'Watchlist refreshed',
  visibility: { all: 'All', mine: 'Mine & participated', hidden: 'Hidden' },
  summary: '{{kind}}: {{visibility}}',
  marks: {
    added: 'Added by you',
    archived: 'Archived',
    fork: 'Fork',
    missing: 'Not found',
    notWatched: 'Not watched',
  },
  notWatched: {
    found:
      'You do not watch it, but items that involve you are found here. Choose All to list the rest too.',
    searchOff:
      'You do not watch it. Mine & participated needs the sync option “Items that involve me, anywhere”.',
  },
  none: 'No repositories yet. They appear here when you watch or add one, or when an item involves you.',
  noMatch: {
    title: 'No repository matches',
    message: 'If you do not watch it, you can still add it by name.',
  },
  bulk: {
    open: 'Set all',
    title_one: 'Set {{count}} repository',
    title_other: 'Set {{count}} repositories',
    message: 'Only what you choose here changes.',
    apply: 'Apply',
  },
  add: {
    title: 'Add repository',
    server: 'Server',
    name: 'Name or address',
    help: 'owner/name, or paste a link to any of its pages.',
    badName: 'Enter owner/name, or paste an address on one of your servers.',
    disabled: '{{server}} is disabled. Enable it under Servers first.',
    notFound:
      'No such repository on {{server}}. Check the name, and that your token may read it.',
    confirm: 'Add',
    done: 'Added {{name}}',
    known: '{{name}} is already in your list',
  },
  remove: {
    open: 'Remove repository',
    title: 'Remove {{name}}?',
    message:
      'Its items, read marks, mutes and snoozes will be removed from this device.',
  },
} as const;
