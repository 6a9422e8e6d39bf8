import {
  isPaused,
  serverName,
  type Server,
  type ServerStatus,
} from '../../../core/model/server';
import { t } from '../../../i18n';
import { dateTime, useNow } from '../../../shared/item';
import { useSnapshot } from '../../../shared/tracker';
import { LinkRow, SectionCard } from '../../../shared/ui';

const BUCKETS = ['graphql', 'rest'] as const;

function quotaLines(
  { enabled }: Server,
  status: ServerStatus | undefined,
  now: number,
) {
  if (!enabled) return [t('health.quota.disabled')];
  if (!status) return [];
  const lines: string[] = BUCKETS.flatMap(bucket => {
    const quota = status.quota[bucket];
    if (!quota) return [];
    const name = t(`health.quota.${bucket}`);
    return quota.resetAt <= now
      ? t('health.quota.renewed', { name })
      : t('health.quota.left', {
          name,
          amount: quota.remaining.toLocaleString('en'),
          time: dateTime(quota.resetAt, now),
        });
  });
  if (isPaused(status.pausedUntil, now)) {
    lines.unshift(
      t('health.quota.paused', {
        time: dateTime(status.pausedUntil ?? now, now),
      }),
    );
  }
  if (status.restPausedUntil && isPaused(status.restPausedUntil, now)) {
    const time = dateTime(status.restPausedUntil, now);
    lines.push(t('health.quota.restPaused', { time }));
  }
  if (lines.length > 0) return lines;
  return [
    t(
      status.lastSyncAt === null
        ? 'health.quota.unknown'
        : 'health.quota.unlimited',
    ),
  ];
}

export function QuotaCard() {
  const now = useNow();
  const servers = useSnapshot(snapshot => snapshot.servers);
  const statuses = useSnapshot(snapshot => snapshot.statuses);
  return (
    <SectionCard
      icon="dns"
      title={t('health.quota.title')}
      help={t('health.quota.help')}
    >
      {servers.map(server => (
        <LinkRow
          key={server.id}
          label={serverName(server)}
          help={quotaLines(server, statuses[server.id], now).join('\n')}
        />
      ))}
    </SectionCard>
  );
}
