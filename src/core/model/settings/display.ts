import { between, names, oneOf, toggle } from './setting';

/** All that decides how a row is drawn. */
export const rowSettings = {
  compactRows: toggle(false),
  titleLines: between(1, 3, 2),
  timeFormat: oneOf(['relative', 'absolute'], 'relative'),
  timeField: oneOf(['updated', 'created'], 'updated'),
  showAvatars: toggle(true),
  showRepository: toggle(true),
  showNumber: toggle(true),
  showAuthor: toggle(true),
  showTime: toggle(true),
  showServer: toggle(false),
  showStatus: toggle(true),
  showLabels: toggle(true),
  showTurn: toggle(true),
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
  /** Ids of the notices under the lists that the user has dismissed. */
  dismissedNotes: names(),
};
