import { useMemo } from 'react';
import { hunkLines } from '../../../core/text';
import { Code, extensionOf } from './Code';

interface Props {
  hunk: string;
  path: string;
  lineCount: number;
}

/** The last lines of a review comment's diff hunk, which are those that it is about. */
export function DiffHunk({ hunk, path, lineCount }: Props) {
  const lines = useMemo(
    () => hunkLines(hunk).slice(-lineCount),
    [hunk, lineCount],
  );
  return (
    lines.length > 0 && (
      <Code showsSigns lines={lines} language={extensionOf(path)} />
    )
  );
}
