import type { MarkdownIt } from 'markdown-it';

const TILDE = '~'.charCodeAt(0);

/** A marker of its own keeps `~` from pairing with `~~`. */
const SINGLE_TILDE = -TILDE;

/** GitHub strikes out `~this~` as well as `~~this~~`, and leaves longer runs alone. */
export function tildes(parser: MarkdownIt) {
  parser.inline.ruler.before('strikethrough', 'tildes', (state, silent) => {
    if (silent || state.src.charCodeAt(state.pos) !== TILDE) return false;
    const { can_open, can_close, length } = state.scanDelims(state.pos, true);
    if (length === 2) return false;
    state.push('text', '', 0).content = '~'.repeat(length);
    state.pos += length;
    if (length > 2) return true;
    state.delimiters.push({
      marker: SINGLE_TILDE,
      length: 0,
      token: state.tokens.length - 1,
      end: -1,
      open: can_open,
      close: can_close,
    });
    return true;
  });

  // Once they are paired, the parser's own rule makes the tags.
  parser.inline.ruler2.before('strikethrough', 'tildes', state => {
    for (const level of [state, ...state.tokens_meta]) {
      level?.delimiters?.forEach(delimiter => {
        if (delimiter.marker === SINGLE_TILDE) delimiter.marker = TILDE;
      });
    }
  });
}
