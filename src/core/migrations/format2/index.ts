import type { Server } from '../../model/server';
import { convert, type Migration } from '../part';

const servers = convert('servers', (old: Server[]) =>
  old.map(server => ({ ...server, teams: [], teamsOff: [] })),
);

/** From what release 1 stored. */
export const toFormat2: Migration = async data => {
  const [stored = []] = await data.read<Server[]>(['servers']);
  const serverIds = stored.map(({ id }) => id);
  return [servers, ...serverIds.flatMap(() => [])];
};
