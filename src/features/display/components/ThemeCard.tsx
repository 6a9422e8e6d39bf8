import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Rect } from 'react-native-svg';
import { useTranslation } from '../../../i18n';
import {
  colorsFor,
  radius,
  useTheme,
  type AccentName,
  type Colors,
  type Scheme,
} from '../../../shared/theme';
import { useSetting } from '../../../shared/tracker';
import { SectionCard } from '../../../shared/ui';
import { ChoiceTiles } from './ChoiceTiles';

export function ThemeCard() {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const [accent] = useSetting('accent');
  return (
    <SectionCard
      icon="palette"
      title={t('display.theme.title')}
      help={t('display.theme.help')}
      padded
    >
      <ChoiceTiles
        label={t('display.theme.title')}
        setting="theme"
        nameOf={value => t(`display.theme.${value}`)}
        renderPicture={value => (
          <Miniature
            schemes={value === 'system' ? ['light', 'dark'] : [value]}
            accent={accent}
          />
        )}
      />
      <ChoiceTiles
        label={t('display.accent.title')}
        setting="accent"
        nameOf={value => t(`display.accent.${value}`)}
        renderPicture={value => (
          <View
            style={[
              styles.swatch,
              { backgroundColor: colorsFor(scheme, value).accent },
            ]}
          />
        )}
      />
    </SectionCard>
  );
}

const WIDTH = 96;
const HEIGHT = 72;

/** The lists in little. With two schemes, each draws its half. */
function Miniature({
  schemes,
  accent,
}: {
  schemes: Scheme[];
  accent: AccentName;
}) {
  const { colors } = useTheme();
  const share = WIDTH / schemes.length;
  return (
    <View aria-hidden style={[styles.screen, { borderColor: colors.line }]}>
      {schemes.map((scheme, index) => (
        <View key={scheme} style={styles.share}>
          <Svg
            width="100%"
            height="100%"
            viewBox={`${index * share} 0 ${share} ${HEIGHT}`}
            preserveAspectRatio="xMidYMid slice"
          >
            <Drawing colors={colorsFor(scheme, accent)} />
          </Svg>
        </View>
      ))}
    </View>
  );
}

function Drawing({ colors }: { colors: Colors }) {
  return (
    <>
      <Rect width={WIDTH} height={HEIGHT} fill={colors.page} />
      <Rect x={36} y={5} width={24} height={3} rx={1.5} fill={colors.text} />
      <Rect x={6} y={13} width={26} height={2} fill={colors.accent} />
      {[16, 35, 54].map((y, index) => (
        <G key={y} transform={`translate(0 ${y})`}>
          <Rect width={WIDTH} height={18} fill={colors.card} />
          <Circle cx={11} cy={9} r={5} fill={colors.line} />
          <Rect
            x={21}
            y={4.5}
            width={52 - index * 9}
            height={3}
            rx={1.5}
            fill={colors.text}
          />
          <Rect
            x={21}
            y={11}
            width={32}
            height={2.5}
            rx={1.25}
            fill={colors.quiet}
          />
          {index < 2 && <Circle cx={86} cy={7} r={3} fill={colors.accent} />}
        </G>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 24, height: 24, borderRadius: radius.pill },
  screen: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: 140,
    aspectRatio: WIDTH / HEIGHT,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.sm,
  },
  share: { flex: 1 },
});
