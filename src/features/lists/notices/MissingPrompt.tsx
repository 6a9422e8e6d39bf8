import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import type { Repository } from '../../../core/model/repository';
import { serverName } from '../../../core/model/server';
import { useTranslation } from '../../../i18n';
import { useAttempt, useSnapshot, useTracker } from '../../../shared/tracker';
import { ConfirmPrompt, Text } from '../../../shared/ui';

/** Asks once about all the repositories that answer 404, after the sync has found them all. */
export function MissingPrompt() {
  const { t } = useTranslation();
  const tracker = useTracker();
  const attempt = useAttempt();
  const focused = useIsFocused();
  const servers = useSnapshot(snapshot => snapshot.servers);
  const repositories = useSnapshot(snapshot => snapshot.repositories);
  const syncing = useSnapshot(snapshot => snapshot.syncing);
  const missing = useMemo(
    () => repositories.filter(repo => repo.missing === 'ask'),
    [repositories],
  );
  // The answer covers the names that were shown, and they stay while the prompt slides away.
  const [{ named, answered }, setQuestion] = useState({
    named: [] as Repository[],
    answered: false,
  });
  if (!syncing && missing.length > 0 && named !== missing) {
    setQuestion({ named: missing, answered: false });
  }
  const answer = (saving: Promise<unknown>) => {
    setQuestion({ named, answered: true });
    attempt(saving);
  };

  return (
    <ConfirmPrompt
      visible={focused && !answered && named.length > 0 && missing.length > 0}
      title={t('notices.missing.title', { count: named.length })}
      message={t('notices.missing.help')}
      closeLabel={t('notices.missing.keep')}
      confirmLabel={t('common.remove')}
      danger
      onClose={() => answer(tracker.repos.keepMissing(named))}
      onConfirm={() => answer(tracker.repos.remove(named))}
    >
      {servers.map(server => {
        const own = named.filter(repo => repo.serverId === server.id);
        return (
          own.length > 0 && (
            <View key={server.id}>
              <Text variant="meta" tone="quiet">
                {serverName(server)}
              </Text>
              {own.map(repo => (
                <Text key={repo.id} variant="label">
                  {repo.fullName}
                </Text>
              ))}
            </View>
          )
        );
      })}
    </ConfirmPrompt>
  );
}
