import { StyleSheet, View } from 'react-native';
import type { Item } from '../../core/model/item';
import type { SnoozeEnd } from '../../core/model/mark';
import { serverName } from '../../core/model/server';
import { t } from '../../i18n';
import { space } from '../theme';
import { FactText } from './FactText';
import { snoozeText } from './snoozeText';
import { useNow } from './useNow';
import type { RowSettings } from './useRowSettings';

const ICONS = {
  comments: 'chat-bubble',
  branches: 'call-merge',
  lines: 'code',
  milestone: 'flag',
  assignees: 'person',
  server: 'dns',
} as const;

const detail = (name: keyof typeof ICONS, text: string) => (
  <FactText
    key={name}
    icon={ICONS[name]}
    tone="quiet"
    text={text}
    spoken={`${t(`lists.details.${name}`)} ${text}`}
  />
);

/** The facts that are off until the user asks for them, and the end of a snooze. */
export function RowDetails({ item, show }: { item: Item; show: RowSettings }) {
  const { server, row, snoozedUntil } = item;
  const { pull, milestone, assignees, commentCount } = row;
  const details = [
    snoozedUntil !== null && <Snoozed key="snooze" until={snoozedUntil} />,
    show.showCommentCount &&
      commentCount > 0 &&
      detail('comments', `${commentCount}`),
    show.showBranches &&
      pull &&
      detail('branches', `${pull.head} → ${pull.base}`),
    show.showLinesChanged &&
      pull &&
      detail('lines', `+${pull.additions} −${pull.deletions}`),
    show.showMilestone && milestone && detail('milestone', milestone),
    show.showAssignees &&
      assignees?.length &&
      detail('assignees', assignees.join(', ')),
    show.showServer && detail('server', serverName(server)),
  ].filter(Boolean);
  return details.length > 0 && <View style={styles.details}>{details}</View>;
}

const Snoozed = ({ until }: { until: SnoozeEnd }) => (
  <FactText icon="snooze" tone="quiet" text={snoozeText(until, useNow())} />
);

const styles = StyleSheet.create({
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    marginTop: 2,
  },
});
