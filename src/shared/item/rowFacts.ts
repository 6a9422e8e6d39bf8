import type { Item } from '../../core/model/item';
import { t } from '../../i18n';
import { detailedState, stateFact, turnFact, type Fact } from './facts';
import type { RowSettings } from './useRowSettings';

/** The state, unless it goes without saying or is switched off. `underSection` means that the header above tells merged from closed. */
function shownState(item: Item, show: RowSettings, underSection: boolean) {
  const state = detailedState(item.row);
  switch (state) {
    case 'open':
      return false;
    case 'draft':
      return show.showDraft && state;
    case 'queued':
    case 'autoMerge':
      return (
        show.showMergeQueue && shownWait(item, show)?.on !== 'queue' && state
      );
    case 'merged':
    case 'closed':
      return !underSection && state;
    default:
      return show.showCloseReason ? state : !underSection && 'closed';
  }
}

const quiet = (icon: Fact['icon'], text: string): Fact => ({
  icon,
  tone: 'quiet',
  text,
});

/** What a row's last line says before its labels, weightiest first. */
export function rowFacts(item: Item, show: RowSettings, underSection: boolean) {
  const { row, repo, asked, muted, done } = item;
  const open = row.state === 'open';
  const turn = show.showTurn && item.turn;
  const state = shownState(item, show, underSection);
  const isAsked = show.showReviewRequest && open && asked !== null;
  const conflicts = show.showConflict && open && row.pull?.conflict;
  const facts = [
    turn && turnFact(turn, asked),
    muted && quiet('notifications-off', t('lists.muted')),
    done && quiet('check', t('lists.results.done')),
    state && stateFact(state),
    isAsked &&
      turn !== 'review' &&
      quiet('rate-review', turnFact('review', asked).text),
    conflicts && turn !== 'conflict' && turnFact('conflict'),
    repo.isArchived && quiet('archive', t('lists.archived')),
  ].filter(fact => !!fact);
  return muted ? facts.map(({ icon, text }) => quiet(icon, text)) : facts;
}

/** A draft that nobody has been asked to review waits for no one yet. */
export const shownWait = ({ waiting, row }: Item, show: RowSettings) =>
  show.showWaiting &&
  !show.compactRows &&
  !(row.pull?.draft && waiting?.who.length === 0)
    ? waiting
    : null;
