import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Item } from '../../../core/model/item';
import { useTranslation } from '../../../i18n';
import {
  FactText,
  SnoozeSheet,
  snoozeText,
  StateText,
  TurnText,
  useItemActions,
  useNow,
} from '../../../shared/item';
import { space, stylesHook } from '../../../shared/theme';
import { IconButton, Pill, Touchable } from '../../../shared/ui';

interface Props {
  item: Item;
  onMarkAllRead: () => void;
  onShowNewCommits: () => void;
}

/** With less room than this beside the actions, the facts take a line of their own. */
const FACTS_WIDTH = 120;

/** Stays in view with the item's state, why it needs the user, and what they can do about it. */
export function Strip({ item, onMarkAllRead, onShowNewCommits }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { setDone, setMuted, snooze } = useItemActions();
  const [snoozing, setSnoozing] = useState(false);
  const { key, done, muted, snoozedUntil, turn } = item;
  const { fontScale } = useWindowDimensions();
  const factsStyle = [styles.facts, { flexBasis: FACTS_WIDTH * fontScale }];

  return (
    <View testID="item-strip" style={styles.strip}>
      {turn === 'commits' ? (
        <Touchable role="link" onPress={onShowNewCommits} style={factsStyle}>
          <Facts item={item} />
        </Touchable>
      ) : (
        <View style={factsStyle}>
          <Facts item={item} />
        </View>
      )}
      <View style={styles.actions}>
        <IconButton
          icon="done-all"
          size={20}
          label={t('item.markAllRead')}
          onPress={onMarkAllRead}
        />
        <IconButton
          icon="notifications-off"
          size={20}
          tone={muted ? 'accent' : 'text'}
          label={t(muted ? 'lists.actions.unmute' : 'lists.actions.mute')}
          toggles={`mute:${key}`}
          onPress={() => setMuted([key], !muted)}
        />
        <IconButton
          icon="snooze"
          size={20}
          tone={snoozedUntil === null ? 'text' : 'accent'}
          label={t('lists.actions.snooze')}
          onPress={() => setSnoozing(true)}
        />
        <Pill
          icon={done ? 'undo' : 'check'}
          label={t(done ? 'lists.actions.notDone' : 'lists.actions.done')}
          selected={turn !== null}
          onPress={() => setDone([key], !done)}
        />
      </View>
      <SnoozeSheet
        visible={snoozing}
        items={[item]}
        onClose={() => setSnoozing(false)}
        onSnooze={until => snooze([key], until)}
      />
    </View>
  );
}

function Facts({ item }: { item: Item }) {
  const { t } = useTranslation();
  const now = useNow();
  const { row, muted, snoozedUntil } = item;
  return (
    <>
      <StateText row={row} />
      <TurnText item={item} />
      {muted && (
        <FactText
          icon="notifications-off"
          tone="quiet"
          text={t('lists.muted')}
        />
      )}
      {snoozedUntil !== null && (
        <FactText
          icon="snooze"
          tone="quiet"
          text={snoozeText(snoozedUntil, now)}
        />
      )}
    </>
  );
}

const useStyles = stylesHook(({ colors }) => ({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingHorizontal: space.gutter,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexGrow: 1,
    flexShrink: 1,
    alignContent: 'center',
    justifyContent: 'flex-start',
    columnGap: space.sm,
    paddingVertical: 4,
  },
  actions: { flexDirection: 'row', flexShrink: 1 },
}));
