import { minBy } from 'es-toolkit';
import { now } from './clock';

const FRAME_MS = 16;
const IDLE_PERIOD_MS = 50;

type Callback = (...args: unknown[]) => void;

interface Timer {
  id: number;
  due: number;
  every?: number;
  run(): void;
}

const pending = new Map<number, Timer>();
let lastId = 0;

function add(run: () => void, delay: number, every?: number) {
  const id = ++lastId;
  pending.set(id, { id, run, every, due: now() + (delay || 0) });
  return id;
}

const cancel = (id: number) => {
  pending.delete(id);
};

export const nextTimer = () => minBy([...pending.values()], ({ due }) => due);

export function takeTimer() {
  const timer = nextTimer();
  if (timer?.every !== undefined) timer.due = now() + timer.every;
  else if (timer) cancel(timer.id);
  return timer?.run;
}

export const timers = {
  setTimeout: (run: Callback, delay = 0, ...args: unknown[]) =>
    add(() => run(...args), delay),
  setInterval: (run: Callback, delay = 0, ...args: unknown[]) =>
    add(() => run(...args), delay, delay),
  requestAnimationFrame: (run: Callback) => add(() => run(now()), FRAME_MS),
  clearTimeout: cancel,
  clearInterval: cancel,
  cancelAnimationFrame: cancel,
};

export const idleCallbacks = {
  requestIdleCallback: (run: Callback) =>
    add(() => {
      const end = now() + IDLE_PERIOD_MS;
      run({ didTimeout: false, timeRemaining: () => Math.max(0, end - now()) });
    }, 0),
  cancelIdleCallback: cancel,
};
