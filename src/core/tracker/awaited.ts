import { present } from '../model/collections';
import { deriveItem } from '../model/derive';
import { meOn } from '../model/me';
import { isActive } from '../model/rules';
import type { Server } from '../model/server';
import type { Settings } from '../model/settings';
import { queue } from '../store/queue';
import type { Reader } from '../store/slot';
import { reposOf, serverOf } from '../store/slots';
import { marks, readLineOf } from '../store/tables';

/** The muted and snoozed items whose rows were dropped, as far as the queue knows them. */
export const awaitedItems = (
  reader: Reader,
  servers: readonly Server[],
  settings: Settings,
  now: number,
) =>
  present(
    servers
      .flatMap(({ id }) => reposOf(reader, id))
      .flatMap(repo =>
        queue.all(reader, repo).map(({ lastKnown: row }) => {
          const mark = row && marks.get(reader, repo, row);
          if (!row || !(mark?.muted ?? mark?.snoozedUntil)) return null;
          const server = serverOf(reader, repo.serverId);
          const me = meOn(server, settings);
          const context = { server, me, repo, labels: {}, settings, now };
          return deriveItem(row, mark, readLineOf(reader, repo, row), context);
        }),
      ),
  ).filter(item => !isActive(item));
