import { StyleSheet, View } from 'react-native';
import type { BlockOf } from '../../../core/text';
import { useTranslation } from '../../../i18n';
import { fonts, space } from '../../../shared/theme';
import { Icon, Text, Touchable } from '../../../shared/ui';
import { useCurrentText } from './currentText';
import { Bordered, type DrawBlocks } from './frames';
import { Paged } from './Paged';
import { Spans } from './Spans';
import { updateViewState, useViewState } from './viewState';

export function Fold({
  id,
  summary,
  startsOpen,
  blocks,
  draw,
}: BlockOf<'fold'> & { draw: DrawBlocks }) {
  const { t } = useTranslation();
  const { key } = useCurrentText();
  const open = useViewState(key, state => state.open[id] ?? startsOpen);
  return (
    <Bordered>
      <Touchable
        aria-expanded={open}
        onPress={() => updateViewState(key, 'open', { [id]: !open })}
        style={styles.summary}
      >
        <Icon name={open ? 'keyboard-arrow-down' : 'chevron-right'} />
        <Text style={styles.words}>
          {summary.length > 0 ? (
            <Spans spans={summary} />
          ) : (
            t(id === 'email' ? 'markdown.emailTail' : 'markdown.details')
          )}
        </Text>
      </Touchable>
      {open && (
        <View style={styles.body}>
          {startsOpen ? (
            draw(blocks)
          ) : (
            <Paged name={id} blocks={blocks} draw={draw} />
          )}
        </View>
      )}
    </Bordered>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    padding: space.xs,
  },
  words: { ...fonts.semiBold, flex: 1 },
  body: { gap: space.sm, padding: space.sm, paddingTop: 0 },
});
