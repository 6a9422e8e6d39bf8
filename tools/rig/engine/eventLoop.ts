import type { Instruction, Setup, Task } from '../messages';
import { now, PhoneDate, setTime } from './clock';
import type { Engine } from './engine';
import { dispatchEvents, redrawn, uiManager } from './fabric';
import { nativeModules, runCallback } from './nativeModules';
import { connect, reportError, send, setTiming } from './requests';
import { hasJobs, runJob, scheduler } from './scheduler';
import { nextTimer, takeTimer, timers } from './timers';
import { workletGlobals } from './worklets';

const ERROR_LEVEL = 3;

/** The bundle's modules that the native side may call. */
const callable = new Map<string, () => Record<string, Function>>();

function installGlobals() {
  Object.assign(globalThis, timers, workletGlobals, {
    Date: PhoneDate,
    RN$Bridgeless: true,
    RN$registerCallableModule: callable.set.bind(callable),
    nativeModuleProxy: nativeModules(send<Setup>({ type: 'setup' })),
    nativeFabricUIManager: uiManager,
    nativeRuntimeScheduler: scheduler,
    __nativeComponentRegistry__hasComponent: () => true,
    nativeLoggingHook(message: string, level: number) {
      if (level >= ERROR_LEVEL) reportError(message);
    },
  });
}

/** A profile counts what runs under this function's name, and in microtasks. */
function runTask(task: Task, engine: Engine) {
  switch (task.type) {
    case 'loadBundle':
      return engine.loadBundle();
    case 'timer':
      return takeTimer()?.();
    case 'scheduled':
      return runJob();
    case 'callback':
      return runCallback(task.id, task.args);
    case 'events':
      return dispatchEvents(task.events, task.discrete);
    case 'call':
      return callable.get(task.module)!()[task.method]!(...task.args);
  }
}

/** Does as the rig says, one task at a time, until the process is ended. */
export function startEventLoop(engine: Engine) {
  const probes = { ...engine, redrawn };
  let result: unknown;

  function turn() {
    const time = now();
    setTiming(false);
    const instruction = send<Instruction>({
      type: 'idle',
      time,
      nextTimer: nextTimer()?.due ?? null,
      scheduled: hasJobs(),
      result,
    });
    engine.defer(turn);
    result = undefined;
    if ('probe' in instruction) {
      result = probes[instruction.probe]();
      setTime(time);
      return;
    }
    setTiming(instruction.timed);
    setTime(instruction.time);
    try {
      runTask(instruction.task, engine);
    } catch (error) {
      reportError(error);
    }
  }

  connect(engine);
  installGlobals();
  turn();
}
