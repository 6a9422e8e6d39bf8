import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { space } from '../../../shared/theme';
import { Text } from '../../../shared/ui';
import { drawBlocks } from './drawBlocks';
import { CurrentTextContext, type CommentDetails } from './currentText';
import { LoadImagesButton } from './LoadImagesButton';
import { useOrigin } from './origin';
import { Paged } from './Paged';
import { Paragraph } from './Paragraph';
import { parseOnce } from './parseOnce';

interface Props extends CommentDetails {
  source: string;
  /** The comment's or item's node id. Opened folds and loaded images are remembered under it. */
  id: string;
}

/** GitHub-flavoured Markdown. */
export function Markdown({
  source,
  id,
  originalLines,
  path,
  signImages,
}: Props) {
  const { t } = useTranslation();
  const origin = useOrigin();
  const { blocks, images } = parseOnce(source, origin);
  const key = `${origin.serverId}/${id}`;
  const text = useMemo(
    () => ({ key, images, originalLines, path, signImages }),
    [key, images, originalLines, path, signImages],
  );

  if (!blocks) {
    return (
      <View testID="markdown" style={styles.blocks}>
        <Text variant="meta" tone="quiet">
          {t('markdown.plain')}
        </Text>
        <Paragraph
          type="paragraph"
          spans={[{ type: 'text', text: source, styles: [] }]}
        />
      </View>
    );
  }
  return (
    blocks.length > 0 && (
      // The key keeps one comment's sideways scrolling from the next that uses these views.
      <CurrentTextContext key={key} value={text}>
        <View testID="markdown" style={styles.blocks}>
          <Paged name="text" blocks={blocks} draw={drawBlocks} />
          {images.length > 0 && <LoadImagesButton />}
        </View>
      </CurrentTextContext>
    )
  );
}

const styles = StyleSheet.create({ blocks: { gap: space.sm } });
