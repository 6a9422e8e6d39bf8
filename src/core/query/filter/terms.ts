import type { Item } from '../../model/item';
import { normalLogin } from '../../model/me';
import { fold } from '../fold';
import { referencesOf, refersTo } from '../parse/references';
import { isMeantAsKey } from '../parse/strayKeys';
import type { QueryKey, Qualifier, WordTerm } from '../parse/syntax';
import { readSort } from '../sort';
import type { QueryFault } from './faults';
import { KEY_RULES } from './keys';
import { anyOf, type ItemTest } from './logic';
import type { Sought } from './textSearch';
import { ME } from './valueTests';
import { PLACES, textTest, titleTest, type TextPlace } from './words';

export interface FilterContext {
  now: number;
  /** These two are only for the faults: what a query means never rests on them. */
  items?: readonly Item[];
  commentsOff?: boolean;
}

/** What one term asks. With no test, it narrows nothing. */
export interface Meaning {
  test?: ItemTest;
  faults?: QueryFault[];
  sought?: Sought[];
}

// Not `std::vector` or `https://`.
const KEY_LIKE = /^([a-z][a-z-]*):(?![:/])(.?)/;
/** Titles begin with these too, as in "Draft: new login", so with no value they are text. */
const TITLE_PREFIXES: readonly QueryKey[] = ['draft', 'review'];

function readText(
  text: string,
  places: readonly TextPlace[],
  { items }: FilterContext,
  unlessInTitle?: QueryFault,
): Meaning {
  const sought = places
    .filter(place => place !== 'title')
    .map(place => ({ text, place }));
  const isStray =
    unlessInTitle && !sought.length && items && !items.some(titleTest(text));
  const faults = isStray ? [unlessInTitle] : [];
  return { test: textTest(text, places), sought, faults };
}

export function readWord(
  word: WordTerm,
  places: readonly TextPlace[],
  context: FilterContext,
): Meaning {
  const text = fold(word.text);
  if (word.quoted) return text ? readText(text, places, context) : {};
  const references = referencesOf(word);
  if (text === '' || text === '-' || references?.length === 0) return {};
  if (references)
    return { test: item => references.some(each => refersTo(each, item)) };
  if (text === ME) return { test: item => item.involved };
  const [, key, value] = KEY_LIKE.exec(text) ?? [];
  if (!key) return readText(text, places, context);
  return value && isMeantAsKey(key)
    ? { faults: [{ kind: 'unknownKey', key }] }
    : readText(text, places, context, { kind: 'noTitle', key });
}

const isSomeoneElse = (value: string, items: readonly Item[] = []) =>
  fold(value) !== ME &&
  items.length > 0 &&
  !items.some(({ server }) => normalLogin(server.login) === normalLogin(value));

export function readQualifier(
  { key, values }: Qualifier,
  places: readonly TextPlace[],
  context: FilterContext,
): Meaning {
  if (values.length === 0) {
    const fault: QueryFault = { kind: 'noValue', key };
    return TITLE_PREFIXES.includes(key)
      ? readText(`${key}:`, places, context, fault)
      : { faults: [fault] };
  }
  if (key === 'in' || key === 'sort') {
    const isPlace = (value: string) => PLACES.some(p => p === fold(value));
    const isGood = key === 'in' ? isPlace : readSort;
    const bad = values.filter(value => !isGood(value));
    return { faults: bad.map(value => ({ kind: 'choice', key, value })) };
  }
  const rule = KEY_RULES[key];
  const tests: ItemTest[] = [];
  for (const value of values) {
    const test = rule.testFor(value, context.now);
    if (!test) return { faults: [{ kind: rule.expects, key, value }] };
    tests.push(item => !!test(item));
  }
  const isUnknown =
    key === 'mentions' && values.some(who => isSomeoneElse(who, context.items));
  return { test: anyOf(tests), faults: isUnknown ? [{ kind: 'notMe' }] : [] };
}
