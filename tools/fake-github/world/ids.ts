import { createHash } from 'node:crypto';

export function nodeId(prefix: string, serial: number): string {
  return `${prefix}_kwDO${serial.toString(36).padStart(10, '0')}`;
}

/** The form that GitHub gave ids until 2021. */
export function legacyId(type: string, serial: number): string {
  return btoa(`0${type.length}:${type}${serial}`);
}

const LEGACY_PREFIXES: Record<string, string | undefined> = {
  Issue: 'I',
  PullRequest: 'PR',
  Repository: 'R',
  Team: 'T',
};

/** Leaves any id that is not a legacy one as it is. */
export function newFormOf(id: string): string {
  const text = id.includes('_') ? '' : Buffer.from(id, 'base64').toString();
  const [, type = '', serial] = /^0\d+:(\D+)(\d+)$/.exec(text) ?? [];
  const prefix = LEGACY_PREFIXES[type];
  return prefix ? nodeId(prefix, Number(serial)) : id;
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
