import { URL } from 'whatwg-url-minimum';
import type { Bases } from '../model/server';

export const GITHUB_COM: Bases = {
  apiBase: 'https://api.github.com',
  graphBase: 'https://api.github.com/graphql',
  webBase: 'https://github.com',
};

export type HostFault = 'empty' | 'insecure' | 'credentials' | 'invalid';

export const SCHEME = /^[a-z][a-z\d+.-]*:\/\//i;
const HOST_NAME = /^(?:[a-z\d_-]+(?:\.[a-z\d_-]+)*|\[[\da-f:]+\])$/;
const WRAPPING = /^[\s"'`“”‘’<\u200b]+|[\s"'`“”‘’>\u200b]+$/g;

/** Drops the spaces, quotes and brackets around what was pasted. */
export const unwrap = (text: string) => text.replace(WRAPPING, '');

/** Takes a host or any web or API address on it, as people paste them. */
export function parseHost(text: string): Bases | HostFault {
  const typed = unwrap(text);
  if (!typed) return 'empty';
  // A scheme with a slash or its colon missing would pass for a host named "https".
  if (/^https?(?::\/?(?!\/)|\/)/i.test(typed)) return 'invalid';
  const url = URL.parse(SCHEME.test(typed) ? typed : `https://${typed}`);
  if (!url) return 'invalid';
  if (url.protocol === 'http:') return 'insecure';
  if (url.username || url.password) return 'credentials';
  const name = url.hostname.replace(/\.$/, '');
  if (url.protocol !== 'https:' || !HOST_NAME.test(name)) return 'invalid';

  if (/^(?:www\.|api\.)?github\.com$/.test(name)) return GITHUB_COM;
  const tenant = /^(?:api\.)?([^.]+\.ghe\.com)$/.exec(name)?.[1];
  if (tenant) {
    const apiBase = `https://api.${tenant}`;
    const graphBase = `${apiBase}/graphql`;
    return { apiBase, graphBase, webBase: `https://${tenant}` };
  }
  const webBase = `https://${name}${url.port && `:${url.port}`}`;
  const apiBase = `${webBase}/api/v3`;
  return { apiBase, graphBase: `${webBase}/api/graphql`, webBase };
}

export const hostOf = ({ webBase }: Bases) => webBase.replace(SCHEME, '');

export const tokenSettingsUrl = ({ webBase }: Bases) =>
  `${webBase}/settings/tokens`;

export const newTokenUrl = (bases: Bases) =>
  `${tokenSettingsUrl(bases)}/new?scopes=repo&description=PR%20Tracker`;

/** Null if there is nothing that could go in a header. */
export function parseToken(text: string) {
  const token = unwrap(
    unwrap(text).replace(/^(?:authorization:\s*)?(?:bearer|token)\s+/i, ''),
  );
  return /^[\x21-\x7e]+$/.test(token) ? token : null;
}

export const sameOrigin = (a: string, b: string) =>
  URL.parse(a)?.origin === new URL(b).origin;

export const sameAddress = (a: string, b: string) =>
  URL.parse(a)?.href === new URL(b).href;

/** Gives a filter that keeps an avatar only if showing it contacts no one but the server. */
export function avatarFilter(bases: Bases) {
  const allowed = [
    `${bases.webBase}/`,
    `https://avatars.${hostOf(bases)}/`,
    'data:image/',
    ...(bases.webBase === GITHUB_COM.webBase
      ? ['https://avatars.githubusercontent.com/']
      : []),
  ];
  return (url: string | undefined) =>
    allowed.some(prefix => url?.startsWith(prefix)) ? url : undefined;
}
