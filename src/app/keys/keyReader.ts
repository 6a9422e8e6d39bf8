import { SHORTCUT_NAMES, SHORTCUTS } from '../../shared/keys';

/** How long the first of two keys waits for the second. */
const SEQUENCE_MS = 1500;

const byKeys = new Map(
  SHORTCUT_NAMES.flatMap(name =>
    SHORTCUTS[name].keys.map(keys => [keys, name] as const),
  ),
);

const startsSequence = (key: string) =>
  [...byKeys.keys()].some(keys => keys.startsWith(`${key} `));

/** Gives a function that takes each key as it is pressed, and names the shortcut that it completes. */
export function keyReader() {
  let first: { key: string; at: number } | undefined;
  return (key: string) => {
    const at = Date.now();
    const keys =
      first && at - first.at < SEQUENCE_MS ? `${first.key} ${key}` : key;
    first = startsSequence(keys) ? { key, at } : undefined;
    return byKeys.get(keys);
  };
}
