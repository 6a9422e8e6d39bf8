export const health = {
  title: 'Sync health',
  syncNow: 'Sync now',
  background: {
    title: 'Background refresh',
    bestCase:
      'Every 15 minutes is the best case. The system decides when, and waits longer on low battery or if you seldom open the app.',
    wifiOnly: 'You chose to run it on Wi-Fi only.',
    off: 'Switched off in Sync options',
    offHelp: 'Alerts come only while the app is open.',
    change: 'Change',
  },
  status: {
    allowed: {
      title: 'The system allows it',
      help: 'PR Tracker may sync while it is not on screen.',
    },
    limited: {
      title: 'Battery optimisation may delay it',
      help: 'For prompt alerts, set PR Tracker to “Don’t optimise” or “Unrestricted”.',
    },
    denied: {
      title: 'The system does not allow it',
      help: 'Turn on Background App Refresh for PR Tracker, and turn off Low Power Mode.',
    },
    restricted: {
      title: 'Restricted on this device',
      help: 'A device policy or parental control forbids background work.',
    },
    tabOnly: {
      title: 'Only while this tab is open',
      help: 'A browser stops syncing when the tab closes.',
    },
  },
  quota: {
    title: 'Quota left',
    help: 'Below 100, the calls that use a quota wait for its reset.',
    graphql: 'GraphQL points',
    rest: 'REST requests',
    left: '{{name}}: {{amount}} left, resets {{time}}',
    renewed: '{{name}}: reset since the last request',
    paused: 'Paused until {{time}}',
    restPaused:
      'The watch list and teams wait until {{time}}. Items still sync.',
    unlimited: 'This server sets no limit',
    unknown: 'Known after the first sync',
    disabled: 'Disabled',
  },
  runs: {
    title: 'Recent syncs',
    help: 'The last 20, newest first.',
    endingEarly: 'Background syncs keep running out of time',
    endingEarlyHelp:
      'What involves you is read first, and each sync goes on from the last, so other alerts can be late. Hide repositories that you do not need, or leave the app open to catch up.',
    none: 'No sync has finished yet',
    unreadable: 'Could not read the recent syncs',
    seconds: '{{amount}} s',
    requests_one: '{{count}} request',
    requests_other: '{{count}} requests',
    changes_one: '{{count}} change',
    changes_other: '{{count}} changes',
    done: 'Done',
  },
  triggers: {
    launch: 'App opened',
    interval: 'Interval',
    focus: 'Return to the app',
    reconnect: 'Back online',
    pull: 'By hand',
    background: 'Background',
    change: 'Setup changed',
  },
} as const;
