import { ConnectionError, isExpectedError } from '../../../lib/errors';
import type { Transfer } from '../../../ports/media';

/** A large file may take any time, as long as bytes keep moving. */
export const TRANSFER_IDLE_TIMEOUT_MS = 60_000;

/** Aborts `performTransfer` when `signal` does, or when it reports no progress for too long. */
export async function runTransfer<Result>(
  url: string,
  signal: AbortSignal,
  performTransfer: (transfer: Transfer) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abortTransfer = (): void => controller.abort();
  let idleTimer = setTimeout(abortTransfer, TRANSFER_IDLE_TIMEOUT_MS);
  function restartIdleTimer(): void {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(abortTransfer, TRANSFER_IDLE_TIMEOUT_MS);
  }

  if (signal.aborted) abortTransfer();
  signal.addEventListener('abort', abortTransfer);
  try {
    return await performTransfer({ url, signal: controller.signal, onProgress: restartIdleTimer });
  } catch (cause) {
    throw isExpectedError(cause) ? cause : new ConnectionError('media transfer failed', { cause });
  } finally {
    clearTimeout(idleTimer);
    signal.removeEventListener('abort', abortTransfer);
  }
}
