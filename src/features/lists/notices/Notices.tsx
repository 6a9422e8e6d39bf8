import { useState } from 'react';
import { ScrollView } from 'react-native';
import { serverName } from '../../../core/model/server';
import { useTranslation } from '../../../i18n';
import { useNow } from '../../../shared/item';
import { useSync } from '../../../shared/sync';
import { space, stylesHook } from '../../../shared/theme';
import { useSetting, useSnapshot } from '../../../shared/tracker';
import { Banner, Sheet, ToastClearance } from '../../../shared/ui';
import type { Notice } from './notice';
import { NoticeBanner } from './NoticeBanner';
import { noticesOf } from './noticesOf';
import { useFixes } from './useFixes';

/** One banner at most: several notices merge into one that opens a sheet. */
export function Notices() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { online } = useSync();
  const fixes = useFixes();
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
        fixes[fix](notice.server);
      }}
    />
  );
  const summary = t('notices.many', { count: notices.length });

  return (
    <>
      {first && (
        <ToastClearance style={styles.dock}>
          <ScrollView contentContainerStyle={styles.padded}>
            {second ? (
              <Banner
                testID="notices"
                title={summary}
                message={
                  first.server &&
                  t('servers.about', {
                    server: serverName(first.server),
                    text: first.title,
                  })
                }
                tone={first.tone}
                action={{
                  label: t('notices.details'),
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
