import { useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../i18n';
import type { ScreenProps } from '../../../shared/navigation';
import { space, stylesHook } from '../../../shared/theme';
import { useSnapshot } from '../../../shared/tracker';
import { IconButton, Page, SearchField, StateCard } from '../../../shared/ui';
import { AddRepositorySheet } from '../components/AddRepositorySheet';
import { BulkBar } from '../components/BulkBar';
import { RepositoryList } from '../components/RepositoryList';
import { byName, search } from '../entries';

export function RepositoriesScreen({
  navigation,
}: ScreenProps<'Repositories'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const repositories = useSnapshot(snapshot => snapshot.repositories);
  const [text, setText] = useState('');
  const [adding, setAdding] = useState(false);
  const query = useDeferredValue(text.trim());
  const sorted = useMemo(() => byName(repositories), [repositories]);
  const results = useMemo(() => search(sorted, query), [sorted, query]);
  const add = {
    label: t('repositories.add.title'),
    onPress: () => setAdding(true),
  };

  return (
    <Page
      layout="column"
      title={t('repositories.title')}
      onBack={navigation.goBack}
      right={<IconButton icon="add" {...add} />}
    >
      <View style={styles.tools}>
        <SearchField
          label={t('repositories.search')}
          value={text}
          onChangeText={setText}
        />
        <BulkBar results={results} />
      </View>
      <RepositoryList
        results={results}
        query={query}
        empty={
          <StateCard
            icon="search"
            title={t('repositories.noMatch.title')}
            message={t('repositories.noMatch.message')}
            action={add}
          />
        }
      />
      <AddRepositorySheet visible={adding} onClose={() => setAdding(false)} />
    </Page>
  );
}

const useStyles = stylesHook(({ colors }) => ({
  tools: {
    padding: space.gutter,
    paddingBottom: 0,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
}));
