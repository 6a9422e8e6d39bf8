import { useState } from 'react';
import { useTranslation } from '../../../i18n';
import { SettingSwitch } from '../../../shared/settings';
import { space, stylesHook } from '../../../shared/theme';
import {
  Button,
  IconButton,
  LinkRow,
  SectionCard,
  TextField,
} from '../../../shared/ui';
import { useNameList } from '../hooks/useNameList';
import { parseLogins } from '../logins';

const LONGEST_ECHO = 60;

export function IgnoredAuthorsCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const [logins, ignore] = useNameList('ignoredAuthors');
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  async function add() {
    const parsed = parseLogins(text);
    if ('invalid' in parsed) {
      setError(
        t('alerts.ignored.invalid', {
          text: parsed.invalid.slice(0, LONGEST_ECHO),
        }),
      );
    } else if (parsed.logins.length === 0) {
      setError(t('alerts.ignored.empty'));
    } else if (await ignore(parsed.logins, true)) {
      setText(latest => (latest === text ? '' : latest));
    }
  }

  return (
    <SectionCard
      icon="block"
      title={t('alerts.ignored.title')}
      help={t('alerts.ignored.help')}
    >
      <SettingSwitch
        setting="ignoreBots"
        icon="smart-toy"
        label={t('alerts.ignored.bots')}
      />
      {logins.map(login => (
        <LinkRow
          key={login}
          icon="person"
          label={login}
          trailing={
            <IconButton
              icon="close"
              size={18}
              label={t('alerts.ignored.remove', { login })}
              onPress={() => ignore([login], false)}
            />
          }
        />
      ))}
      <TextField
        label={t('alerts.ignored.field')}
        value={text}
        error={error}
        enterKeyHint="done"
        onChangeText={next => {
          setText(next);
          setError(undefined);
        }}
        onSubmitEditing={add}
        trailing={
          <Button
            variant="bare"
            label={t('alerts.ignored.add')}
            onPress={add}
          />
        }
        style={styles.field}
      />
    </SectionCard>
  );
}

const useStyles = stylesHook(({ colors }) => ({
  field: { padding: space.gutter, borderTopWidth: 1, borderColor: colors.line },
}));
