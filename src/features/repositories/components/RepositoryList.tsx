import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { Keyboard } from 'react-native';
import { repoKey, type Repository } from '../../../core/model/repository';
import { useSnapshot } from '../../../shared/tracker';
import { entriesOf, type RepositoryEntry } from '../entries';
import { RepositoryRow } from './RepositoryRow';
import { RepositorySheet } from './RepositorySheet';
import { ServerHeading } from './ServerHeading';
import { WatchListCard } from './WatchListCard';

interface Props {
  results: readonly Repository[];
  query: string;
  empty: ReactElement;
}

// A new search shows its first result, not the row that was in view.
const unanchored = { disabled: true };

export function RepositoryList({ results, query, empty }: Props) {
  const list = useRef<FlashListRef<RepositoryEntry>>(null);
  const searching = query !== '';
  const servers = useSnapshot(snapshot => snapshot.servers);
  const repoProblems = useSnapshot(snapshot => snapshot.repoProblems);
  const [opened, setOpened] = useState<Repository | null>(null);
  const [choosing, setChoosing] = useState(false);

  useEffect(() => {
    list.current?.scrollToTop({ animated: false });
  }, [query]);

  const entries = useMemo(
    () => entriesOf(servers, results, searching),
    [servers, results, searching],
  );
  const problems = useMemo(
    () =>
      new Map(
        repoProblems.map(({ repo, problem }) => [repoKey(repo), problem]),
      ),
    [repoProblems],
  );
  const open = useCallback((repo: Repository) => {
    Keyboard.dismiss();
    setOpened(repo);
    setChoosing(true);
  }, []);
  // A removed one keeps its sheet until that has slid away.
  const chosen =
    opened &&
    (results.find(repo => repoKey(repo) === repoKey(opened)) ?? opened);

  return (
    <>
      <FlashList
        ref={list}
        testID="repositories"
        data={entries}
        keyExtractor={entry => entry.key}
        getItemType={entry => entry.type}
        maintainVisibleContentPosition={unanchored}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={searching ? null : WatchListCard}
        ListEmptyComponent={empty}
        renderItem={({ item: entry }) =>
          entry.type === 'server' ? (
            <ServerHeading server={entry.server} count={entry.count} />
          ) : (
            <RepositoryRow
              repo={entry.repo}
              problem={problems.get(entry.key)?.kind}
              onPress={open}
            />
          )
        }
      />
      {chosen && (
        <RepositorySheet
          repo={chosen}
          visible={choosing}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
