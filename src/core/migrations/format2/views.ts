import { sameJson } from '../../model/collections';
import type { ListState, SavedView } from '../../model/settings/views';
import { sharedSubject } from '../../query/filter';
import { parse } from '../../query/parse';
import { print, type Term } from '../../query/parse/syntax';
import { convertSettings } from '../part';

interface OldSettings {
  savedViews?: SavedView[];
  prList?: ListState;
  issueList?: ListState;
}

const OLD_VIEWS: SavedView[] = [
  { id: 'myTurn', name: '', query: 'is:my-turn', layout: null },
  { id: 'unread', name: '', query: 'is:unread', layout: null },
];

const layout = {
  field: 'waiting',
  ascending: false,
  grouping: 'reason',
} as const;
const waiting = { id: 'waiting', name: '', query: 'is:waiting', layout };

/** Waiting follows My turn, or comes last if that was deleted. */
function convertViews(old: SavedView[]) {
  const myTurn = old.find(view => view?.id === 'myTurn');
  if (!myTurn) return [...old, waiting];
  const isAsSupplied = myTurn.query === 'is:my-turn' && !myTurn.layout;
  const converted = isAsSupplied ? { ...myTurn, layout } : myTurn;
  return old.flatMap(view => (view === myTurn ? [converted, waiting] : [view]));
}

/** The field held the view's own query too. Now it holds only what narrows the view. */
function convertList(list: ListState, saved: SavedView[]): ListState {
  const view = saved.find(each => each?.id === list.viewId);
  const [own, all] = [parse(view?.query ?? ''), parse(list.query)];
  const isIn = (terms: Term[], term: Term) =>
    terms.some(other => sameJson(other, term));
  const added = all.filter(term => !isIn(own, term));
  const subjects = own.map(sharedSubject).filter(Boolean);
  // An `in:` reached the words of both, and a second `repo:` widened the first.
  const changesView = (term: Term) =>
    subjects.includes(sharedSubject(term)) ||
    (own.length > 0 && all.some(({ key }) => key === 'in'));
  if (!view || !own.every(term => isIn(all, term)) || added.some(changesView))
    return { ...list, viewId: 'all', viewLayout: null };
  const isOwn = sameJson(list.viewLayout, view.layout);
  return {
    ...list,
    query: own.length > 0 ? print(added) : list.query,
    viewLayout: isOwn ? null : list.viewLayout,
  };
}

export const views = convertSettings((old: OldSettings) => {
  const { savedViews, prList, issueList } = old;
  return {
    ...old,
    savedViews: savedViews && convertViews(savedViews),
    prList: prList && convertList(prList, savedViews ?? OLD_VIEWS),
    issueList: issueList && convertList(issueList, savedViews ?? OLD_VIEWS),
  };
});
