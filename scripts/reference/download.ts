import appConfig from '../../app.json';

const BYTES_PER_MB = 1_000_000;
const PROGRESS_INTERVAL_BYTES = 5 * BYTES_PER_MB;

/** Scryfall rejects requests that lack either header. */
const REQUEST_HEADERS = {
  'User-Agent': `${appConfig.expo.name}/${appConfig.expo.version}`,
  Accept: 'application/json;q=0.9,*/*;q=0.8',
};

export interface DownloadOptions {
  /** The longest wait for the response or for its next chunk. */
  timeoutMs: number;
  reportProgress(message: string): void;
}

export function formatSize(byteCount: number): string {
  return `${(byteCount / BYTES_PER_MB).toFixed(1)} MB`;
}

function assertSuccess({ ok, status, headers }: Response) {
  if (status === 429) {
    const delay = headers.get('Retry-After') ?? '30';
    throw new Error(`HTTP 429, too many requests; wait ${delay} seconds before the next attempt`);
  }
  if (!ok) throw new Error(`HTTP ${status}`);
}

/** Downloads `url` once. It never retries, so a rate limit is not prolonged. */
export async function downloadBytes(url: string, options: DownloadOptions): Promise<Uint8Array> {
  const { timeoutMs, reportProgress } = options;
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  function restartTimer() {
    clearTimeout(timer);
    const error = new Error(`timeout: no data for ${timeoutMs / 1000} s`);
    timer = setTimeout(() => controller.abort(error), timeoutMs);
  }

  try {
    restartTimer();
    const response = await fetch(url, { headers: REQUEST_HEADERS, signal: controller.signal });
    assertSuccess(response);
    const expectedSize = Number(response.headers.get('Content-Length'));
    const chunks: Uint8Array[] = [];
    let size = 0;
    let reportedSize = 0;
    for await (const chunk of response.body ?? []) {
      restartTimer();
      chunks.push(chunk);
      size += chunk.length;
      if (size - reportedSize < PROGRESS_INTERVAL_BYTES) continue;
      reportedSize = size;
      reportProgress(
        `  ${formatSize(size)}${expectedSize ? ` of ${formatSize(expectedSize)}` : ''}`,
      );
    }
    return Buffer.concat(chunks);
  } finally {
    clearTimeout(timer);
    // Releases the connection of a response whose body was not read.
    controller.abort();
  }
}
