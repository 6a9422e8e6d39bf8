import { Fragment, type PropsWithChildren } from 'react';
import { Text as InheritingText } from 'react-native';
import type { Span } from '../../../core/text';
import { fonts, stylesHook } from '../../../shared/theme';
import { useFollowLink } from '../hooks/useFollowLink';
import { groupAdjacent } from './groupAdjacent';
import { InlineImage } from './InlineImage';

function Link({ href, children }: PropsWithChildren<{ href: string }>) {
  const styles = useStyles();
  const follow = useFollowLink();
  return (
    <InheritingText
      role="link"
      onPress={() => follow(href)}
      style={styles.link}
    >
      {children}
    </InheritingText>
  );
}

/** The inside of a `Text`. */
export function Spans({ spans }: { spans: readonly Span[] }) {
  const styles = useStyles();

  function drawSpan(span: Span, index: number) {
    if (span.type === 'image') return <InlineImage key={index} image={span} />;
    if (span.styles.length === 0) return span.text;
    return (
      <InheritingText key={index} style={span.styles.map(name => styles[name])}>
        {/* Text inside text takes no padding on a phone. */}
        {span.styles.includes('key') ? `\u202f${span.text}\u202f` : span.text}
      </InheritingText>
    );
  }

  return groupAdjacent(spans, span => span.href).map(
    ({ key: href, members }, index) =>
      href ? (
        <Link key={index} href={href}>
          {members.map(drawSpan)}
        </Link>
      ) : (
        <Fragment key={index}>{members.map(drawSpan)}</Fragment>
      ),
  );
}

const useStyles = stylesHook(({ colors }) => ({
  bold: fonts.bold,
  italic: fonts.italic,
  strike: { textDecorationLine: 'line-through' },
  underline: { textDecorationLine: 'underline' },
  code: { ...fonts.mono, fontSize: 13, backgroundColor: colors.quietTint },
  key: {
    ...fonts.semiBold,
    fontSize: 12,
    color: colors.text,
    backgroundColor: colors.line,
  },
  small: { fontSize: 11 },
  mention: fonts.bold,
  link: { color: colors.accent, textDecorationLine: 'underline' },
}));
