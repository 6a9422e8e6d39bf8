// Worklets are packed for the UI thread as on a phone, since that is the JavaScript thread's work.
// Of the UI thread there is only this: an animation given to a shared value ends at once.
import { noop } from 'es-toolkit';
import { untimed } from './requests';
import { withDefault } from './withDefault';

interface Packed {
  original?: unknown;
  items?: Packed[];
  worklet?: { closure?: Packed; initData: { original: { code: string } } };
  isSharedValue?: boolean;
}

type Animation = { callback?(finished: boolean): void };

function unpack(packed?: Packed): unknown {
  if (packed?.items) return packed.items.map(unpack);
  if (!packed?.worklet)
    return packed && 'original' in packed ? packed.original : packed;
  const { closure, initData } = packed.worklet;
  return function run(...args: unknown[]) {
    // eslint-disable-next-line no-eval -- A worklet travels as its source.
    const body = (0, eval)(initData.original.code);
    return body.apply({ __closure: unpack(closure), _recur: run }, args);
  };
}

function scheduleOnUI(_worklets: Packed, { items: jobs = [] }: Packed) {
  for (const { items: args = [] } of jobs) {
    const [target, value] = args;
    const isAssignment = target?.isSharedValue && args.length === 2;
    if (!isAssignment || !value?.worklet) continue;
    const start = unpack(value) as () => Animation;
    untimed(() => start().callback?.(true));
  }
}

const pack = (original?: unknown) => ({ original });
const read = ({ held }: { held: unknown }) => held;
const write = (cell: { held: unknown }, held: unknown) => {
  cell.held = held;
};

export const workletGlobals = {
  __workletsModuleProxy: withDefault(
    {
      createSerializableNull: () => pack(null),
      createSerializableObject: (
        _fields: object,
        _keep: boolean,
        original: object,
      ) => pack(original),
      createSerializableArray: (items: Packed[]) => ({ items }),
      createSerializableWorklet: (
        _hash: number,
        closure: Packed,
        initData: Packed,
      ) => ({ worklet: { closure, initData } }),
      createShareable: () => ({ isSharedValue: true }),
      createSynchronizable: (held: unknown) => ({ held }),
      synchronizableGetDirty: read,
      synchronizableGetBlocking: read,
      synchronizableSetDirty: write,
      synchronizableSetBlocking: write,
      getStaticFeatureFlag: () => false,
      scheduleOnUI,
    },
    pack,
  ),
  __reanimatedModuleProxy: withDefault({ getSettledUpdates: () => [] }, noop),
};
