import { memo } from 'react';
import { View } from 'react-native';
import { KINDS } from '../../../core/model/item';
import type { ProblemKind } from '../../../core/model/problem';
import {
  isWatchedOrAdded,
  type Repository,
} from '../../../core/model/repository';
import { useTranslation } from '../../../i18n';
import { space, stylesHook } from '../../../shared/theme';
import { problemText } from '../../../shared/tracker';
import { Chip, Icon, Text, Touchable } from '../../../shared/ui';
import { useVisibility } from '../useVisibility';

interface Props {
  repo: Repository;
  problem: ProblemKind | undefined;
  onPress: (repo: Repository) => void;
}

function Row({ repo, problem, onPress }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const visibility = useVisibility(repo);
  const hidden = KINDS.every(kind => visibility[kind] === 'hidden');
  return (
    <Touchable
      testID={`repo:${repo.fullName}`}
      onPress={() => onPress(repo)}
      style={styles.row}
    >
      <Icon
        name={hidden ? 'visibility-off' : 'folder'}
        tone={hidden ? 'quiet' : 'accent'}
      />
      <View style={styles.words}>
        <View style={styles.line}>
          <Text
            variant="label"
            tone={hidden ? 'quiet' : 'text'}
            style={styles.name}
          >
            {repo.fullName}
          </Text>
          {repo.missing && (
            <Chip tone="danger" label={t('repositories.marks.missing')} />
          )}
          {repo.isArchived && (
            <Chip tone="warning" label={t('repositories.marks.archived')} />
          )}
          {repo.isFork && <Chip label={t('repositories.marks.fork')} />}
          {repo.origin === 'added' && (
            <Chip label={t('repositories.marks.added')} />
          )}
          {!isWatchedOrAdded(repo) && (
            <Chip label={t('repositories.marks.notWatched')} />
          )}
        </View>
        <Text variant="caption" tone="quiet">
          {KINDS.map(kind =>
            t('repositories.summary', {
              kind: t(`lists.kinds.${kind}`),
              visibility: t(`repositories.visibility.${visibility[kind]}`),
            }),
          ).join(' · ')}
        </Text>
        {problem && (
          <Text variant="meta" tone="danger">
            {problemText(problem)}
          </Text>
        )}
      </View>
      <Icon name="unfold-more" />
    </Touchable>
  );
}

export const RepositoryRow = memo(Row);

const useStyles = stylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  words: { flex: 1, gap: 2 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.xs,
  },
  name: { flexShrink: 1 },
}));
