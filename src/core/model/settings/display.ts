import * as v from 'valibot';
import { between, names, oneOf, setting, toggle } from './setting';

/** What a swipe can do, in the order of a row's menu. */
export const SWIPE_ACTIONS = [
  'done',
  'read',
  'mute',
  'snooze',
  'star',
] as const;
export type SwipeAction = (typeof SWIPE_ACTIONS)[number];

/** All that decides how a row is drawn. */
export const rowSettings = {
  compactRows: toggle(false),
  titleLines: between(1, 3, 2),
  timeFormat: oneOf(['relative', 'absolute'], 'relative'),
  timeField: oneOf(['updated', 'created'], 'updated'),
  showAvatars: toggle(true),
  showRepository: toggle(true),
  showOwner: toggle(false),
  showNumber: toggle(true),
  showAuthor: toggle(true),
  showLastEvent: toggle(true),
  showTime: toggle(true),
  showServer: toggle(false),
  showStatus: toggle(true),
  showLabels: toggle(true),
  showTurn: toggle(true),
  showWaiting: toggle(true),
  showUnseen: toggle(true),
  showReviews: toggle(true),
  showMergeQueue: toggle(true),
  showCloseReason: toggle(true),
  showDraft: toggle(true),
  showReviewRequest: toggle(true),
  showConflict: toggle(true),
  showCommentCount: toggle(false),
  showBranches: toggle(false),
  showLinesChanged: toggle(false),
  showMilestone: toggle(false),
  showAssignees: toggle(false),
  labelStyle: oneOf(['filled', 'tinted', 'dot'], 'tinted'),
  /** Lower-case names, in the order that they are shown. */
  pinnedLabels: names(),
  /** Lower-case names. */
  hiddenLabels: names(),
};

export const displaySettings = {
  theme: oneOf(['system', 'light', 'dark'], 'system'),
  accent: oneOf(['blue', 'teal', 'green', 'orange'], 'blue'),
  ...rowSettings,
  /** The buttons that a swipe to the left uncovers. */
  swipeActions: setting(v.array(v.picklist(SWIPE_ACTIONS)), [
    'read',
    'mute',
    'snooze',
  ]),
  longSwipe: oneOf([...SWIPE_ACTIONS, 'nothing'], 'done'),
  /** Ids of the notices under the lists that the user has dismissed. */
  dismissedNotes: names(),
};
