import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PullFacts } from '../../../core/model/item';
import type { Extras } from '../../../core/model/timeline';
import { useTranslation } from '../../../i18n';
import { fonts, space } from '../../../shared/theme';
import { Icon, Text } from '../../../shared/ui';
import { Note } from '../components/layout';
import { Line } from './Line';

const SHOWN_UNASKED = 3;

const sizeText = ({
  additions,
  deletions,
}: Pick<PullFacts, 'additions' | 'deletions'>) => `+${additions} −${deletions}`;

/** A pull request's size, and its files by name once it has been opened with a connection. */
export function Files({
  pull,
  extras,
}: {
  pull: PullFacts;
  extras: Extras | null | undefined;
}) {
  const { t } = useTranslation();
  const [whole, setWhole] = useState(false);
  const { files = [], fileCount = 0 } = extras ?? {};
  const folds = files.length > SHOWN_UNASKED;
  const size = sizeText(pull);
  return (
    <View style={styles.files}>
      <Line
        mark={<Icon name="difference" size={17} />}
        title={
          extras
            ? t('item.files.title', { count: fileCount, size })
            : t('item.files.lines', { size })
        }
        tap={
          folds && {
            kind: whole ? 'collapse' : 'expand',
            run: () => setWhole(!whole),
          }
        }
      />
      {(whole || !folds) && files.length > 0 && (
        <View style={styles.names}>
          {files.map(file => (
            <View key={file.path} style={styles.file}>
              <Text variant="caption" style={styles.path}>
                {file.path}
              </Text>
              <Note>{sizeText(file)}</Note>
            </View>
          ))}
          {fileCount > files.length && (
            <Note>
              {t('item.files.more', { total: fileCount - files.length })}
            </Note>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  files: { paddingVertical: 4 },
  // In line with the title above.
  names: { gap: 4, paddingLeft: 37, paddingRight: space.sm, paddingBottom: 4 },
  file: { flexDirection: 'row', gap: space.sm },
  path: { ...fonts.mono, flex: 1 },
});
