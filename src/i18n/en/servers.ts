export const servers = {
  title: 'Servers',
  add: 'Add server',
  edit: 'Edit server',
  about: '{{server}}: {{text}}',
  form: {
    type: 'Server type',
    github: 'GitHub',
    enterprise: 'Enterprise',
    host: 'API host',
    hostHelp: 'The web address or the API address: either works.',
    token: 'Token',
    keepToken: 'Leave it empty to keep the saved one.',
    scope: 'Use a classic token with the “repo” scope.',
    createToken: 'Create a token',
    label: 'Label',
    labelHelp: 'Optional. Tells your servers apart.',
    enabled: 'Enabled',
    enabledHelp: 'A disabled server neither syncs nor counts.',
  },
  hostFault: {
    empty: 'Enter your server’s address.',
    insecure: 'Use an https address. With http, anyone could read your token.',
    credentials: 'Leave out the user name and password before the @.',
    invalid: 'This is not a valid address. It looks like github.example.com.',
  },
  tokenFault: {
    empty: 'Paste your token.',
    invalid: 'This is not a token: it holds a space or an unusual character.',
  },
  failure: {
    rejected: 'Token rejected',
    rejectedHelp:
      'It may be mistyped, expired or revoked, or made for another server.',
    unreachable: 'Cannot reach server',
    unreachableHelp:
      'Check the address and your network. A company server may need its VPN or certificate.',
    notGitHubHelp:
      'Something else answered, such as a Wi-Fi login page. Sign in there, or check the address, your VPN and the server’s certificate.',
    serverErrorHelp: 'It may be busy or restarting. Nothing was saved.',
  },
  status: {
    disabled: 'Disabled',
    lastSynced: 'Last synced {{time}}',
    neverSynced: 'Not synced yet',
    pausedUntil: 'Paused until {{time}} by the rate limit',
    restPausedUntil:
      'Watch list and teams paused until {{time}} by the rate limit. Items still sync.',
    needsToken: 'Paste a new token below. All your choices are kept.',
  },
  teams: {
    title: 'Teams',
    help: 'Review requests and mentions for a team that is on count as yours. A switch takes effect at once.',
  },
  test: 'Test',
  testPassed: 'Signed in as {{login}}',
  newHost: {
    title: 'Send your token to another host?',
    message:
      'The saved token is for {{from}}. Go on only if you trust {{to}} with it. Once saved, everything syncs afresh, and your choices carry over where the names match.',
    confirm: 'Send token',
  },
  otherAccount: {
    title: 'Switch to another account?',
    message:
      'This token belongs to {{to}}, not {{from}}. It starts afresh: the items, repository choices, read marks, mutes, snoozes and stars of {{from}} will be removed from this device.',
    confirm: 'Switch account',
  },
  remove: {
    title: 'Delete {{server}}?',
    message:
      'Its token, repositories, items, alerts and read marks will be removed from this device. Nothing changes on the server.',
  },
  discard: {
    title: 'Discard your changes?',
    message: 'What you changed here has not been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
} as const;
