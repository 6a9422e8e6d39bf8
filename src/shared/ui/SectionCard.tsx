import type { ReactNode } from 'react';
import { View } from 'react-native';
import { space, stylesHook } from '../theme';
import { Card } from './Card';
import { IconTile, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  title?: string;
  help?: string;
  icon?: IconName;
  /** Pads and spaces the children. Rows need neither: they run edge to edge. */
  padded?: boolean;
  testID?: string;
  children?: ReactNode;
}

/** A group of settings. */
export function SectionCard({
  title,
  help,
  icon,
  padded,
  testID,
  children,
}: Props) {
  const styles = useStyles();
  return (
    <Card style={styles.card} testID={testID}>
      {!!title && (
        <View style={styles.header}>
          {icon && <IconTile name={icon} />}
          <View style={styles.words}>
            <Text role="heading" aria-level={2} variant="title">
              {title}
            </Text>
            {!!help && (
              <Text variant="caption" tone="quiet">
                {help}
              </Text>
            )}
          </View>
        </View>
      )}
      <View style={[padded && styles.padded, !title && styles.untitled]}>
        {children}
      </View>
    </Card>
  );
}

const useStyles = stylesHook(({ colors }) => ({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.gutter,
  },
  words: { flex: 1 },
  padded: {
    gap: space.sm,
    padding: space.gutter,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  // Tucks the first row's rule under the card's border.
  untitled: { marginTop: -1 },
}));
