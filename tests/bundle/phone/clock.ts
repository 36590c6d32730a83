// The phone's time stands still until `pass` moves it, so nothing is ever waited for.
import { reportError } from './errors';

export const FRAME_MS = 16;

const { Date: RealDate, setImmediate: inNewTask } = globalThis;
const bootedAt = RealDate.now();
let uptime = 0;
let timerCount = 0;
/** Soonest first. */
let timers = [];

export const now = () => uptime;

function enqueue(timer) {
  timers.splice(timers.findLastIndex(({ at }) => at <= timer.at) + 1, 0, timer);
  return timer.id;
}

export const after = (delay, task, period = 0) =>
  enqueue({ id: ++timerCount, at: uptime + Math.max(delay || 0, 0), task, period });

export function cancel(id) {
  timers = timers.filter((timer) => timer.id !== id);
}

/** Moves time on. Promises settle before each timer, as they do between a phone's tasks. */
export async function pass(milliseconds) {
  const until = uptime + milliseconds;
  await new Promise((resolve) => inNewTask(resolve));
  while (timers[0]?.at <= until) {
    const timer = timers.shift();
    uptime = timer.at;
    if (timer.period) enqueue({ ...timer, at: uptime + timer.period });
    try {
      timer.task();
    } catch (error) {
      reportError(error);
    }
    await new Promise((resolve) => inNewTask(resolve));
  }
  uptime = until;
}

class PhoneDate extends RealDate {
  static now = () => bootedAt + Math.floor(uptime);

  constructor(...parts) {
    super(...(parts.length > 0 ? parts : [PhoneDate.now()]));
  }
}

export function installClock() {
  Object.assign(globalThis, {
    Date: PhoneDate,
    nativePerformanceNow: now,
    setTimeout: (task, delay, ...values) => after(delay, () => task(...values)),
    setInterval: (task, period) => after(period, task, period || 1),
    requestAnimationFrame: (task) => after(FRAME_MS, () => task(uptime)),
    clearTimeout: cancel,
    clearInterval: cancel,
    cancelAnimationFrame: cancel,
  });
}
