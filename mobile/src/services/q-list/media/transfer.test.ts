import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { runTransfer, TRANSFER_IDLE_TIMEOUT_MS } from './transfer';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function startTransfer() {
  const performTransfer = vi.fn().mockReturnValue(new Promise(() => undefined));
  void runTransfer('/file', new AbortController().signal, performTransfer);
  return performTransfer.mock.lastCall[0];
}

it('aborts a transfer that reports no progress', () => {
  const { signal } = startTransfer();
  vi.advanceTimersByTime(TRANSFER_IDLE_TIMEOUT_MS);
  expect(signal.aborted).toBe(true);
});

it('lets a slow transfer continue while it reports progress', () => {
  const { signal, onProgress } = startTransfer();
  setInterval(onProgress, TRANSFER_IDLE_TIMEOUT_MS / 2);
  vi.advanceTimersByTime(10 * TRANSFER_IDLE_TIMEOUT_MS);
  expect(signal.aborted).toBe(false);
});
