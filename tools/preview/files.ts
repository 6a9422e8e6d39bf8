import { readdirSync, readFileSync, statSync } from 'node:fs';
import { extname, join, sep } from 'node:path';
import { NO_WEBSITE_PATH, SCRIPT_PATH } from './addresses';

export interface StaticFile {
  type: string;
  content: Buffer | string;
}

export type StaticFiles = Map<string, StaticFile>;

const TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript',
  '.json': 'application/json',
  '.png': 'image/png',
  '.svg': 'image/svg+xml',
  '.ttf': 'font/ttf',
  '.woff2': 'font/woff2',
};

const NO_WEBSITE = `<!DOCTYPE html><html lang="en"><meta name="viewport" content="width=device-width">
<meta name="color-scheme" content="light dark"><title>PR Tracker demo</title>
<body style="font: 17px/1.5 system-ui; max-width: 28em; margin: 20vh auto; padding: 0 24px">
<h1>The demo has no website</h1><p>With a real server, this link opens the item, comment or check on GitHub.</p>`;

const file = (name: string, content: StaticFile['content']): StaticFile => ({
  type: TYPES[extname(name)] ?? 'application/octet-stream',
  content,
});

/** Reads the whole site once, so that no request ever names a path on disk. */
export function loadFiles(webFolder: string, pageScript: string): StaticFiles {
  const files: StaticFiles = new Map();
  const names = readdirSync(webFolder, { recursive: true, encoding: 'utf8' });
  for (const name of names) {
    const path = join(webFolder, name);
    if (statSync(path).isFile()) {
      files.set(
        `/${name.replaceAll(sep, '/')}`,
        file(name, readFileSync(path)),
      );
    }
  }
  const page = readFileSync(join(webFolder, 'index.html'), 'utf8').replace(
    '</head>',
    `<script src="${SCRIPT_PATH}"></script></head>`,
  );
  return files
    .set('/', file('index.html', page))
    .set('/index.html', file('index.html', page))
    .set(SCRIPT_PATH, file(SCRIPT_PATH, readFileSync(pageScript)))
    .set(NO_WEBSITE_PATH, file('no-website.html', NO_WEBSITE));
}
