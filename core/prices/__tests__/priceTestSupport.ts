import { createServer } from "node:http";

export const NOW_MS = Date.parse("2027-01-12T16:00:00Z");

export function createManualClock(startMs = NOW_MS) {
  let nowMs = startMs;
  return {
    getNowMs: () => nowMs,
    advance(durationMs) {
      nowMs += durationMs;
    },
  };
}

export function buildCandle(time, open, close = open) {
  return { time, open, close, high: Math.max(open, close), low: Math.min(open, close) };
}

export function buildSourceQuote(overrides = {}) {
  return {
    tickerId: "mkt:AAPL",
    name: "Apple Inc.",
    kind: "stock",
    price: 100,
    currency: "USD",
    precision: 2,
    isMarketClosed: false,
    delayMin: 0,
    updatedAt: NOW_MS,
    ...overrides,
  };
}

export async function waitUntil(isSatisfied) {
  const timeoutAt = Date.now() + 20_000;
  while (!isSatisfied()) {
    if (Date.now() > timeoutAt) throw new Error(`timed out waiting for ${isSatisfied}`);
    await new Promise((resolve) => setTimeout(resolve, 10));
  }
}

/** Starts a loopback server. `getResponse(url)` returns `{ status?, body }`; objects become JSON. */
export async function startStubServer(getResponse) {
  const requestUrls = [];
  const server = createServer((request, response) => {
    const url = new URL(request.url, "http://127.0.0.1");
    requestUrls.push(url);
    const { status = 200, body } = getResponse(url);
    response.writeHead(status).end(typeof body === "string" ? body : JSON.stringify(body));
  });
  await new Promise((resolve) => server.listen(0, "127.0.0.1", resolve));
  return {
    baseUrl: `http://127.0.0.1:${server.address().port}`,
    requestUrls,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}

export type ManualClock = ReturnType<typeof createManualClock>;
export type StubServer = Awaited<ReturnType<typeof startStubServer>>;
