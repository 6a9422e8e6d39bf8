import { createContext, useContext } from 'react';
import { View } from 'react-native';
import type { BlockOf, Span } from '../../../core/text';
import { stylesHook } from '../../../shared/theme';
import { Text } from '../../../shared/ui';
import { groupAdjacent } from './groupAdjacent';
import { isInline } from './imageLayout';
import { LargeImage } from './LargeImage';
import { Spans } from './Spans';
import { splitTall } from './splitTall';
import { useImageStates } from './useImages';

export const QuotedContext = createContext(false);

function Words({ spans, heading, align }: BlockOf<'paragraph'>) {
  const styles = useStyles();
  const quoted = useContext(QuotedContext);
  const headingVariant = heading && heading <= 3 ? 'heading' : 'label';
  const texts = splitTall(spans).map((part, index) => (
    <Text
      key={index}
      selectable
      role={heading ? 'heading' : undefined}
      variant={heading ? headingVariant : 'body'}
      tone={quoted ? 'quiet' : 'text'}
      style={[{ textAlign: align }, !!heading && heading <= 2 && styles.ruled]}
    >
      <Spans spans={part} />
    </Text>
  ));
  // The view keeps the gap between blocks out of the paragraph.
  return texts.length > 1 ? <View>{texts}</View> : texts;
}

/** Badges stay among the words, and each large image has a line to itself. */
function WordsAndImages(paragraph: BlockOf<'paragraph'>) {
  const states = useImageStates();
  const groups = groupAdjacent(paragraph.spans, span =>
    span.type === 'image' && !isInline(span, states[span.src]) ? span : null,
  );
  return groups.map(({ key: image, members }, index) => {
    if (image) return <LargeImage key={index} image={image} />;
    const spans = trimSpans(members);
    return (
      spans.length > 0 && <Words key={index} {...paragraph} spans={spans} />
    );
  });
}

function trimSpans(spans: Span[]) {
  return spans.flatMap((span, index): Span[] => {
    if (span.type === 'image') return [span];
    const started = index === 0 ? span.text.trimStart() : span.text;
    const text = index === spans.length - 1 ? started.trimEnd() : started;
    return text ? [{ ...span, text }] : [];
  });
}

export function Paragraph(paragraph: BlockOf<'paragraph'>) {
  return paragraph.spans.some(span => span.type === 'image') ? (
    <WordsAndImages {...paragraph} />
  ) : (
    <Words {...paragraph} />
  );
}

const useStyles = stylesHook(({ colors }) => ({
  ruled: { paddingBottom: 4, borderBottomWidth: 1, borderColor: colors.line },
}));
