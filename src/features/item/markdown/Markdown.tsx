import { createContext, memo, useContext, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMarkdown } from 'react-native-marked';
import { useTranslation } from '../../../i18n';
import { space } from '../../../shared/theme';
import { Text } from '../../../shared/ui';
import { Details } from './Details';
import { GitHubRenderer } from './GitHubRenderer';
import { GitHubTokenizer } from './GitHubTokenizer';
import { detailsParts, leadingTag } from './htmlTags';
import { htmlToMarkdown } from './htmlToMarkdown';
import { isWithinLimits, LIMITS } from './limits';
import { useOrigin } from './origin';

/** How many HTML blocks this text is inside. */
const DepthContext = createContext(0);

/** GitHub-flavoured Markdown. */
export const Markdown = memo(function MarkdownText({
  source,
}: {
  source: string;
}) {
  const { pageUrl } = useOrigin();
  const depth = useContext(DepthContext);
  const fits = useMemo(
    () => depth < LIMITS.depth && isWithinLimits(source, pageUrl),
    [depth, source, pageUrl],
  );
  return fits ? (
    <DepthContext value={depth + 1}>
      <Formatted key={source} source={source} pageUrl={pageUrl} />
    </DepthContext>
  ) : (
    <Plain source={source} />
  );
});

function Formatted({ source, pageUrl }: { source: string; pageUrl: string }) {
  const options = useMemo(
    () => ({
      tokenizer: new GitHubTokenizer(pageUrl),
      renderer: new GitHubRenderer(HtmlBlock),
    }),
    [pageUrl],
  );
  const blocks = useMarkdown(source, options);
  return blocks.length > 0 && <View style={styles.blocks}>{blocks}</View>;
}

function Plain({ source }: { source: string }) {
  const { t } = useTranslation();
  return (
    <View style={styles.blocks}>
      <Text variant="meta" tone="quiet">
        {t('item.markdown.plain')}
      </Text>
      <Text selectable>{source}</Text>
    </View>
  );
}

function HtmlBlock({ html }: { html: string }) {
  const depth = useContext(DepthContext);
  const tag = leadingTag(html);
  if (tag?.name !== 'details' || tag.closing) {
    return <Converted html={html} />;
  }
  const { open, summary, body } = detailsParts(html);
  // Inner ones wait for a tap, or one text could open any number of others, each up to the limits.
  return (
    <Details summary={summary} startsOpen={open && depth === 1}>
      <Markdown source={body} />
    </Details>
  );
}

function Converted({ html }: { html: string }) {
  const source = useMemo(() => htmlToMarkdown(html), [html]);
  return source === null ? (
    <Plain source={html} />
  ) : (
    <Markdown source={source} />
  );
}

const styles = StyleSheet.create({ blocks: { gap: space.sm } });
