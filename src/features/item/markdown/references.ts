import type { Item } from '../../../core/model/item';

const ITEM_PAGE =
  /^(https?:\/\/.+)\/([^/]+\/[^/]+)\/(?:issues|pull)\/(\d+)\/?$/;

/** The item whose page this is. Two accounts on one host can both have it, so the given server comes first. */
export function itemAt(url: string, items: readonly Item[], serverId: string) {
  const [, webBase, repoName, number] = ITEM_PAGE.exec(url.toLowerCase()) ?? [];
  const found = items.filter(
    ({ server, repo, row }) =>
      row.number === Number(number) &&
      server.webBase === webBase &&
      repo.fullName.toLowerCase() === repoName,
  );
  return found.find(item => item.server.id === serverId) ?? found[0];
}

export const isWebUrl = (url: string) => /^https?:\/\//i.test(url);
