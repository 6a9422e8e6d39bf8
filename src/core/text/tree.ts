/** Where a text was written, which gives `#12`, `@user` and relative links their meaning. */
export interface LinkBase {
  webBase: string;
  repoName: string;
  pageUrl: string;
}

export type SpanStyle =
  | 'bold'
  | 'italic'
  | 'strike'
  | 'underline'
  | 'code'
  | 'key'
  | 'small'
  | 'mention';

export interface TextSpan {
  type: 'text';
  text: string;
  styles: readonly SpanStyle[];
  /** Always an `http(s)` address, as is every address in the tree. */
  href?: string;
}

export interface ImageSpan {
  type: 'image';
  src: string;
  host: string;
  alt: string;
  href?: string;
  /** The size that the author asked for. */
  width?: number;
  height?: number;
  /** Whether it seems to be a badge or an icon, judged without loading it. */
  small: boolean;
}

export type Span = TextSpan | ImageSpan;

export type Alignment = 'left' | 'center' | 'right';

export type CalloutKind = 'note' | 'tip' | 'important' | 'warning' | 'caution';

export interface ListItem {
  /** Set in a numbered list. */
  number?: number;
  /** Set on a task. */
  checked?: boolean;
  blocks: TextBlock[];
}

/** The cells of a row cover every column, with no gap. */
export interface TableCell {
  column: number;
  columnSpan: number;
  /** `continued` is the empty lower part of a cell that spans rows. */
  kind: 'header' | 'data' | 'continued';
  blocks: TextBlock[];
}

export type TextBlock =
  | { type: 'paragraph'; spans: Span[]; heading?: number; align?: Alignment }
  | { type: 'code'; lines: string[]; language: string }
  | { type: 'quote'; callout?: CalloutKind; blocks: TextBlock[] }
  | { type: 'list'; items: ListItem[] }
  | { type: 'table'; columnCount: number; rows: TableCell[][] }
  | {
      type: 'fold';
      /** The number of a `<details>` within its text, or the quoted tail of an e-mail. */
      id: number | 'email';
      summary: TextSpan[];
      startsOpen: boolean;
      blocks: TextBlock[];
    }
  | { type: 'video'; href: string }
  | { type: 'rule' };

export type BlockOf<Type extends TextBlock['type']> = Extract<
  TextBlock,
  { type: Type }
>;
