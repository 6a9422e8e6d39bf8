import { mapValues, minBy, pull } from 'es-toolkit';
import { startEngine } from './engineProcess';
import type {
  Idle,
  Instruction,
  NativeCall,
  Probe,
  Request,
  Task,
} from './messages';
import { nativeModules } from './modules';
import type { NativeModule } from './modules/nativeModule';
import type { Phone } from './phone';
import { ViewTree } from './screen/viewTree';

/** A phone's disk and services take time, in which React draws. Answers that came at once would starve it. */
const NATIVE_REPLY_MS = 5;

/** The app's JavaScript thread, as the native side sees it. It runs only when stepped. */
export class Thread {
  readonly views: ViewTree;
  /** While set, each task's processor time is added to it. */
  taskTimes?: number[];
  timersFire = true;
  private readonly engine;
  private readonly modules: Record<string, NativeModule>;
  private readonly queue: { task: Task; due: number }[] = [];
  private readonly errors: string[] = [];
  private idle?: Idle;
  private taskMs = 0;

  constructor(readonly phone: Phone) {
    this.engine = startEngine(phone.engine, phone.bundle);
    this.modules = nativeModules(phone, this);
    this.views = new ViewTree(phone.window, events =>
      this.post({ type: 'events', events, discrete: false }),
    );
  }

  post(task: Task, delay = 0) {
    this.queue.push({ task, due: this.phone.time + delay });
  }

  call(module: string, method: string, args: unknown[], delay = 0) {
    this.post({ type: 'call', module, method, args }, delay);
  }

  emit(event: string, payload: unknown, delay = 0) {
    this.call('RCTDeviceEventEmitter', 'emit', [event, payload], delay);
  }

  callBack(id: number, ...args: unknown[]) {
    this.post({ type: 'callback', id, args });
  }

  /** Runs the next task, unless none is due by `limit`. Throws what the app threw or logged as an error. */
  async step(limit: number): Promise<boolean> {
    const { scheduled, nextTimer } = (this.idle ??= await this.serve());
    const waiting = [...this.queue];
    if (nextTimer !== null && this.timersFire) {
      waiting.push({ task: { type: 'timer' }, due: nextTimer });
    }
    if (scheduled) {
      waiting.push({ task: { type: 'scheduled' }, due: this.phone.time });
    }
    const next = minBy(waiting, ({ due }) => due);
    if (!next || next.due > limit) return false;
    pull(this.queue, [next]);

    this.taskMs = 0;
    const time = (this.phone.time = Math.max(this.phone.time, next.due));
    const timed = this.taskTimes !== undefined;
    const after = await this.instruct({ task: next.task, time, timed });
    this.phone.time = after.time;
    this.taskTimes?.push(this.taskMs);
    if (this.errors.length > 0) {
      throw new Error(`The app failed: ${this.errors.splice(0).join('\n')}`);
    }
    return true;
  }

  async probe<Result>(probe: Probe) {
    this.idle ??= await this.serve();
    return (await this.instruct({ probe })).result as Result;
  }

  kill() {
    this.engine.kill();
  }

  private async instruct(instruction: Instruction) {
    this.engine.answer(instruction);
    return (this.idle = await this.serve());
  }

  private async serve(): Promise<Idle> {
    for (;;) {
      const request = await this.engine.nextRequest();
      if (request.type === 'idle') return request;
      this.engine.answer(await this.answerTo(request));
    }
  }

  private answerTo(request: Exclude<Request, Idle>) {
    switch (request.type) {
      case 'setup':
        return {
          modules: mapValues(this.modules, module => ({
            ...module,
            methods: Object.keys(module.methods ?? {}),
          })),
        };
      case 'startTiming':
        this.taskMs -= this.engine.processorMs();
        return;
      case 'stopTiming':
        this.taskMs += this.engine.processorMs();
        return;
      case 'commit':
        return this.views.commit(request.children);
      case 'native':
        return this.callNative(request);
      case 'error':
        this.errors.push(request.message);
    }
  }

  private async callNative({ module, method, args, settle }: NativeCall) {
    const value = this.modules[module]?.methods?.[method]?.(
      ...(args as never[]),
    );
    if (!(value instanceof Promise)) return { value };
    const reply = (...answer: unknown[]) =>
      this.post(
        { type: 'callback', id: settle, args: answer },
        NATIVE_REPLY_MS,
      );
    await value.then(
      result => reply(null, result),
      error => reply({ ...error, message: error.message }),
    );
    return { promised: true };
  }
}
