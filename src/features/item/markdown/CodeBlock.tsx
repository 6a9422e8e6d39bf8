import {
  diffBlockLines,
  suggestionLines,
  type BlockOf,
} from '../../../core/text';
import { useTranslation } from '../../../i18n';
import { space, stylesHook } from '../../../shared/theme';
import { Text } from '../../../shared/ui';
import { Code, extensionOf } from './Code';
import { useCurrentText } from './currentText';
import { Bordered } from './frames';

function Suggestion({ lines }: { lines: string[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { originalLines = [], path } = useCurrentText();
  const diff = suggestionLines(originalLines, lines);
  return (
    <Bordered>
      <Text variant="meta" tone="quiet" style={styles.title}>
        {t(
          lines.length > 0
            ? 'markdown.suggestion'
            : 'markdown.suggestedRemoval',
        )}
      </Text>
      {diff.length > 0 && (
        <Code showsSigns lines={diff} language={extensionOf(path)} />
      )}
    </Bordered>
  );
}

export function CodeBlock({ lines, language }: BlockOf<'code'>) {
  if (language === 'suggestion') return <Suggestion lines={lines} />;
  return (
    <Bordered>
      {language === 'diff' || language === 'patch' ? (
        <Code lines={diffBlockLines(lines)} />
      ) : (
        <Code
          lines={lines.map(text => ({ change: 'none', text }))}
          language={language}
        />
      )}
    </Bordered>
  );
}

const useStyles = stylesHook(({ colors }) => ({
  title: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    backgroundColor: colors.card,
  },
}));
