import { Lexer, type Token, type TokensList } from 'marked';
import { GitHubTokenizer } from './GitHubTokenizer';

/** Past any of these a text is shown plain, which is quick whatever it holds. */
export const LIMITS = {
  /** Quotes, lists, emphasis and details inside each other. */
  depth: 16,
  /** Blocks, table cells, tags and marks such as `*` or `@`. */
  elements: 4000,
  /** Characters searched for the ends of marks: each mark may search its whole paragraph. */
  searched: 4_000_000,
};

/** Each HTML block is converted and lexed again by itself. */
const HTML_BLOCK_WEIGHT = 20;
const MARKS = /[*_~`[<!@#\\]|:\w|www\./g;

const countMarks = (text: string) => text.match(MARKS)?.length ?? 0;

/** Gives up at a limit, where the lexer itself would take quadratic time or overflow the stack. */
class TrialLexer extends Lexer {
  private used = { depth: 0, elements: 0, searched: 0 };

  override blockTokens(
    src: string,
    tokens?: Token[],
    clipped?: boolean,
  ): TokensList {
    this.use('depth', 1);
    const blocks = super.blockTokens(src, tokens, clipped);
    this.use('depth', -1);
    this.use(
      'elements',
      blocks.reduce((sum, block) => sum + weightOf(block), 1),
    );
    return Object.assign(blocks, { links: this.tokens.links });
  }

  override inline(src: string, tokens?: Token[]) {
    this.use('elements', 1 + countMarks(src) / 2);
    return super.inline(src, tokens);
  }

  override inlineTokens(src: string, tokens?: Token[]) {
    this.use('searched', countMarks(src) * src.length);
    this.use('depth', 1);
    const spans = super.inlineTokens(src, tokens);
    this.use('depth', -1);
    return spans;
  }

  private use(what: keyof typeof LIMITS, amount: number) {
    this.used[what] += amount;
    if (this.used[what] > LIMITS[what]) {
      throw new RangeError(what);
    }
  }
}

const weightOf = ({ type, raw }: Token) =>
  type === 'html' ? HTML_BLOCK_WEIGHT : Number(raw.trim() !== '');

export function isWithinLimits(source: string, pageUrl: string) {
  try {
    new TrialLexer({ gfm: true, tokenizer: new GitHubTokenizer(pageUrl) }).lex(
      source,
    );
    return true;
  } catch {
    return false;
  }
}
