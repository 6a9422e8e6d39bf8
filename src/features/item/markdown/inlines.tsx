import { decode } from 'html-entities';
import {
  Children,
  createContext,
  useContext,
  type ComponentProps,
  type ReactNode,
} from 'react';
import { Text as InheritingText } from 'react-native';
import { withEmoji } from '../../../shared/item';
import { fonts, stylesHook } from '../../../shared/theme';
import { Text } from '../../../shared/ui';
import { useFollowLink } from '../hooks/useFollowLink';
import { useOrigin } from './origin';
import { isWebUrl, splitReferences } from './references';

export type SpanKind = 'strong' | 'em' | 'del' | 'code';

/** What holds the part being drawn: only a block can hold an image, and a link holds no link. */
export const HolderContext = createContext<'block' | 'text' | 'link'>('block');

/** The outermost text of a block. */
export function Run({ children, ...rest }: ComponentProps<typeof Text>) {
  return (
    Children.count(children) > 0 && (
      <Text selectable {...rest}>
        <HolderContext value="text">{children}</HolderContext>
      </Text>
    )
  );
}

export function Span({
  kind,
  children,
}: {
  kind: SpanKind;
  children: ReactNode;
}) {
  const styles = useStyles();
  return <InheritingText style={styles[kind]}>{children}</InheritingText>;
}

/** Anything but a web address stays plain text. */
export function Link({ url, children }: { url: string; children: ReactNode }) {
  const styles = useStyles();
  const follow = useFollowLink();
  const content = <HolderContext value="link">{children}</HolderContext>;
  return isWebUrl(url) ? (
    <InheritingText role="link" onPress={() => follow(url)} style={styles.link}>
      {content}
    </InheritingText>
  ) : (
    content
  );
}

/** Prose, with its entities, emoji, mentions and references to items. */
export function Words({ text }: { text: string }) {
  const { webBase, repoName } = useOrigin();
  const holder = useContext(HolderContext);
  const words = withEmoji(decode(text, { scope: 'strict' }));
  if (holder === 'link') {
    return words;
  }
  return splitReferences(words, webBase, repoName).map((span, index) =>
    span.url ? (
      <Link key={index} url={span.url}>
        {span.text}
      </Link>
    ) : (
      span.text
    ),
  );
}

const useStyles = stylesHook(({ colors }) => ({
  strong: fonts.bold,
  em: fonts.italic,
  del: { textDecorationLine: 'line-through' },
  code: { ...fonts.mono, fontSize: 13, backgroundColor: colors.quietTint },
  link: { color: colors.accent, textDecorationLine: 'underline' },
}));
