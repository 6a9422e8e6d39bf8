import { useState } from 'react';
import type { Item } from '../../core/model/item';
import type { SnoozeEnd } from '../../core/model/mark';
import { useTranslation } from '../../i18n';
import { useTracker } from '../tracker';
import {
  ActionSheet,
  ConfirmPrompt,
  DateTimeField,
  type SheetAction,
} from '../ui';
import { SNOOZE_SPANS, snoozeTime } from './snoozeTimes';
import { dateTime } from './time';
import { useNow } from './useNow';

interface Props {
  visible: boolean;
  items: readonly Item[];
  onClose: () => void;
  /** Null ends the snooze. */
  onSnooze: (until: SnoozeEnd | null) => void;
}

/** Costs nothing until it is first opened. */
export function SnoozeSheet(props: Props) {
  const [wasOpened, setWasOpened] = useState(false);
  if (props.visible && !wasOpened) setWasOpened(true);
  return wasOpened && <SnoozeChoices {...props} />;
}

function SnoozeChoices({ visible, items, onClose, onSnooze }: Props) {
  const { t } = useTranslation();
  const tracker = useTracker();
  const now = useNow();
  const [picking, setPicking] = useState(false);
  const [date, setDate] = useState<Date>();
  const [fault, setFault] = useState<'incomplete' | 'past'>();

  const changeDate = (picked: Date | undefined) => {
    setDate(picked);
    setFault(undefined);
  };
  const startPicking = () => {
    const end = items[0]?.snoozedUntil;
    changeDate(
      new Date(typeof end === 'number' ? end : snoozeTime('tomorrow', now)),
    );
    setPicking(true);
  };
  const confirmDate = () => {
    if (!date || date.getTime() <= tracker.now()) {
      setFault(date ? 'past' : 'incomplete');
    } else {
      setPicking(false);
      onSnooze(date.getTime());
    }
  };

  const actions: (SheetAction | false)[] = [
    items.some(item => item.snoozedUntil !== null) && {
      label: t('lists.snooze.end'),
      icon: 'notifications-active',
      onPress: () => onSnooze(null),
    },
    ...SNOOZE_SPANS.map(span => ({
      label: t(`lists.snooze.${span}`),
      help: dateTime(snoozeTime(span, now), now),
      half: true,
      onPress: () => onSnooze(snoozeTime(span, tracker.now())),
    })),
    {
      label: t('lists.snooze.reply'),
      icon: 'reply',
      onPress: () => onSnooze('reply'),
    },
    // With nothing running, such a snooze might never end.
    items.every(item => item.ci === 'pending') && {
      label: t('lists.snooze.ci'),
      icon: 'schedule',
      onPress: () => onSnooze('ci'),
    },
    {
      label: t('lists.snooze.custom'),
      icon: 'calendar-month',
      onPress: startPicking,
    },
  ];

  return (
    <>
      <ActionSheet
        visible={visible}
        onClose={onClose}
        title={t('lists.snooze.title')}
        message={t('lists.snooze.help')}
        actions={actions.filter(action => action !== false)}
      />
      <ConfirmPrompt
        visible={picking}
        onClose={() => setPicking(false)}
        title={t('lists.snooze.custom')}
        confirmLabel={t('lists.actions.snooze')}
        onConfirm={confirmDate}
      >
        <DateTimeField
          label={t('lists.snooze.field')}
          value={date}
          onChange={changeDate}
          minimum={new Date(now)}
          error={fault && t(`lists.snooze.${fault}`)}
        />
      </ConfirmPrompt>
    </>
  );
}
