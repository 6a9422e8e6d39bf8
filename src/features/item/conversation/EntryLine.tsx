import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { useTimeText } from '../../../shared/item';
import { space, type Tone } from '../../../shared/theme';
import { Icon, Text, Touchable, type IconName } from '../../../shared/ui';
import { verdictLooks } from '../verdicts';
import { entryIcons, entryText, entryTones, runText } from './entryText';
import type { RowOf } from './rows';

interface QuietLineProps {
  icon: IconName;
  tone?: Tone;
  text: string;
  at: number;
}

function QuietLine({ icon, tone = 'quiet', text, at }: QuietLineProps) {
  const time = useTimeText(at);
  return (
    <View testID="timeline-entry" style={styles.line}>
      <Icon name={icon} tone={tone} size={16} />
      <Text
        variant={tone === 'quiet' ? 'caption' : 'meta'}
        tone={tone}
        style={styles.words}
      >
        {`${text} · ${time}`}
      </Text>
    </View>
  );
}

export function EntryLine({ entries }: RowOf<'entry'>) {
  const [{ type, at }] = entries;
  return (
    <QuietLine
      icon={entryIcons[type]}
      tone={entryTones[type]}
      text={entryText(entries)}
      at={at}
    />
  );
}

/** A review without text. */
export function VerdictLine({ review }: RowOf<'verdict'>) {
  const { t } = useTranslation();
  const { verdict = 'commented', author, at } = review;
  return (
    <QuietLine
      {...verdictLooks[verdict]}
      text={t(`item.reviewer.${verdict}`, { author })}
      at={at}
    />
  );
}

export interface FoldProps {
  open: boolean;
  onOpen: (open: boolean) => void;
}

export function FoldLine({
  icon,
  text,
  open,
  onOpen,
}: FoldProps & { icon: IconName; text: string }) {
  return (
    <Touchable
      aria-expanded={open}
      onPress={() => onOpen(!open)}
      style={[styles.line, styles.fold]}
    >
      <Icon name={icon} size={16} />
      <Text variant="caption" tone="quiet" style={styles.words}>
        {text}
      </Text>
      <Icon
        name={open ? 'keyboard-arrow-up' : 'keyboard-arrow-down'}
        size={18}
      />
    </Touchable>
  );
}

export const RunLine = ({
  entries,
  open,
  onOpen,
}: RowOf<'run'> & FoldProps) => (
  <FoldLine
    icon="history"
    text={runText(entries)}
    open={open}
    onOpen={onOpen}
  />
);

const styles = StyleSheet.create({
  // The icon is centred under the comments' avatars.
  line: {
    flexDirection: 'row',
    gap: 9,
    paddingHorizontal: 3,
    paddingVertical: space.xs,
  },
  fold: { alignItems: 'center' },
  words: { flex: 1 },
});
