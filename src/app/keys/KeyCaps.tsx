import { capitalize } from 'es-toolkit/string';
import { Fragment } from 'react';
import { View } from 'react-native';
import { t } from '../../i18n';
import { radius, space, stylesHook } from '../../shared/theme';
import { Text } from '../../shared/ui';

/** As keyboards print them, in any language. */
const LEGENDS: Record<string, string> = {
  escape: 'Esc',
  pagedown: 'PgDn',
  pageup: 'PgUp',
};

const legendOf = (key: string) =>
  key === 'space' ? t('keys.space') : (LEGENDS[key] ?? capitalize(key));

/** The keys of one shortcut. */
export function KeyCaps({ keys }: { keys: readonly string[] }) {
  const styles = useStyles();
  return (
    <View style={styles.caps}>
      {keys.map((sequence, choice) =>
        sequence.split(' ').map((key, step) => (
          <Fragment key={`${choice} ${step}`}>
            {choice + step > 0 && (
              <Text variant="caption" tone="quiet">
                {t(step > 0 ? 'keys.then' : 'keys.or')}
              </Text>
            )}
            <View style={styles.cap}>
              <Text variant="meta">
                {key.split('+').map(legendOf).join(' + ')}
              </Text>
            </View>
          </Fragment>
        )),
      )}
    </View>
  );
}

const useStyles = stylesHook(({ colors }) => ({
  caps: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: 4,
    maxWidth: '65%',
  },
  cap: {
    alignItems: 'center',
    minWidth: 24,
    paddingHorizontal: space.xs,
    paddingVertical: 1,
    borderWidth: 1,
    borderBottomWidth: 2,
    borderColor: colors.line,
    borderRadius: radius.sm,
    backgroundColor: colors.inset,
  },
}));
