import { groupBy } from 'es-toolkit/array';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { SHORTCUT_NAMES, SHORTCUTS } from '../../shared/keys';
import { space } from '../../shared/theme';
import { Sheet, Text } from '../../shared/ui';
import { KeyCaps } from './KeyCaps';

const groups = groupBy(SHORTCUT_NAMES, name => SHORTCUTS[name].group);
const groupNames = Object.keys(groups) as (keyof typeof groups)[];

export function ShortcutsSheet(props: {
  visible: boolean;
  onClose: () => void;
}) {
  return (
    <Sheet
      {...props}
      title={t('keys.title')}
      closeLabel={t('keys.close')}
      testID="shortcuts"
    >
      <Groups />
    </Sheet>
  );
}

function Groups() {
  return (
    // It takes the focus so that a keyboard can scroll it.
    <View tabIndex={0} style={styles.groups}>
      {groupNames.map(group => (
        <View key={group} style={styles.group}>
          <Text role="heading" aria-level={3} variant="tab" tone="quiet">
            {t(`keys.groups.${group}`)}
          </Text>
          {groups[group].map(name => (
            <View key={name} accessible style={styles.shortcut}>
              <Text style={styles.name}>{t(`keys.names.${name}`)}</Text>
              <KeyCaps keys={SHORTCUTS[name].keys} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  groups: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.lg,
    rowGap: space.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  group: { flexGrow: 1, flexShrink: 1, flexBasis: 270, gap: space.xs },
  shortcut: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flex: 1 },
});
