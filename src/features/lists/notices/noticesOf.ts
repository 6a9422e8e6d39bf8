import { sortBy } from 'es-toolkit/array';
import { serverName } from '../../../core/model/server';
import { t } from '../../../i18n';
import type { Notice, Sources } from './notice';
import { repositoryNotices } from './repositoryNotices';
import { serverNotices } from './serverNotices';

const TONES: Notice['tone'][] = ['danger', 'warning', 'accent'];

/** All that keeps the lists from being whole and fresh, the gravest first. */
export function noticesOf(sources: Sources): Notice[] {
  const enabled = sources.servers.filter(server => server.enabled);
  if (enabled.length === 0) {
    const title = t('notices.disabled');
    return [{ id: 'off', title, tone: 'accent', fixes: ['servers'] }];
  }
  const notices = [serverNotices, repositoryNotices].flatMap(find =>
    enabled.flatMap(server =>
      find(server, sources).map(notice => ({ ...notice, server })),
    ),
  );
  return sortBy(notices, [
    ({ tone }) => TONES.indexOf(tone),
    ({ dismissible }) => Number(!!dismissible),
  ]);
}

/** What stands under a notice's title. It starts with the server. */
export function messageOf({ server, facts = [], help }: Notice) {
  const line = server && [serverName(server), ...facts].join(' · ');
  return [line, help].filter(Boolean).join('\n');
}
