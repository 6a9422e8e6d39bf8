import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../i18n';
import { space } from '../theme';
import { SheetOption } from '../ui';
import { SERVER_TYPES } from './schema';
import { ServerTextField } from './ServerTextField';
import type { ServerForm } from './useServerForm';

/** The type of server and, for Enterprise, its host. */
export function HostFields({ form }: { form: ServerForm }) {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'type' });
  return (
    <>
      <View
        role="radiogroup"
        aria-label={t('servers.form.type')}
        style={styles.types}
      >
        {SERVER_TYPES.map(type => (
          <SheetOption
            key={type}
            label={t(`servers.form.${type}`)}
            aria-label={t(`servers.form.${type}`)}
            selected={field.value === type}
            onPress={() => field.onChange(type)}
            style={styles.type}
          />
        ))}
      </View>
      {field.value === 'enterprise' && (
        <ServerTextField
          form={form}
          name="host"
          label={t('servers.form.host')}
          help={t('servers.form.hostHelp')}
          placeholder="github.example.com"
          inputMode="url"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('token')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  types: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  type: { flexGrow: 1, flexBasis: 140 },
});
