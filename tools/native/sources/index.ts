import { colors } from './colors';
import { iconSources } from './icon';
import { readers } from './readers';
import { strings } from './strings';

/** The native text files that are made from TypeScript, by path. */
export const generatedSources = (): Record<string, string> => ({
  ...readers(),
  ...strings(),
  ...colors(),
  ...iconSources(),
});
