import type { LinkBase, SpanStyle } from './tree';

/** A piece of prose, and the page that it refers to, if any. */
interface ProsePart {
  text: string;
  href?: string;
  style?: SpanStyle;
}

/** A whole `@login` or `@org/team`. One that follows a letter is part of an e-mail address. */
export const MENTION = /\B@([a-z\d][\w-]*)(?:\/([\w-]+))?(?![\w/-]|\.+\w)/gi;

const REPO = '[\\w-]{1,39}/[\\w.-]{1,100}';
const ITEM = `(?:(${REPO})?#|GH-)([1-9]\\d{0,9})\\b`;
const COMMIT = `(?:(${REPO})@)?([\\da-f]{7,40})(?![\\w/@-]|\\.\\w)`;
const REFERENCE = new RegExp(
  `${MENTION.source}|(^|[^\\w/@#.=-])(?:${ITEM}|${COMMIT})`,
  'gi',
);

/** Most prose holds no reference, and this is far quicker to rule out. */
const REFERENCE_HINT = /[@#]|[Hh]-\d|[\da-f]{7}/;

const SHORT_COMMIT_LENGTH = 7;

/** GitHub links the ids that exist. Offline, the best sign is a mix of digits and letters. */
const looksLikeCommit = (id: string) => /\d/.test(id) && /[a-f]/.test(id);

const commitName = (id: string, repo?: string) =>
  `${repo ? `${repo}@` : ''}${id.slice(0, SHORT_COMMIT_LENGTH)}`;

/** Splits prose at `@user`, `@org/team`, `#12`, `GH-12`, `owner/name#12` and commit ids. */
export function splitReferences(
  prose: string,
  { webBase, repoName }: LinkBase,
): ProsePart[] {
  if (!REFERENCE_HINT.test(prose)) return [{ text: prose }];
  const parts: ProsePart[] = [];
  let end = 0;
  for (const match of prose.matchAll(REFERENCE)) {
    const [whole, login, team, before = '', itemRepo, number, commitRepo, id] =
      match;
    if (id && !looksLikeCommit(id)) continue;
    const repo = `${webBase}/${itemRepo ?? commitRepo ?? repoName}`;
    const text = whole.slice(before.length);
    parts.push({ text: prose.slice(end, match.index + before.length) });
    if (id) {
      const href = `${repo}/commit/${id}`;
      parts.push({ text: commitName(id, commitRepo), href, style: 'code' });
    } else if (number) {
      parts.push({ text, href: `${repo}/issues/${number}` });
    } else {
      const path = team ? `orgs/${login}/teams/${team}` : login;
      parts.push({ text, href: `${webBase}/${path}`, style: 'mention' });
    }
    end = match.index + whole.length;
  }
  return [...parts, { text: prose.slice(end) }];
}

const PAGE = new RegExp(
  `^(${REPO})/(?:(?:issues|pull)/(\\d+)|commit/([\\da-f]{7,40}))/?$`,
);

/** The short name that GitHub shows for the bare address of an item or a commit. */
export function shortName(url: string, { webBase, repoName }: LinkBase) {
  if (!url.startsWith(`${webBase}/`)) return undefined;
  const [, repo, number, id] = PAGE.exec(url.slice(webBase.length + 1)) ?? [];
  const otherRepo = repo === repoName ? '' : repo;
  return id ? commitName(id, otherRepo) : number && `${otherRepo}#${number}`;
}
