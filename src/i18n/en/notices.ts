export const notices = {
  many: '{{count}} things need attention',
  details: 'Details',
  since: 'Started {{time}}',
  paused: 'Sync paused until {{time}}',
  pausedHelp: 'GitHub’s rate limit was reached. Syncing goes on by itself.',
  loginPage: 'Something else answered, such as a Wi-Fi login page.',
  disabled: 'Every server is switched off',
  fix: {
    retry: 'Try again',
    token: 'New token',
    tokenSettings: 'Token settings',
    server: 'Edit server',
    servers: 'Servers',
    repositories: 'Manage',
    checkAgain: 'Check again',
  },
  search: {
    title: 'Cannot search for your items',
    help: 'Those in unwatched repositories may be missing.',
  },
  teams: {
    title: 'Cannot read your teams',
    help: 'Their review requests and mentions may be missed.',
  },
  gaps: {
    empty: {
      title: 'You watch no repositories',
      help: 'Watch some on GitHub, or add them by name.',
    },
    refused: {
      title: 'This token may not read your watch list',
      help: 'Give it read access to Watching, or add repositories by name.',
    },
    missingScope: {
      title: 'Private repositories are left out',
      help: 'The token lacks the repo scope. Create one that has it.',
    },
    sso: {
      title: 'Single sign-on hides an organisation',
      help: 'Authorise the token for it on GitHub, under Configure SSO.',
    },
  },
  missing: {
    title_one: 'Remove a missing repository?',
    title_other: 'Remove {{count}} missing repositories?',
    help: 'Deleted, or no longer open to your token. Items that you keep stay listed as they were.',
    keep: 'Keep',
  },
} as const;
