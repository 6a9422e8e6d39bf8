import { createHash } from 'node:crypto';

export function nodeId(prefix: string, serial: number): string {
  return `${prefix}_kwDO${serial.toString(36).padStart(10, '0')}`;
}

export function sha1(text: string): string {
  return createHash('sha1').update(text).digest('hex');
}

/** A stable positive integer for things that have only a name. */
export function numberFor(name: string): number {
  let hash = 7;
  for (let index = 0; index < name.length; index++) {
    hash = (hash * 31 + name.charCodeAt(index)) % 99_999_989;
  }
  return hash + 1;
}

export function iso(time: number | null): string | null {
  return time === null ? null : `${new Date(time).toISOString().slice(0, 19)}Z`;
}
