export { withEmoji } from './emoji';
export { excerptOf } from './excerpt';
export { findMentions } from './mentions';
