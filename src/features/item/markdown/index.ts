export { DiffHunk } from './DiffHunk';
export { Markdown } from './Markdown';
