export { imagesOf } from './contents';
export {
  commentedLines,
  diffBlockLines,
  hunkLines,
  suggestionLines,
  type DiffLine,
} from './diff';
export { withEmoji } from './emoji';
export { excerptOf } from './excerpt';
export { firstPages } from './firstPages';
export { signedUploads, SMALL_IMAGE_HEIGHT, uploadId } from './images';
export { findMentions } from './mentions';
export { parseMarkdown } from './parseMarkdown';
export { colorLines, type CodeToken } from './syntax';
export type * from './tree';
