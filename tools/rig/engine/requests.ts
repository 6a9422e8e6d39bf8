import type { Request } from '../messages';
import { now, setTime } from './clock';
import type { Engine } from './engine';

let exchange: Engine['exchange'];
let timing = false;

export function connect(engine: Engine) {
  exchange = engine.exchange;
}

export function setTiming(on: boolean) {
  if (on === timing) return;
  timing = on;
  exchange(on ? '{"type":"startTiming"}' : '{"type":"stopTiming"}');
}

/** The rig's own work counts neither as the app's time nor on the phone's clock. */
export function untimed<Result>(work: () => Result): Result {
  const wasTiming = timing;
  const time = now();
  setTiming(false);
  const result = work();
  setTiming(wasTiming);
  setTime(time);
  return result;
}

export const send = <Answer>(request: Request): Answer =>
  untimed(() => JSON.parse(exchange(JSON.stringify(request))));

export function reportError(error: unknown) {
  const message = (error instanceof Error && error.stack) || String(error);
  send({ type: 'error', message });
}
