import { chunk } from 'es-toolkit/array';
import { Fragment, memo } from 'react';
import { Text as InheritingText, View } from 'react-native';
import { colorLines, type CodeToken, type DiffLine } from '../../../core/text';
import {
  space,
  stylesHook,
  syntaxColors,
  typeScale,
  useTheme,
} from '../../../shared/theme';
import { Text } from '../../../shared/ui';
import { ScrollsSideways } from './frames';
import { groupAdjacent } from './groupAdjacent';
import { LINES_PER_TEXT } from './splitTall';

interface Props {
  lines: readonly DiffLine[];
  /** A language's name or file extension. */
  language?: string;
  /** Puts `+` or `-`, after the line's number if it has one, before each line. */
  showsSigns?: boolean;
}

const SIGNS = { added: '+', removed: '-', none: ' ', header: ' ' };

/** Code or a diff, in syntax colours. */
export const Code = memo(function CodeLines({
  lines,
  language = '',
  showsSigns,
}: Props) {
  const styles = useStyles();
  const palette = syntaxColors[useTheme().scheme];
  const colored = colorLines(
    lines.map(line => line.text),
    language,
  );
  const digits = lines.reduce(
    (most, { number = '' }) => Math.max(most, `${number}`.length),
    0,
  );

  const drawToken = ({ text, role }: CodeToken, index: number) =>
    role ? (
      <InheritingText key={index} style={{ color: palette[role] }}>
        {text}
      </InheritingText>
    ) : (
      text
    );

  const rows = lines.map(({ change, text, number }, index) => ({
    change,
    content: (
      <>
        {showsSigns && (
          <InheritingText style={styles.margin}>
            {number !== undefined && `${String(number).padStart(digits)} `}
            {`${SIGNS[change]} `}
          </InheritingText>
        )}
        {colored?.[index]?.map(drawToken) ?? text}
      </>
    ),
  }));
  const bands = groupAdjacent(rows, row => row.change).flatMap(
    ({ key, members }) =>
      chunk(members, LINES_PER_TEXT).map(part => ({ change: key, part })),
  );

  return (
    <ScrollsSideways>
      <View style={styles.code}>
        {bands.map(({ change, part }, band) => (
          <Text
            key={band}
            selectable
            variant="code"
            style={[styles.band, styles[change]]}
          >
            {part.map(({ content }, index) => (
              <Fragment key={index}>
                {index > 0 && '\n'}
                {content}
              </Fragment>
            ))}
          </Text>
        ))}
      </View>
    </ScrollsSideways>
  );
});

export const extensionOf = (path = '') => path.split(/[./]/).at(-1);

const useStyles = stylesHook(({ colors }) => ({
  code: {
    flexGrow: 1,
    paddingVertical: space.xs,
    backgroundColor: colors.inset,
  },
  band: { minHeight: typeScale.code.lineHeight, paddingHorizontal: space.sm },
  margin: { color: colors.quiet },
  none: {},
  added: { backgroundColor: colors.successTint },
  removed: { backgroundColor: colors.dangerTint },
  header: { color: colors.merged },
}));
