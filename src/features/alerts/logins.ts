import { normalLogin } from '../../core/model/me';

const PROFILE_ADDRESS = /^(https?:\/\/)?[^/]+\.[^/]+\/(apps\/)?|\/$/gi;
const LOGIN = /^[a-z\d][\w-]{0,99}$/;

/** Takes logins as people type or paste them: several at once, with `@` or `[bot]`, or as a profile's address. */
export function parseLogins(
  text: string,
): { logins: string[] } | { invalid: string } {
  const words = text
    .normalize('NFKC')
    .replace(/\s+\[bot\]/gi, '')
    .split(/[\s,;、]+/)
    .filter(Boolean);
  const loginOf = (word: string) =>
    normalLogin(word.replace(PROFILE_ADDRESS, ''));
  const invalid = words.find(word => !LOGIN.test(loginOf(word)));
  return invalid ? { invalid } : { logins: words.map(loginOf) };
}
