import { createContext, useContext } from 'react';
import type { ImageSpan } from '../../../core/text';

/** What the caller knows about a comment besides its words. */
export interface CommentDetails {
  /** The lines that a suggestion would replace. */
  originalLines?: readonly string[];
  /** The file that a review comment is on, which gives a suggestion its colours. */
  path?: string;
  /** Fetches the comment's `bodyHTML`, where a private repository's uploads have signed addresses. */
  signImages?: () => Promise<string>;
}

interface CurrentText extends CommentDetails {
  /** Names the text's view state. */
  key: string;
  /** One for each address, with those in closed folds. */
  images: readonly ImageSpan[];
}

export const CurrentTextContext = createContext<CurrentText>({
  key: '',
  images: [],
});

export const useCurrentText = () => useContext(CurrentTextContext);
