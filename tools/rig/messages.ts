// The engine's process sends a request and waits for its answer, so only one side runs at a time.

export type Props = Record<string, unknown>;

/** A view that changed in a commit, or only the tag of one that did not. */
export type ViewUpdate =
  number | { tag: number; name: string; props?: Props; children: ViewUpdate[] };

/** Relative to the parent. */
export interface Frame {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface ViewEvent {
  tag: number;
  name: string;
  payload: object;
}

export interface ModuleOutline {
  constants?: Props;
  methods: string[];
  /** The event emitters of a TurboModule. None of them ever fires. */
  emitters?: string[];
  /** Any other method does nothing. */
  ignoresTheRest?: boolean;
}

export interface Setup {
  modules: Record<string, ModuleOutline>;
}

/** One turn of the JavaScript thread's event loop. */
export type Task =
  | { type: 'loadBundle' }
  | { type: 'timer' }
  | { type: 'scheduled' }
  | { type: 'call'; module: string; method: string; args: unknown[] }
  | { type: 'callback'; id: number; args: unknown[] }
  | { type: 'events'; events: ViewEvent[]; discrete: boolean };

/** What can be asked of the engine between two tasks. */
export type Probe = 'heapBytes' | 'startProfile' | 'stopProfile' | 'redrawn';

export type Instruction =
  { task: Task; time: number; timed: boolean } | { probe: Probe };

export interface Idle {
  type: 'idle';
  time: number;
  nextTimer: number | null;
  /** React has work waiting. */
  scheduled: boolean;
  /** The last probe's. */
  result?: unknown;
}

export interface NativeCall {
  type: 'native';
  module: string;
  method: string;
  /** A function is sent as the id of its callback. */
  args: unknown[];
  /** The callback that settles the promise, if the method gives one. */
  settle: number;
}

export type Request =
  | Idle
  | NativeCall
  | { type: 'setup' | 'startTiming' | 'stopTiming' }
  | { type: 'commit'; children: ViewUpdate[] }
  | { type: 'error'; message: string };
