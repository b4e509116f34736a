import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createRetryingTask } from './retrying-task';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function startFailingTask() {
  const performWork = vi.fn().mockRejectedValue(new Error('unreachable'));
  const task = createRetryingTask({ performWork, isAllowed: () => true, onError: () => undefined });
  await task.runNow();
  return task;
}

it('doubles the delay up to five minutes, and keeps retrying', async () => {
  await startFailingTask();
  const delaysInSeconds = [];
  while (delaysInSeconds.length < 11) {
    const startTime = Date.now();
    await vi.advanceTimersToNextTimerAsync();
    delaysInSeconds.push((Date.now() - startTime) / 1000);
  }
  expect(delaysInSeconds).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300, 300]);
});

it('schedules nothing once stopped', async () => {
  const task = await startFailingTask();
  await task.stop();
  task.scheduleRun(0);
  expect(vi.getTimerCount()).toBe(0);
});
