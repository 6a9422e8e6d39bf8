import { View } from 'react-native';
import type { BlockOf, CalloutKind } from '../../../core/text';
import { useTranslation } from '../../../i18n';
import { space, stylesHook, useTheme, type Tone } from '../../../shared/theme';
import { Icon, Text, type IconName } from '../../../shared/ui';
import type { DrawBlocks } from './frames';
import { QuotedContext } from './Paragraph';

const CALLOUTS: Record<CalloutKind, { icon: IconName; tone: Tone }> = {
  note: { icon: 'info', tone: 'accent' },
  tip: { icon: 'lightbulb', tone: 'success' },
  important: { icon: 'feedback', tone: 'merged' },
  warning: { icon: 'warning', tone: 'warning' },
  caution: { icon: 'report', tone: 'danger' },
};

export function Quote({
  callout,
  blocks,
  draw,
}: BlockOf<'quote'> & { draw: DrawBlocks }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const look = callout && CALLOUTS[callout];
  return (
    <View style={[styles.quote, look && { borderColor: colors[look.tone] }]}>
      {look && (
        <View style={styles.title}>
          <Icon name={look.icon} tone={look.tone} size={18} />
          <Text variant="label" tone={look.tone}>
            {t(`markdown.callout.${callout}`)}
          </Text>
        </View>
      )}
      <QuotedContext value={!callout}>{draw(blocks)}</QuotedContext>
    </View>
  );
}

const useStyles = stylesHook(({ colors }) => ({
  quote: {
    gap: space.xs,
    paddingLeft: space.sm,
    borderLeftWidth: 3,
    borderColor: colors.line,
  },
  title: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
}));
