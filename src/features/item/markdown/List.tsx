import { StyleSheet, View } from 'react-native';
import type { BlockOf, ListItem } from '../../../core/text';
import { useTranslation } from '../../../i18n';
import { space, typeScale } from '../../../shared/theme';
import { Icon, Text } from '../../../shared/ui';
import type { DrawBlocks } from './frames';

function TaskBox({ checked }: { checked: boolean }) {
  const { t } = useTranslation();
  return (
    <View style={styles.box}>
      <Icon
        name={checked ? 'check-box' : 'check-box-outline-blank'}
        size={18}
        tone={checked ? 'success' : 'quiet'}
        label={t(checked ? 'markdown.taskDone' : 'markdown.taskOpen')}
      />
    </View>
  );
}

function Marker({ number, checked }: ListItem) {
  return checked === undefined ? (
    <Text tone="quiet" style={styles.marker}>
      {number === undefined ? '•' : `${number}.`}
    </Text>
  ) : (
    <TaskBox checked={checked} />
  );
}

export function List({ items, draw }: BlockOf<'list'> & { draw: DrawBlocks }) {
  return (
    <View role="list" style={styles.list}>
      {items.map((item, index) => (
        <View key={index} role="listitem" style={styles.item}>
          <Marker {...item} />
          <View style={styles.content}>{draw(item.blocks)}</View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 4 },
  item: { flexDirection: 'row', gap: space.xs },
  box: { height: typeScale.body.lineHeight, justifyContent: 'center' },
  marker: { minWidth: 18, textAlign: 'center' },
  content: { flex: 1, gap: 4 },
});
