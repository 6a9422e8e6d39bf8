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
  },
  none: 'No repositories yet. Watch some on the server, or add one by name.',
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
    noServer: 'Enable a server first.',
    notFound:
      'No such repository on {{host}}. Check the name, and that your token may read it.',
    confirm: 'Add',
    done: 'Added {{name}}',
  },
  remove: {
    open: 'Remove repository',
    title: 'Remove {{name}}?',
    message:
      'Its items, read marks, mutes and snoozes will be removed from this device.',
  },
} as const;
