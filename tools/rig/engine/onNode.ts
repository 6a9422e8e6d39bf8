// The script that Node runs in place of Hermes.
import { readFileSync, writeFileSync } from 'node:fs';
import { Session } from 'node:inspector';
import process from 'node:process';
import { setImmediate } from 'node:timers';
import { runInNewContext, Script } from 'node:vm';
import { startEventLoop } from './eventLoop';
import { reportError } from './requests';

const SAMPLE_EVERY_MICROSECONDS = 250;

const [answers = '', bundle = ''] = process.argv.slice(-2);
const script = new Script(readFileSync(bundle, 'utf8'), { filename: bundle });
const profiler = new Session();

// The bundle gets the language's globals and the few that Hermes adds, and none of Node's.
const kept: string[] = [
  ...runInNewContext('Reflect.ownKeys(globalThis)'),
  'atob',
  'btoa',
  'TextDecoder',
  'TextEncoder',
];
for (const name of Object.getOwnPropertyNames(globalThis)) {
  if (!kept.includes(name)) Reflect.deleteProperty(globalThis, name);
}
// Otherwise React Native would replace Promise, which it does not do on a phone.
Object.assign(globalThis, { HermesInternal: { hasPromise: () => true } });

process.on('unhandledRejection', reportError);

// Node loads its locale data on first use. A phone's system has it ready.
Intl.DateTimeFormat();

function usedBytes() {
  gc?.();
  const { heapUsed, external } = process.memoryUsage();
  return heapUsed + external;
}

/** Hermes keeps code outside its heap. */
const codeBytes = usedBytes();

startEventLoop({
  exchange(line) {
    writeFileSync(1, `${line}\n`);
    return readFileSync(answers, 'utf8');
  },
  defer: setImmediate,
  loadBundle: () => script.runInThisContext(),
  heapBytes: () => usedBytes() - codeBytes,
  startProfile() {
    profiler.connect();
    profiler.post('Profiler.enable');
    profiler.post('Profiler.setSamplingInterval', {
      interval: SAMPLE_EVERY_MICROSECONDS,
    });
    profiler.post('Profiler.start');
  },
  stopProfile() {
    let taken: unknown;
    profiler.post('Profiler.stop', (_error, { profile }) => (taken = profile));
    profiler.disconnect();
    return taken;
  },
});
