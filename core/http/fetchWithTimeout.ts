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
  const timer = setTimeout(abortRequest, timeoutMs);
  if (signal?.aborted) abortRequest();
  signal?.addEventListener("abort", abortRequest);
  try {
    return await readResponse(await fetch(url, { ...init, signal: controller.signal }));
  } catch (error) {
    const hasTimedOut = controller.signal.aborted && !signal?.aborted;
    throw hasTimedOut ? new RequestTimeoutError(timeoutMs) : error;
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener("abort", abortRequest);
  }
}
