import { omit } from 'es-toolkit/object';
import { hostOf } from '../github/hosts';
import { unlessEmpty } from '../model/collections';
import { isMerelyFound, type Repository } from '../model/repository';
import type { Reader } from '../store/slot';
import { reposOf, serversSlot, settingsSlot } from '../store/slots';
import { marks } from '../store/tables';
import { FILE_HEADER, type WrittenChoices } from './file';

function describeRepo(reader: Reader, repo: Repository) {
  const items = marks
    .all(reader, repo)
    .filter(mark => (mark.muted ?? mark.starred) && !mark.orphanedAt)
    .map(({ id, number, kind, muted, starred }) => ({
      number,
      kind,
      id,
      muted,
      starred,
    }));
  if (isMerelyFound(repo) && items.length === 0) return [];
  const { fullName, origin, visibility, alerts } = repo;
  const id = repo.unconfirmed ? undefined : repo.id;
  return {
    fullName,
    id,
    origin,
    visibility,
    alerts,
    items: unlessEmpty(items),
  };
}

/** The user's choices as the text of a file. It holds no token, and no title or text of an item. */
export function exportChoices(reader: Reader) {
  const settings = reader.get(settingsSlot);
  const choices: WrittenChoices = {
    settings: omit(settings, ['privateServers']),
    servers: reader.get(serversSlot).map(server => ({
      host: hostOf(server),
      label: server.label,
      login: server.login,
      userId: server.userId,
      enabled: server.enabled,
      hideTitles: settings.privateServers?.includes(server.id) === true,
      teamsOff: server.teamsOff,
      repositories: reposOf(reader, server.id).flatMap(repo =>
        describeRepo(reader, repo),
      ),
    })),
  };
  return `${JSON.stringify({ ...FILE_HEADER, ...choices }, null, 2)}\n`;
}
