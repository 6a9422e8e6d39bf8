import { StyleSheet, View } from 'react-native';
import type { Item } from '../../core/model/item';
import type { SnoozeEnd } from '../../core/model/mark';
import { useTranslation } from '../../i18n';
import { space } from '../theme';
import { Icon, Text, type IconName } from '../ui';
import { snoozeText } from './snoozeText';
import { useNow } from './useNow';
import type { RowSettings } from './useRowSettings';

interface Props {
  item: Item;
  show: RowSettings;
}

/** The facts that are off until the user asks for them, and the end of a snooze. */
export function RowDetails({
  item: { server, row, snoozedUntil },
  show,
}: Props) {
  const { t } = useTranslation();
  const { pull, milestone, assignees, commentCount } = row;
  const details = [
    snoozedUntil !== null && <Snoozed key="snooze" until={snoozedUntil} />,
    show.showCommentCount && commentCount > 0 && (
      <Detail
        key="comments"
        icon="chat-bubble"
        name={t('lists.details.comments')}
        text={`${commentCount}`}
      />
    ),
    show.showBranches && pull && (
      <Detail
        key="branches"
        icon="call-merge"
        name={t('lists.details.branches')}
        text={`${pull.head} → ${pull.base}`}
      />
    ),
    show.showLinesChanged && pull && (
      <Detail
        key="lines"
        icon="code"
        name={t('lists.details.lines')}
        text={`+${pull.additions} −${pull.deletions}`}
      />
    ),
    show.showMilestone && milestone && (
      <Detail
        key="milestone"
        icon="flag"
        name={t('lists.details.milestone')}
        text={milestone}
      />
    ),
    show.showAssignees && assignees?.length && (
      <Detail
        key="assignees"
        icon="person"
        name={t('lists.details.assignees')}
        text={assignees.join(', ')}
      />
    ),
    show.showServer && (
      <Detail
        key="server"
        icon="dns"
        name={t('lists.details.server')}
        text={server.label}
      />
    ),
  ].filter(Boolean);
  return details.length > 0 && <View style={styles.details}>{details}</View>;
}

function Snoozed({ until }: { until: SnoozeEnd }) {
  return <Detail icon="snooze" text={snoozeText(until, useNow())} />;
}

function Detail({
  icon,
  name,
  text,
}: {
  icon: IconName;
  name?: string;
  text: string;
}) {
  return (
    <View style={styles.detail}>
      <Icon name={icon} size={14} label={name} />
      <Text
        variant="caption"
        tone="quiet"
        numberOfLines={1}
        style={styles.text}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    rowGap: 2,
  },
  detail: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    maxWidth: '100%',
  },
  text: { flexShrink: 1 },
});
