import { URL } from 'whatwg-url-minimum';
import type { Bases } from '../model/server';
import { parseHost, SCHEME, unwrap } from './hosts';

const CLONE_COMMAND = /^(?:git|gh repo) clone\s+/;
/** Git's short form of an SSH address, `user@host:path`. With no user, digits after the colon are a port. */
const SHORT_SSH = /^([^@/:]+@[^/:]+|[^/:]+(?!:\d+\/)):(?!\/\/)/;
const API_PATH = /^\/(?:api\/v3\/)?repos(?=\/)/;

function fullNameIn(path: string) {
  const [owner = '', repo = ''] = path.split('/').filter(Boolean);
  const fullName = `${owner}/${repo.replace(/\.git$/, '')}`;
  return /^[\w-]+\/[\w.-]+$/.test(fullName) ? fullName : null;
}

function isOn({ protocol, host, hostname }: URL, { webBase }: Bases) {
  const isWeb = protocol.startsWith('http');
  const named = parseHost(isWeb ? host : hostname.replace(/^ssh\./, ''));
  if (typeof named === 'string') return false;
  // SSH has a port of its own, which says nothing of the server's.
  const part = isWeb ? 'host' : 'hostname';
  return new URL(named.webBase)[part] === new URL(webBase)[part];
}

/**
 * Reads `owner/name`, or a web, API or clone address. Gives the servers that the repository
 * can be on: those at the address's host, or all of them for a bare name.
 */
export function locateRepo<Server extends Bases>(
  text: string,
  servers: readonly Server[],
) {
  const typed = unwrap(unwrap(text).replace(CLONE_COMMAND, ''))
    .replace(/^git\+|[?#].*$/g, '')
    .replace(/ ?\/ ?/g, '/')
    .replace(SHORT_SSH, 'ssh://$1/');
  const url = URL.parse(SCHEME.test(typed) ? typed : `https://${typed}`);
  const inAddress = url && fullNameIn(url.pathname.replace(API_PATH, ''));
  const hosts = inAddress ? servers.filter(server => isOn(url, server)) : [];
  // `ghe/corp/app` is an address only if a server is called `ghe`.
  const bare = hosts.length === 0 && fullNameIn(typed);
  if (bare) return { fullName: bare, servers };
  return inAddress ? { fullName: inAddress, servers: hosts } : null;
}
