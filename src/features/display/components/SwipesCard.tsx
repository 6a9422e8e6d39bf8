import {
  SWIPE_ACTIONS,
  type SwipeAction,
} from '../../../core/model/settings/display';
import { useTranslation } from '../../../i18n';
import { useAttempt, useSetting, useTracker } from '../../../shared/tracker';
import { ChoiceRow, SectionCard, SwitchRow } from '../../../shared/ui';

export function SwipesCard() {
  const { t } = useTranslation();
  const tracker = useTracker();
  const attempt = useAttempt();
  const [buttons] = useSetting('swipeActions');
  const [longSwipe, setLongSwipe] = useSetting('longSwipe');
  const choices = SWIPE_ACTIONS.map(value => ({
    value,
    label: t(`lists.actions.${value}`),
  }));
  const setButton = (changed: SwipeAction, on: boolean) =>
    attempt(
      tracker.updateSettings(({ swipeActions }) => ({
        swipeActions: SWIPE_ACTIONS.filter(action =>
          action === changed ? on : swipeActions.includes(action),
        ),
      })),
    );
  return (
    <SectionCard
      icon="swipe"
      title={t('display.swipes.title')}
      help={t('display.swipes.help')}
    >
      {choices.map(({ value, label }) => (
        <SwitchRow
          key={value}
          label={label}
          value={buttons.includes(value)}
          onChange={on => setButton(value, on)}
        />
      ))}
      <ChoiceRow
        label={t('display.swipes.long')}
        help={t('display.swipes.longHelp')}
        options={[
          ...choices,
          { value: 'nothing' as const, label: t('display.swipes.nothing') },
        ]}
        value={longSwipe}
        onChange={setLongSwipe}
      />
    </SectionCard>
  );
}
