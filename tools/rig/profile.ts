import { FlattenMap, originalPositionFor } from '@jridgewell/trace-mapping';
import { memoize, sum } from 'es-toolkit';
import { readFileSync } from 'node:fs';
import type { Profiler } from 'node:inspector';

const ROWS = 30;

type Tally = Map<string, number>;

const sourceMapOf = memoize(
  (bundle: string) => new FlattenMap(readFileSync(`${bundle}.map`, 'utf8')),
);

function placeOf({ callFrame }: Profiler.ProfileNode) {
  const map = sourceMapOf(callFrame.url);
  const line = Math.max(callFrame.lineNumber, 0) + 1;
  const exact = originalPositionFor(map, {
    line,
    column: Math.max(callFrame.columnNumber, 0),
  });
  // A module's wrapper has no place of its own, so the first that follows stands for it.
  let { source } = exact;
  for (let below = 0; !source && below < 200; below++) {
    source = originalPositionFor(map, {
      line: line + below,
      column: 0,
      bias: -1,
    }).source;
  }
  const file = (source ?? '').replace(/.*node_modules\/|.*\/(?=src\/)/, '');
  const isOurs = file.startsWith('src/');
  const depth = isOurs ? 3 : file.startsWith('@') ? 2 : 1;
  return {
    isOurs,
    owner: file.split('/', depth).join('/'),
    name: `${callFrame.functionName || '(anonymous)'}  ${file}:${exact.line ?? 1}`,
    loadsModule: callFrame.functionName === 'loadModuleImplementation',
  };
}

/** The bundle's part of each sampled stack, outermost first. The rig's own work is left out. */
function* stacks({ nodes }: Profiler.Profile, bundle: string) {
  const byId = new Map(nodes.map(node => [node.id, node]));
  const pending = [
    { node: nodes[0]!, outer: [] as ReturnType<typeof placeOf>[] },
  ];
  for (const { node, outer } of pending) {
    if (node.callFrame.functionName === 'untimed') continue;
    const inBundle = node.callFrame.url.endsWith(bundle);
    const stack = inBundle
      ? [
          ...outer,
          placeOf({ ...node, callFrame: { ...node.callFrame, url: bundle } }),
        ]
      : outer;
    if (node.hitCount && stack.length > 0) yield { stack, hits: node.hitCount };
    for (const id of node.children ?? []) {
      pending.push({ node: byId.get(id)!, outer: stack });
    }
  }
}

/** Says where the time of some profiles went, in shares. */
export function describeProfiles(profiles: Profiler.Profile[], bundle: string) {
  const samples = profiles.flatMap(profile => [...stacks(profile, bundle)]);
  const total = sum(samples.map(({ hits }) => hits));

  function table(
    title: string,
    keysOf: (stack: ReturnType<typeof placeOf>[]) => string[],
  ) {
    const tally: Tally = new Map();
    for (const { stack, hits } of samples) {
      for (const key of new Set(keysOf(stack))) {
        tally.set(key, (tally.get(key) ?? 0) + (100 * hits) / total);
      }
    }
    const rows = [...tally]
      .sort((a, b) => b[1] - a[1])
      .filter(([, share], index) => index < ROWS && share >= 0.5)
      .map(([key, share]) => `${share.toFixed(1).padStart(6)}%  ${key}`);
    return rows.length > 0 ? [title, ...rows] : [];
  }

  return [
    ...table('By package or folder, own time', stack =>
      stack.slice(-1).map(({ owner }) => owner),
    ),
    ...table('By function, own time', stack =>
      stack.slice(-1).map(({ name }) => name),
    ),
    ...table("The app's functions, with what they call", stack =>
      stack.filter(({ isOurs }) => isOurs).map(({ name }) => name),
    ),
    ...table('Loading modules', stack => {
      const loader = stack.findLastIndex(({ loadsModule }) => loadsModule);
      return loader < 0 ? [] : ['all', stack[loader + 1]?.owner ?? 'all'];
    }),
  ].join('\n');
}
