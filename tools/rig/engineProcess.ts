import { memoize } from 'es-toolkit';
import { buildSync } from 'esbuild';
import { execFileSync, spawn } from 'node:child_process';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import type { Request } from './messages';

const { HERMES = '' } = process.env;

const COMMANDS = {
  // The flag gives scripts `hermescli`, to read files and load bytecode.
  Hermes: [
    HERMES,
    '-w',
    '-Xes6-block-scoping',
    '-Xmicrotask-queue',
    '-Xhermes-internal-test-methods',
  ],
  // Hermes is given bytecode, so here too all is compiled before any timing starts.
  'node --jitless': [
    process.execPath,
    '--expose-gc',
    '--jitless',
    '--no-lazy',
    '--no-flush-bytecode',
  ],
  /** For work that is not timed. */
  node: [process.execPath, '--expose-gc'],
};

export type EngineName = keyof typeof COMMANDS;

export const DEFAULT_ENGINE: EngineName = HERMES ? 'Hermes' : 'node --jitless';

const compile = memoize(
  (entry: string) =>
    buildSync({
      entryPoints: [join(__dirname, 'engine', entry)],
      bundle: true,
      write: false,
      platform: 'node',
      format: 'iife',
      target: 'es2020',
    }).outputFiles[0]!.text,
);

const running = new Set<() => void>();

/** An engine that is left running keeps this process from ending. */
export const stopEngines = () => running.forEach(kill => kill());
process.on('exit', stopEngines);

/** Starts an engine for a bundle. Requests come on its standard output, and answers go through a named pipe. */
export function startEngine(engine: EngineName, bundle: string) {
  const folder = fs.mkdtempSync(join(tmpdir(), 'rig-'));
  const script = join(folder, 'rig.js');
  const answers = join(folder, 'answers');
  fs.writeFileSync(
    script,
    compile(engine === 'Hermes' ? 'onHermes.ts' : 'onNode.ts'),
  );
  execFileSync('mkfifo', [answers]);

  const [command = '', ...flags] = COMMANDS[engine];
  const child = spawn(command, [...flags, script, '--', answers, bundle], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { TZ: 'UTC', LANG: 'en_US.UTF-8' },
  });
  const lines = createInterface(child.stdout)[Symbol.asyncIterator]();
  let pipe = 0;

  function kill() {
    running.delete(kill);
    child.kill('SIGKILL');
    fs.rmSync(folder, { recursive: true, force: true });
  }
  running.add(kill);

  return {
    kill,

    async nextRequest(): Promise<Request> {
      const { done, value } = await lines.next();
      if (done) throw new Error(`${engine} stopped`);
      const request = JSON.parse(value);
      pipe = fs.openSync(answers, 'w');
      return request;
    },

    answer(value: unknown) {
      fs.writeFileSync(pipe, JSON.stringify(value ?? null));
      fs.closeSync(pipe);
    },

    /** What the JavaScript thread has used so far. Only Linux tells. */
    processorMs() {
      const stats = fs.readFileSync(`/proc/${child.pid}/schedstat`, 'utf8');
      return Number.parseInt(stats, 10) / 1e6;
    },
  };
}
