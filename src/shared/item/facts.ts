import type { Item, Row } from '../../core/model/item';
import type { Turn, Wait } from '../../core/model/turn';
import { t } from '../../i18n';
import type { Tone } from '../theme';
import type { IconName } from '../ui';
import { duration } from './time';

/** Something true of an item, as an icon and a few coloured words. */
export interface Fact {
  icon: IconName;
  tone: Tone;
  text: string;
  /** For a screen reader, where `text` makes sense only beside the icon. */
  spoken?: string;
}

type FactLook = Pick<Fact, 'icon' | 'tone'>;

export const turnLooks: Record<Turn, FactLook> = {
  review: { icon: 'rate-review', tone: 'accent' },
  commits: { icon: 'commit', tone: 'accent' },
  mention: { icon: 'alternate-email', tone: 'accent' },
  assigned: { icon: 'person', tone: 'accent' },
  changes: { icon: 'edit-note', tone: 'warning' },
  ci: { icon: 'build', tone: 'danger' },
  conflict: { icon: 'warning', tone: 'warning' },
  merge: { icon: 'merge', tone: 'success' },
};

const stateLooks = {
  open: { icon: 'adjust', tone: 'success' },
  draft: { icon: 'edit', tone: 'quiet' },
  queued: { icon: 'low-priority', tone: 'warning' },
  autoMerge: { icon: 'bolt', tone: 'success' },
  merged: { icon: 'merge', tone: 'merged' },
  closed: { icon: 'block', tone: 'quiet' },
  completed: { icon: 'check-circle', tone: 'merged' },
  not_planned: { icon: 'do-not-disturb-on', tone: 'quiet' },
  duplicate: { icon: 'content-copy', tone: 'quiet' },
} as const satisfies Record<string, FactLook>;

/** Open, closed or merged, and in which way. */
export function detailedState(row: Row): keyof typeof stateLooks {
  const { state, kind, closeReason, pull } = row;
  if (state === 'closed' && kind === 'issue') return closeReason ?? 'completed';
  if (state !== 'open') return state;
  if (pull?.draft) return 'draft';
  if (pull?.inMergeQueue) return 'queued';
  return pull?.autoMerge ? 'autoMerge' : 'open';
}

export const stateFact = (state: keyof typeof stateLooks): Fact => ({
  ...stateLooks[state],
  text: t(`lists.states.${state}`),
});

/** `core` for the team `acme/core`; a login stays as it is. */
export const withoutOwner = (name: string) => name.slice(name.indexOf('/') + 1);

export const turnFact = (turn: Turn, asked?: Item['asked']): Fact => ({
  ...turnLooks[turn],
  text:
    turn === 'review' && asked?.includes('/')
      ? t('lists.teamReview', { team: withoutOwner(asked) })
      : t(`lists.turns.${turn}`),
});

const MOST_NAMES = 2;

/** "ana, bo · 2 d" */
export function waitFact(
  { on, who, since }: Wait,
  row: Row,
  now: number,
): Fact {
  const time = duration(since, now);
  if (on === 'queue') {
    const state = stateFact(detailedState(row));
    return { ...state, text: `${state.text} · ${time}` };
  }
  const named = who.slice(0, MOST_NAMES).map(withoutOwner).join(', ');
  const rest = who.length > MOST_NAMES ? ` +${who.length - MOST_NAMES}` : '';
  const whom = named ? named + rest : t(`lists.waits.${on}`);
  return {
    icon: 'hourglass-empty',
    tone: 'quiet',
    text: `${whom} · ${time}`,
    spoken: t('lists.waitingOn', { whom, time }),
  };
}
