import type { Item } from '../../../core/model/item';

interface Span {
  text: string;
  url?: string;
}

const REFERENCE =
  /(^|[^\w/@#.-])(?:@([a-z\d][\w-]{0,38})(?:\/([\w-]{1,100}))?|([\w-]{1,39}\/[\w.-]{1,100})?#([1-9]\d{0,9})\b)/gi;

/** Splits text at `@user`, `@org/team`, `#12` and `owner/name#12`, giving each its page. */
export function splitReferences(
  text: string,
  webBase: string,
  repoName: string,
): Span[] {
  const spans: Span[] = [];
  let end = 0;
  for (const match of text.matchAll(REFERENCE)) {
    const [whole, before = '', login, team, repo = repoName, number] = match;
    const start = match.index + before.length;
    const path = number
      ? `${repo}/issues/${number}`
      : team
        ? `orgs/${login}/teams/${team}`
        : login;
    spans.push(
      { text: text.slice(end, start) },
      { text: whole.slice(before.length), url: `${webBase}/${path}` },
    );
    end = match.index + whole.length;
  }
  return [...spans, { text: text.slice(end) }];
}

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
