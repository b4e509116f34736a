import pLimit from 'p-limit';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

export interface RetryingTask {
  /** Runs the task after any run in progress. Never rejects. */
  runNow: () => Promise<void>;
  /** Replaces any scheduled run. */
  scheduleRun: (delayMs: number) => void;
  /** Runs the task if it is allowed, and aborts a run in progress if it is not. */
  applyConditions: () => void;
  /** Aborts a run in progress, waits for its end, and prevents further ones. */
  stop: () => Promise<void>;
}

interface TaskDefinition {
  performWork: (signal: AbortSignal) => Promise<void>;
  isAllowed: () => boolean;
  onError: (error: unknown) => void;
}

/** A task that repeats after each failure, with exponential backoff and no limit on attempts. */
export function createRetryingTask({
  performWork,
  isAllowed,
  onError,
}: TaskDefinition): RetryingTask {
  const runSerially = pLimit(1);
  let queuedRun: Promise<void> | null = null;
  let controller: AbortController | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let isStopped = false;

  async function performRun(): Promise<void> {
    queuedRun = null;
    clearTimeout(timer);
    if (isStopped || !isAllowed()) return;
    controller = new AbortController();
    try {
      await performWork(controller.signal);
      retryDelayMs = FIRST_RETRY_DELAY_MS;
    } catch (error) {
      if (controller.signal.aborted) return;
      onError(error);
      scheduleRun(retryDelayMs);
      retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
    }
  }

  function runNow(): Promise<void> {
    queuedRun ??= runSerially(performRun);
    return queuedRun;
  }

  function scheduleRun(delayMs: number): void {
    clearTimeout(timer);
    if (!isStopped) timer = setTimeout(runNow, delayMs);
  }

  return {
    runNow,
    scheduleRun,
    applyConditions() {
      if (isAllowed()) void runNow();
      else controller?.abort();
    },
    async stop() {
      isStopped = true;
      clearTimeout(timer);
      controller?.abort();
      await runSerially(() => undefined);
    },
  };
}
