import {
  createContext,
  isValidElement,
  useContext,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { space, typeScale } from '../../../shared/theme';
import { Icon, Text } from '../../../shared/ui';

/** The library draws an item before it tells which list holds it. */
export const ListMarker = createContext('');

export function TaskBox({ done }: { done: boolean }) {
  const { t } = useTranslation();
  return (
    <View style={styles.box}>
      <Icon
        name={done ? 'check-box' : 'check-box-outline-blank'}
        size={18}
        tone={done ? 'success' : 'quiet'}
        label={t(done ? 'item.markdown.taskDone' : 'item.markdown.taskOpen')}
      />
    </View>
  );
}

export function ListItem({ parts }: { parts: ReactNode[] }) {
  const marker = useContext(ListMarker);
  const [first, ...rest] = parts;
  const isTask = isValidElement(first) && first.type === TaskBox;
  return (
    <View style={styles.item}>
      {isTask ? (
        first
      ) : (
        <Text tone="quiet" style={styles.marker}>
          {marker}
        </Text>
      )}
      <View style={styles.content}>{isTask ? rest : parts}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: space.xs },
  box: { height: typeScale.body.lineHeight, justifyContent: 'center' },
  marker: { minWidth: 18, textAlign: 'center' },
  content: { flex: 1, gap: 4 },
});
