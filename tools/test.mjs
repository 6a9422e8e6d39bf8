/**
 * Runs the Jest tests, then the browser tests, and adds up the results.
 * With arguments, runs only the browser tests that they select.
 */
import { chromium } from '@playwright/test';
import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findBrowser } from './browser.mjs';

const { resolve } = createRequire(import.meta.url);
const reports = mkdtempSync(join(tmpdir(), 'pr-tracker-tests-'));

function run(script, args, env) {
  const options = { stdio: 'inherit', env: { ...process.env, ...env } };
  return (
    spawnSync(process.execPath, [resolve(script), ...args], options).status ===
    0
  );
}

/** A runner that fails outside any test, or leaves no report, counts as one failure. */
function tally(succeeded, report, count) {
  const [passed, failed] = existsSync(report)
    ? count(JSON.parse(readFileSync(report, 'utf8')))
    : [0, 1];
  return { passed, failed: Math.max(failed, succeeded ? 0 : 1) };
}

function runJest() {
  const report = join(reports, 'jest.json');
  const succeeded = run('jest/bin/jest', ['--json', '--outputFile', report]);
  return tally(succeeded, report, result => [
    result.numPassedTests,
    result.numFailedTests + result.numRuntimeErrorTestSuites,
  ]);
}

function ensureBrowser() {
  return (
    findBrowser() !== undefined ||
    existsSync(chromium.executablePath()) ||
    run('@playwright/test/cli', ['install', 'chromium'])
  );
}

function runBrowserTests(selection) {
  if (!ensureBrowser()) {
    console.error(
      'The browser tests need Chromium or Chrome, and it could not be downloaded. Install one\n' +
        '(Debian: `sudo apt-get install chromium`; macOS: `brew install --cask google-chrome`),\n' +
        'or set CHROME_PATH to its executable.',
    );
    return { passed: 0, failed: 1 };
  }
  const report = join(reports, 'browser.json');
  const succeeded = run(
    '@playwright/test/cli',
    ['test', '--reporter=list,json', ...selection],
    {
      PLAYWRIGHT_JSON_OUTPUT_FILE: report,
    },
  );
  return tally(succeeded, report, ({ stats }) => [
    stats.expected,
    stats.unexpected,
  ]);
}

const selection = process.argv.slice(2);
const results = [
  ...(selection.length > 0 ? [] : [runJest()]),
  runBrowserTests(selection),
];
const total = outcome =>
  results.reduce((sum, result) => sum + result[outcome], 0);
rmSync(reports, { recursive: true });

console.log(`\n${total('passed')} passed, ${total('failed')} failed`);
process.exitCode = total('failed') === 0 ? 0 : 1;
