import { nameToEmoji } from 'gemoji';

const emojiFor = (name: string): string | undefined =>
  Object.hasOwn(nameToEmoji, name) ? nameToEmoji[name] : undefined;

/** Draws shortcodes such as `:bug:`, and leaves unknown ones as they are. */
export const withEmoji = (text: string) =>
  text.replace(/:([\w+-]+):/g, (code, name: string) => emojiFor(name) ?? code);
