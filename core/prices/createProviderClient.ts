import PQueue from "p-queue";
import { fetchWithTimeout } from "../http/fetchWithTimeout";
import { type BackoffRange, getBackoffMs } from "../http/getBackoffMs";
import type { Clock } from "../time/clock";
import { createDeadline, EXPIRED_DEADLINE, isDue } from "./deadline";
import type { RequestPriority } from "./priceSource";

// Coinbase requires a User-Agent. Yahoo answers 429 to library defaults and to browser strings.
const USER_AGENT = "Mozilla/5.0 (compatible; Skerry/1.0)";

// A phone would otherwise store the providers' cookies, which identify it across requests.
const REQUEST_INIT: RequestInit = { headers: { "User-Agent": USER_AGENT }, credentials: "omit" };

/** "poll" refreshes prices and "series" loads a day series. Like "background", both pause on 429. */
export type ProviderPriority = RequestPriority | "poll" | "series";

const QUEUE_PRIORITIES: Record<ProviderPriority, number> = {
  poll: 3,
  interactive: 2,
  series: 1,
  background: 0,
};

export class ProviderError extends Error {
  readonly status: number;
  /** The API does not know the symbol. A wrong path also gives a 404, but with an HTML body. */
  readonly isNotFound: boolean;

  constructor(status: number, body = "") {
    super(`the price provider answered with HTTP status ${status}`);
    this.name = "ProviderError";
    this.status = status;
    this.isNotFound = status === 404 && body.trimStart().startsWith("{");
  }
}

export interface ProviderClientOptions {
  baseUrl: string;
  clock: Clock;
  /** At most `requestCount` requests start in each `intervalMs`. */
  rateLimit: { requestCount: number; intervalMs: number };
  /** How long unattended requests pause after a 429. */
  backoff: BackoffRange;
}

export interface ProviderRequest {
  priority: ProviderPriority;
  query?: Record<string, string>;
  signal?: AbortSignal;
}

export interface ProviderClient {
  /** Rejects with a `ProviderError` when the status is not 2xx. */
  getJson(path: string, request: ProviderRequest): Promise<unknown>;
}

export function createProviderClient(options: ProviderClientOptions): ProviderClient {
  const { baseUrl, clock, rateLimit, backoff } = options;
  const queue = new PQueue({ intervalCap: rateLimit.requestCount, interval: rateLimit.intervalMs });
  let pause = EXPIRED_DEADLINE;
  let refusalCount = 0;

  function isPaused(): boolean {
    return !isDue(pause, clock.getNowMs());
  }

  function assertNotPaused(priority: ProviderPriority): void {
    if (priority !== "interactive" && isPaused()) throw new ProviderError(429);
  }

  async function readJson(response: Response): Promise<unknown> {
    if (response.ok) {
      refusalCount = 0;
      pause = EXPIRED_DEADLINE;
      return response.json();
    }
    if (response.status === 429 && !isPaused()) {
      refusalCount += 1;
      pause = createDeadline(clock.getNowMs(), getBackoffMs(refusalCount, backoff));
    }
    throw new ProviderError(response.status, await response.text());
  }

  return {
    async getJson(path, { priority, query, signal }) {
      assertNotPaused(priority);
      const url = query ? `${baseUrl}${path}?${new URLSearchParams(query)}` : baseUrl + path;
      return queue.add(
        () => {
          // A pause can begin while the request is queued.
          assertNotPaused(priority);
          return fetchWithTimeout(url, { ...REQUEST_INIT, signal }, readJson);
        },
        { priority: QUEUE_PRIORITIES[priority] },
      );
    },
  };
}
