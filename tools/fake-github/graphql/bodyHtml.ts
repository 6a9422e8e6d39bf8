import MarkdownIt from 'markdown-it';
import { sha1 } from '../world/ids';
import type { Repo } from '../world/repo';

const markdown = new MarkdownIt({ html: true, linkify: true });

const UPLOAD = /https:\/\/[^/\s"]+\/user-attachments\/assets\/([\da-f-]+)/g;
const SIGNATURE_SECONDS = 300;

/** Not sanitised. A private repository's uploads get addresses that expire. */
export function bodyHtml(body: string, repo: Repo): string {
  const html = markdown.render(body).trim();
  const expiry = repo.world.time() / 1000 + SIGNATURE_SECONDS;
  const sign = (_: string, uuid: string) =>
    `https://private-user-images.githubusercontent.com/${repo.ownerId}/${repo.serial}-${uuid}.png?jwt=${expiry}.${sha1(uuid + expiry)}`;
  return repo.private ? html.replace(UPLOAD, sign) : html;
}
