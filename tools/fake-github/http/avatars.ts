import { numberFor, sha1 } from '../world/ids';
import type { Site } from './site';
import type { FakeResponse } from './types';

export function avatarUrl(site: Site, login: string, size?: number): string {
  return `${site.avatars}/u/${numberFor(login)}?${size ? `s=${size}&` : ''}v=4`;
}

/** A mirrored five-by-five pattern, like GitHub's default pictures. */
function drawAvatar(id: string): string {
  const digits = sha1(id);
  const hue = parseInt(digits.slice(-4), 16) % 360;
  let squares = '';
  for (let y = 0; y < 5; y++) {
    for (let x = 0; x < 5; x++) {
      if (parseInt(digits.charAt(y * 3 + Math.abs(x - 2)), 16) % 2 === 0) {
        squares += `M${x + 2} ${y + 2}h1v1h-1z`;
      }
    }
  }
  return `<svg xmlns="http://www.w3.org/2000/svg" width="96" height="96" viewBox="0 0 9 9"><path d="M0 0h9v9H0z" fill="hsl(${hue},55%,90%)"/><path d="${squares}" fill="hsl(${hue},55%,45%)"/></svg>`;
}

export function inlineAvatar(login: string): string {
  return `data:image/svg+xml;base64,${btoa(drawAvatar(String(numberFor(login))))}`;
}

export function answerAvatar({ pathname }: URL): FakeResponse | undefined {
  const id = /^(?:\/avatars)?\/u\/(\d+)$/.exec(pathname)?.[1];
  const headers = { 'content-type': 'image/svg+xml' };
  return id ? { status: 200, headers, body: drawAvatar(id) } : undefined;
}
