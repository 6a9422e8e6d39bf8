import { once } from 'es-toolkit';
import MarkdownIt from 'markdown-it';
import { MAX_DEPTH } from './limits';

const parser = once(() =>
  MarkdownIt({
    html: true,
    linkify: true,
    breaks: true,
    maxNesting: MAX_DEPTH + 1,
  }),
);

export const toHtml = (markdown: string) => parser().render(markdown);
