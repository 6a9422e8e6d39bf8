import { useEffect, useEffectEvent, useState } from 'react';
import { isAllowed, settingsTable } from '../../core/model/settings';
import { useTranslation } from '../../i18n';
import { space, stylesHook } from '../theme';
import { useAttempt, useSetting, useTracker } from '../tracker';
import { Button, TextField } from '../ui';
import type { KeysLike } from './keys';

interface Props {
  setting: KeysLike<{ min: number; max: number }>;
  /** Names the unit too: "Sync interval (minutes)". */
  label: string;
  help?: string;
}

/** Chinese keyboards can type full-width digits. */
function wholeNumber(text: string) {
  const digits = text.normalize('NFKC').trim();
  return /^\d+$/.test(digits) ? Number(digits) : null;
}

/** Saves when the user is done, not on each key: the "1" of "14" is no choice of theirs. */
export function SettingNumber({ setting, label, help }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const tracker = useTracker();
  const attempt = useAttempt();
  const [saved] = useSetting(setting);
  const [draft, setDraft] = useState<string | null>(null);
  const [refused, setRefused] = useState(false);
  const { min, max } = settingsTable[setting];

  async function save() {
    if (draft === null) {
      return;
    }
    const value = wholeNumber(draft);
    if (!isAllowed(setting, value)) {
      setRefused(true);
      return;
    }
    await tracker.updateSettings({ [setting]: value });
    setDraft(latest => (latest === draft ? null : latest));
  }

  const finish = () => attempt(save());
  // Going back does not always blur the field first.
  const finishOnLeaving = useEffectEvent(finish);
  useEffect(
    () => () => {
      finishOnLeaving();
    },
    [],
  );

  return (
    <TextField
      label={label}
      help={help}
      error={refused ? t('settings.outOfRange', { min, max }) : undefined}
      value={draft ?? String(saved)}
      inputMode="numeric"
      enterKeyHint="done"
      selectTextOnFocus
      onChangeText={text => {
        setDraft(text);
        setRefused(false);
      }}
      onBlur={finish}
      // The number pad of iOS has no return key.
      trailing={
        draft !== null && (
          <Button variant="bare" label={t('common.save')} onPress={finish} />
        )
      }
      style={styles.row}
    />
  );
}

const useStyles = stylesHook(({ colors }) => ({
  row: { padding: space.gutter, borderTopWidth: 1, borderColor: colors.line },
}));
