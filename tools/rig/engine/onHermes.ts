// The script that Hermes's command line runs.
import { startEventLoop } from './eventLoop';
import { reportError } from './requests';

declare const print: (line: string) => void;
declare const gc: () => void;
declare const hermescli: {
  getScriptArgs(): [answers: string, bundle: string];
  loadFile(path: string): Uint8Array;
  loadHBC(bytecode: Uint8Array): void;
};
declare const HermesInternal: {
  getInstrumentedStats(): Record<`js_${'allocated' | 'external'}Bytes`, number>;
  enablePromiseRejectionTracker(options: object): void;
};

const [answers, bundle] = hermescli.getScriptArgs();
const bytecode = hermescli.loadFile(`${bundle}.hbc`);
const decoder = new TextDecoder();

function noProfiler(): never {
  throw new Error('Profiles are taken on Node');
}

// On a phone, Hermes gets Intl from the system.
Object.assign(globalThis, {
  Intl: {
    getCanonicalLocales: (locales: string | string[]) => [locales].flat(),
    DateTimeFormat: () => ({ resolvedOptions: () => ({ locale: 'en-US' }) }),
    NumberFormat: class {
      format = String;
      resolvedOptions = () => ({});
    },
  },
});

HermesInternal.enablePromiseRejectionTracker({
  allRejections: true,
  onUnhandled: (_id: number, error: unknown) => reportError(error),
});

startEventLoop({
  exchange(line) {
    print(line);
    return decoder.decode(hermescli.loadFile(answers));
  },
  defer: setTimeout,
  loadBundle: () => hermescli.loadHBC(bytecode),
  heapBytes() {
    gc();
    const stats = HermesInternal.getInstrumentedStats();
    return stats.js_allocatedBytes + stats.js_externalBytes;
  },
  startProfile: noProfiler,
  stopProfile: noProfiler,
});
