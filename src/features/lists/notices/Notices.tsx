import { useState } from 'react';
import { ScrollView } from 'react-native';
import { useTranslation } from '../../../i18n';
import { useNow } from '../../../shared/item';
import { useRootNavigation } from '../../../shared/navigation';
import { useSync } from '../../../shared/sync';
import { space, stylesHook } from '../../../shared/theme';
import { useSetting, useSnapshot } from '../../../shared/tracker';
import { Banner, Sheet, ToastClearance } from '../../../shared/ui';
import { useRefresh } from '../hooks/useRefresh';
import { NoticeBanner } from './NoticeBanner';
import { noticesOf, type Fix, type Notice } from './noticesOf';

/** One banner at most: several notices merge into one that opens a sheet. */
export function Notices() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useRootNavigation();
  const { syncNow, online } = useSync();
  const refresh = useRefresh();
  const [dismissed, setDismissed] = useSetting('dismissedNotes');
  const [listing, setListing] = useState(false);
  const all = noticesOf({
    servers: useSnapshot(snapshot => snapshot.servers),
    statuses: useSnapshot(snapshot => snapshot.statuses),
    repositories: useSnapshot(snapshot => snapshot.repositories),
    repoProblems: useSnapshot(snapshot => snapshot.repoProblems),
    now: useNow(),
    online,
  });
  const notices = all.filter(({ id }) => !dismissed.includes(id));
  const [first, second] = notices;
  if (listing && !second) {
    setListing(false);
  }

  const fixes: Record<Fix, (serverId?: string) => void> = {
    retry: refresh,
    watchList: () => syncNow('pull', { watchList: true }),
    token: serverId => navigation.navigate('ServerEdit', { serverId }),
    server: serverId => navigation.navigate('ServerEdit', { serverId }),
    servers: () => navigation.navigate('Servers'),
    repositories: () => navigation.navigate('Repositories'),
  };
  // Dismissals of notices that have since ended are forgotten.
  const dismiss = (chosen: string) =>
    setDismissed(
      all
        .map(({ id }) => id)
        .filter(id => id === chosen || dismissed.includes(id)),
    );

  const bannerOf = (notice: Notice) => (
    <NoticeBanner
      key={notice.id}
      notice={notice}
      onDismiss={() => dismiss(notice.id)}
      onFix={fix => {
        setListing(false);
        fixes[fix](notice.serverId);
      }}
    />
  );
  const summary = t('lists.trouble.many', { count: notices.length });

  return (
    <>
      {first && (
        <ToastClearance style={styles.dock}>
          <ScrollView contentContainerStyle={styles.padded}>
            {second ? (
              <Banner
                testID="notices"
                title={summary}
                message={first.title}
                tone={first.tone}
                action={{
                  label: t('lists.trouble.details'),
                  onPress: () => setListing(true),
                }}
              />
            ) : (
              bannerOf(first)
            )}
          </ScrollView>
        </ToastClearance>
      )}
      <Sheet
        visible={listing}
        onClose={() => setListing(false)}
        title={summary}
        closeLabel={t('common.done')}
      >
        {notices.map(bannerOf)}
      </Sheet>
    </>
  );
}

const useStyles = stylesHook(({ colors }) => ({
  // With large text it scrolls, and leaves the rows their room.
  dock: {
    maxHeight: '25%',
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  padded: { padding: space.xs },
}));
