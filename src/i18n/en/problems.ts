export const problems = {
  unreachable: 'Cannot reach server',
  timeout: 'Cannot reach server',
  notGitHub: 'Cannot reach server',
  tokenRejected: 'Token invalid or expired',
  tokenMissing: 'The token is not on this device. Enter it again.',
  keychain:
    'The keychain is locked or unavailable. Unlock the device and try again.',
  rateLimited: 'Paused by the server’s rate limit',
  refused: 'The token may not read this',
  pullsRefused:
    'The token may not read pull requests here. Give it the Pull requests permission.',
  issuesRefused:
    'The token may not read issues here. Give it the Issues permission.',
  ipAllowList:
    'The organisation’s IP allow list refuses this network. Try its VPN.',
  sso: 'Single sign-on: authorise the token for this organisation',
  notFound: 'Not found, or not visible to this token',
  moved: 'The server redirects to another address. Check its host.',
  serverError: 'The server had an error',
  badReply: 'The server’s answer could not be read',
  tooLarge: 'The server’s answer is too large',
  itemTooLarge:
    'An item has too many comments or too much text to sync. Read it on the website.',
  tooManyItems: 'Too many open items. Hide this or another large repository.',
  itemsUnreadable: 'Some items could not be read. The next sync tries again.',
  storage: 'Could not save. Free some storage and try again.',
  duplicateAccount: 'This account is already added',
  badRepositoryName: 'Enter owner/name, or an address on this server',
  badValue: 'That value is not allowed',
  stopped: 'Stopped early. The next sync goes on from there.',
  unexpected: 'Something went wrong',
} as const;
