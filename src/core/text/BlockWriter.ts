import { uploadId } from './images';
import type { Alignment, ImageSpan, Span, SpanStyle, TextBlock } from './tree';

/** What text takes from the elements around it. */
export interface TextFormat {
  styles: readonly SpanStyle[];
  href?: string;
  heading?: number;
  align?: Alignment;
}

/** Collects blocks, and gathers the text between them into paragraphs by HTML's rules for white space. */
export class BlockWriter {
  private readonly blocks: TextBlock[] = [];
  private spans: Span[] = [];
  /** A space or line breaks, held back until something follows in the same paragraph. */
  private gap = '';
  private gapFormat: TextFormat = { styles: [] };

  addText(text: string, format: TextFormat) {
    const spaced = text.replace(/[ \t\r\n]{2,}|[\t\r\n]/g, ' ');
    const startsWithSpace = spaced.startsWith(' ');
    const endsWithSpace = spaced.endsWith(' ');
    const words = spaced.slice(
      startsWithSpace ? 1 : 0,
      endsWithSpace ? -1 : undefined,
    );
    if (startsWithSpace) this.addSpace(format);
    if (!words) return;
    this.startSpan(format);
    this.append(words, format);
    if (endsWithSpace) this.addSpace(format);
  }

  addLineBreak(format: TextFormat) {
    this.gap = this.gap.includes('\n') ? '\n\n' : '\n';
    this.gapFormat = format;
  }

  addImage(image: ImageSpan, format: TextFormat) {
    this.startSpan(format);
    this.spans.push(image);
  }

  addBlock(block: TextBlock) {
    this.endParagraph();
    this.blocks.push(block);
  }

  /** Whether text added now would join the last word. */
  isInWord() {
    const last = this.spans.at(-1);
    return (
      !this.gap && last?.type === 'text' && /[\w)]/.test(last.text.slice(-1))
    );
  }

  endParagraph() {
    const only = this.spans.length === 1 ? this.spans[0] : undefined;
    // GitHub writes an uploaded video as its bare address, in a paragraph of its own.
    if (
      only?.type === 'text' &&
      only.text === only.href &&
      uploadId(only.href)
    ) {
      this.blocks.splice(-1, 1, { type: 'video', href: only.href });
    }
    this.spans = [];
  }

  finish() {
    this.endParagraph();
    return this.blocks;
  }

  private addSpace(format: TextFormat) {
    if (this.gap) return;
    this.gap = ' ';
    this.gapFormat = format;
  }

  private startSpan({ heading, align }: TextFormat) {
    if (this.spans.length === 0) {
      this.blocks.push({
        type: 'paragraph',
        spans: this.spans,
        heading,
        align,
      });
    } else if (this.gap) {
      this.append(this.gap, this.gapFormat);
    }
    this.gap = '';
  }

  private append(text: string, { styles, href }: TextFormat) {
    const last = this.spans.at(-1);
    if (last?.type === 'text' && last.styles === styles && last.href === href) {
      last.text += text;
    } else {
      this.spans.push({ type: 'text', text, styles, href });
    }
  }
}
