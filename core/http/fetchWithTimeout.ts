import { SECOND_MS } from "../time/clock";

export const REQUEST_TIMEOUT_MS = 8 * SECOND_MS;

export class RequestTimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`the response did not complete within timeoutMs ${timeoutMs}`);
    this.name = "RequestTimeoutError";
  }
}

export interface TimedRequestInit extends RequestInit {
  timeoutMs?: number;
}

/** Fetches `url` and returns the result of `readResponse`. The timeout covers both. */
export async function fetchWithTimeout<Result>(
  url: string,
  { timeoutMs = REQUEST_TIMEOUT_MS, signal, ...init }: TimedRequestInit,
  readResponse: (response: Response) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  if (signal?.aborted) abortRequest();
  signal?.addEventListener("abort", abortRequest);

  // The timeout rejects by itself, because a native body read may not settle on an abort.
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => {
      reject(new RequestTimeoutError(timeoutMs));
      abortRequest();
    }, timeoutMs);
  });

  try {
    const result = fetch(url, { ...init, signal: controller.signal }).then(readResponse);
    return await Promise.race([timeout, result]);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener("abort", abortRequest);
  }
}
