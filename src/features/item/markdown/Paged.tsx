import { useMemo } from 'react';
import { firstPages, type TextBlock } from '../../../core/text';
import { useTranslation } from '../../../i18n';
import { Button } from '../../../shared/ui';
import { useCurrentText } from './currentText';
import type { DrawBlocks } from './frames';
import { updateViewState, useViewState } from './viewState';

interface Props {
  /** Tells these blocks from the others of their text. */
  name: string | number;
  blocks: readonly TextBlock[];
  draw: DrawBlocks;
}

/** Draws a very long text a page at a time, so that no comment can freeze the screen. */
export function Paged({ name, blocks, draw }: Props) {
  const { t } = useTranslation();
  const { key } = useCurrentText();
  const pages = useViewState(key, state => state.pages[name] ?? 1);
  const { views, hasMore } = useMemo(() => {
    const shown = firstPages(blocks, pages);
    return { views: draw(shown.blocks), hasMore: shown.hasMore };
  }, [blocks, pages, draw]);
  return (
    <>
      {views}
      {hasMore && (
        <Button
          variant="outlined"
          label={t('markdown.showMore')}
          onPress={() => updateViewState(key, 'pages', { [name]: pages + 1 })}
        />
      )}
    </>
  );
}
