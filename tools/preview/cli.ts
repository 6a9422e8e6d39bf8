import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { loadFiles } from './files';
import { startPreview } from './server';

// The browser keeps the app's data by address, so the usual port comes first.
const USUAL_PORT = 4817;

const HELP = `Usage: pr-tracker [--port NUMBER]

Serves PR Tracker's browser build on this computer and prints its address.
The port is ${USUAL_PORT}, or any free one if that is taken.`;

function readPort(text: string): number {
  if (!/^\d+$/.test(text.trim()) || Number(text) > 65_535) {
    throw new Error(`The port must be a number up to 65535, not "${text}".`);
  }
  return Number(text);
}

function explain(error: NodeJS.ErrnoException): string {
  if (error.code === 'EADDRINUSE') {
    return 'That port is in use. Name another, or leave out --port.';
  }
  return error.code?.startsWith('ERR_PARSE_ARGS')
    ? `${error.message}\nSee pr-tracker --help.`
    : error.message;
}

async function main(): Promise<string> {
  const { values } = parseArgs({
    options: {
      port: { type: 'string', short: 'p' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) {
    return HELP;
  }
  // This runs as dist/preview/cli.js.
  const files = loadFiles(
    join(__dirname, '../web'),
    join(__dirname, 'page.js'),
  );
  const { url } = await (values.port === undefined
    ? startPreview(files, USUAL_PORT).catch(() => startPreview(files, 0))
    : startPreview(files, readPort(values.port)));
  return `PR Tracker is at ${url}/

Choose "Try the demo" there, or paste a token to connect to your own server.
Press Ctrl+C to stop.`;
}

main().then(console.log, (error: Error) => {
  console.error(`pr-tracker: ${explain(error)}`);
  process.exitCode = 1;
});
