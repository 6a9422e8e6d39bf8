import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import { difference, intersection, union } from 'es-toolkit';
import { listenOnLoopback } from '../fake-github/http/server';
import { run } from './run.mts';

const NEVER_SHIPPED = ['@playwright/test', 'eslint', 'jest', 'vite'];

/** The app's libraries, and whatever the bundler found in the browser build. */
function shipped() {
  const app = JSON.parse(readFileSync('src/package.json', 'utf8'));
  const licences = readFileSync('dist/web/licences.md', 'utf8');
  const bundled = licences.match(/(?<=^## )\S+(?= - \d)/gm);
  assert.ok(bundled, 'The browser build names no library');
  return union(Object.keys(app.dependencies), bundled);
}

async function inBillOfMaterials() {
  const { components } = JSON.parse(await run('npm', 'run', '-s', 'sbom'));
  return (components as { name: string }[]).map(({ name }) => name);
}

/** What `npm audit` asks about. A stand-in registry records that, and knows no advisory. */
async function inAudit() {
  const names: string[] = [];
  const registry = await listenOnLoopback(async (request, response) => {
    if (request.url?.endsWith('/advisories/bulk')) {
      const asked = await json(request.pipe(createGunzip()));
      names.push(...Object.keys(asked as object));
    }
    response.end('{}');
  }, 0);
  try {
    await run('npm', 'audit', '--omit', 'dev', '--registry', registry.url);
  } finally {
    await registry.close();
  }
  return names;
}

/** Needs the browser build. Gives the number of shipped libraries. */
export async function checkReports() {
  const libraries = shipped();
  for (const report of [inBillOfMaterials, inAudit]) {
    const names = await report();
    assert.deepEqual(difference(libraries, names), []);
    assert.deepEqual(intersection(NEVER_SHIPPED, names), []);
  }
  return libraries.length;
}
