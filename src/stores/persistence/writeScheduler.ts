/** Lets the tap's frame render before the state is serialized. */
export const WRITE_DELAY_MS = 50;

export interface WriteScheduler {
  /** Requests a write after `WRITE_DELAY_MS`. Requests before it starts share that write. */
  scheduleWrite(): void;
  /** Starts a requested or failed write at once. Resolves when no write is in flight. */
  flushWrites(): Promise<void>;
}

/** Runs at most one `write` at a time. A failed write is retried by the next request or flush. */
export function createWriteScheduler(
  write: () => Promise<void>,
  onResult: (isSaved: boolean) => void,
): WriteScheduler {
  let timer: ReturnType<typeof setTimeout> | null = null;
  let isWriteQueued = false;
  let latestWrite = Promise.resolve();

  async function runWrite() {
    isWriteQueued = false;
    try {
      await write();
      onResult(true);
    } catch (error) {
      console.warn('Writing to storage failed.', error);
      onResult(false);
    }
  }

  function flushWrites() {
    if (timer !== null) clearTimeout(timer);
    timer = null;
    if (!isWriteQueued) {
      isWriteQueued = true;
      latestWrite = latestWrite.then(runWrite);
    }
    return latestWrite;
  }

  return {
    scheduleWrite() {
      timer ??= setTimeout(flushWrites, WRITE_DELAY_MS);
    },
    flushWrites,
  };
}
