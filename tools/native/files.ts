import { globSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import plist from '@expo/plist';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';

/** What a phone build leaves in ios/ and android/. */
const BUILD_FOLDERS = ['build', 'Pods', '.cxx', '.gradle'];

/** Reads the native projects of one checkout. Paths are relative to its root. */
export function filesAt(root: string) {
  const text = (path: string) => readFileSync(join(root, path), 'utf8');
  const xml = (path: string) =>
    new DOMParser({ onError: onWarningStopParsing }).parseFromString(
      text(path),
      'text/xml',
    );
  return {
    root,
    text,
    xml,
    find: (pattern: string) =>
      globSync(pattern, {
        cwd: root,
        exclude: path => BUILD_FOLDERS.includes(basename(path)),
      }).sort(),
    plist: (path: string): Record<string, unknown> => plist.parse(text(path)),
    /** One attribute of every element with this tag that has it. */
    attributes: (path: string, tag: string, attribute: string) =>
      [...xml(path).getElementsByTagName(tag)].flatMap(
        element => element.getAttribute(attribute) ?? [],
      ),
  };
}

export type Files = ReturnType<typeof filesAt>;

/** Gives one line for each fault that it finds. */
export type Check = (files: Files) => Iterable<string>;

/** The first group of every match. */
export const captures = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].flatMap(match => match[1] ?? []);
