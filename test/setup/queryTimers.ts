import { timeoutManager } from '@tanstack/react-query';

const timers: NodeJS.Timeout[] = [];

function trackTimer(timer: NodeJS.Timeout): NodeJS.Timeout {
  timers.push(timer);
  return timer.unref();
}

// React Query's five-minute cache timers would otherwise keep Jest's process alive.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delayMs) => trackTimer(setTimeout(callback, delayMs)),
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delayMs) => trackTimer(setInterval(callback, delayMs)),
  clearInterval: timer => clearInterval(timer),
});

// A pending timer retains every module of its test file, and a worker with gigabytes of heap
// does not exit within the 500 ms that Jest allows.
afterAll(() => timers.forEach(timer => clearTimeout(timer)));
