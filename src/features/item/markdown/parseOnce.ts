import { uniqBy } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import { imagesOf, parseMarkdown } from '../../../core/text';
import type { Origin } from './origin';

const createParser = (origin: Origin) =>
  memoize((source: string) => {
    const blocks = parseMarkdown(source, origin);
    return { blocks, images: uniqBy(imagesOf(blocks ?? []), ({ src }) => src) };
  });

const parsers = new WeakMap<Origin, ReturnType<typeof createParser>>();

/** A comment is drawn anew whenever it scrolls into view, so its tree is kept while its item is open. */
export function parseOnce(source: string, origin: Origin) {
  const parse = parsers.get(origin) ?? createParser(origin);
  parsers.set(origin, parse);
  return parse(source);
}
