import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from '../../i18n';
import { useTracker } from '../tracker';
import {
  ActionSheet,
  ConfirmPrompt,
  DateTimeField,
  type SheetAction,
} from '../ui';
import { dateTime } from './time';
import { useNow } from './useNow';

const SPANS = [
  { name: 'hour', span: { hours: 1 } },
  { name: 'fourHours', span: { hours: 4 } },
  { name: 'day', span: { days: 1 } },
  { name: 'week', span: { weeks: 1 } },
] as const;

interface Props {
  visible: boolean;
  onClose: () => void;
  onSnooze: (until: number) => void;
  /** Given for an item that is snoozed already. */
  onWake?: () => void;
}

export function SnoozeSheet({ visible, onClose, onSnooze, onWake }: Props) {
  const { t } = useTranslation();
  const tracker = useTracker();
  const now = useNow();
  const [picking, setPicking] = useState(false);
  const [date, setDate] = useState<Date>();
  const [fault, setFault] = useState<'incomplete' | 'past'>();
  const after = (span: moment.DurationInputObject) =>
    moment(tracker.now()).add(span).valueOf();

  const changeDate = (picked: Date | undefined) => {
    setDate(picked);
    setFault(undefined);
  };
  const startPicking = () => {
    changeDate(moment(now).add(1, 'day').startOf('day').hour(9).toDate());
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

  const actions: SheetAction[] = [
    ...SPANS.map(({ name, span }) => ({
      label: t(`lists.snooze.${name}`),
      help: dateTime(after(span), now),
      icon: 'snooze' as const,
      onPress: () => onSnooze(after(span)),
    })),
    {
      label: t('lists.snooze.custom'),
      icon: 'calendar-month',
      onPress: startPicking,
    },
  ];
  if (onWake) {
    actions.unshift({
      label: t('lists.snooze.end'),
      icon: 'notifications-active',
      onPress: onWake,
    });
  }

  return (
    <>
      <ActionSheet
        visible={visible}
        onClose={onClose}
        title={t('lists.snooze.title')}
        message={t('lists.snooze.help')}
        actions={actions}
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
