// On a phone, React schedules its work through the native side.
import { minBy } from 'es-toolkit';
import { now } from './clock';

const NORMAL = 3;
/** A phone interrupts React when an event comes. Here it is as if one always might. */
const YIELD_AFTER_MS = 5;

type Work = (expired: boolean) => Work | undefined;

interface Job {
  priority: number;
  work: Work;
}

const jobs = new Set<Job>();
let currentPriority = NORMAL;
let startedAt = 0;

export const hasJobs = () => jobs.size > 0;

export function runJob() {
  const job = minBy([...jobs], ({ priority }) => priority);
  if (!job) return;
  currentPriority = job.priority;
  startedAt = now();
  let rest: Work | undefined;
  try {
    rest = job.work(job.priority === scheduler.unstable_ImmediatePriority);
  } finally {
    if (typeof rest === 'function') job.work = rest;
    else jobs.delete(job);
    currentPriority = NORMAL;
  }
}

export const scheduler = {
  unstable_ImmediatePriority: 1,
  unstable_UserBlockingPriority: 2,
  unstable_NormalPriority: NORMAL,
  unstable_LowPriority: 4,
  unstable_IdlePriority: 5,
  unstable_scheduleCallback(priority: number, work: Work) {
    const job = { priority, work };
    jobs.add(job);
    return job;
  },
  unstable_cancelCallback: (job: Job) => jobs.delete(job),
  unstable_getCurrentPriorityLevel: () => currentPriority,
  unstable_shouldYield: () => now() - startedAt >= YIELD_AFTER_MS,
  unstable_requestPaint() {},
  unstable_now: now,
};
