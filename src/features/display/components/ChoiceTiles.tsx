import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { settingsTable, type Settings } from '../../../core/model/settings';
import { radius, space, stylesHook } from '../../../shared/theme';
import { useSetting } from '../../../shared/tracker';
import { Icon, Text, Touchable } from '../../../shared/ui';

type PicturedKey = 'theme' | 'accent' | 'labelStyle';

interface Props<Key extends PicturedKey> {
  setting: Key;
  /** Spoken name of the group. */
  label: string;
  nameOf: (value: Settings[Key]) => string;
  renderPicture: (value: Settings[Key]) => ReactNode;
}

const LEAST_WIDTH = 62;

/** A setting's choices in a row, each with a picture of what it does. */
export function ChoiceTiles<Key extends PicturedKey>({
  setting,
  label,
  nameOf,
  renderPicture,
}: Props<Key>) {
  const [value, onChange] = useSetting(setting);
  const values = settingsTable[setting].values as readonly Settings[Key][];
  const styles = useStyles();
  // Large text wraps the tiles rather than their names.
  const flexBasis = LEAST_WIDTH * useWindowDimensions().fontScale;
  return (
    <View role="radiogroup" aria-label={label} style={styles.tiles}>
      {values.map(offered => {
        const chosen = offered === value;
        return (
          <Touchable
            key={offered}
            role="radio"
            aria-checked={chosen}
            aria-label={nameOf(offered)}
            feedback="shrink"
            onPress={() => onChange(offered)}
            style={[styles.tile, { flexBasis }, chosen && styles.chosen]}
          >
            {renderPicture(offered)}
            <View style={styles.caption}>
              {chosen && <Icon name="check" size={14} tone="accent" />}
              <Text
                variant="meta"
                tone={chosen ? 'accent' : 'text'}
                style={styles.name}
              >
                {nameOf(offered)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = stylesHook(({ colors }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    padding: 5,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.md,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  name: { flexShrink: 1 },
}));
