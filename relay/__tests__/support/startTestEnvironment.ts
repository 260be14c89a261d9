import { Client } from "pg";
import { pino } from "pino";
import { BehaviorSubject } from "rxjs";
import { MINUTE_MS } from "@/core/time/clock";
import { startFakeApnsServer } from "@/dev/server/apns/startFakeApnsServer";
import { createMarketSimulation } from "@/dev/server/market/createMarketSimulation";
import { startFakeCoinbaseServer } from "@/dev/server/providers/startFakeCoinbaseServer";
import { startFakeYahooServer } from "@/dev/server/providers/startFakeYahooServer";
import { createRelay } from "@/relay/createRelay";
import { BTC_RULE, buildRegistration, START_MS } from "./fixtures";
import { waitUntil } from "./waitUntil";

/** Runs at the speed of real time, and can jump forward. */
function createTestClock(startMs) {
  const offsetMs$ = new BehaviorSubject(startMs - Date.now());
  return {
    offsetMs$,
    getNowMs: () => Date.now() + offsetMs$.value,
    advance: (durationMs) => offsetMs$.next(offsetMs$.value + durationMs),
  };
}

export function putRegistration(relay, registration, headers = {}) {
  return fetch(`${relay.url}/registration`, {
    method: "PUT",
    headers: { "content-type": "application/json", ...headers },
    body: JSON.stringify(registration),
  });
}

export async function register(relay, registration) {
  const response = await putRegistration(relay, registration);
  const body = await response.json();
  if (!response.ok) throw new Error(`PUT /registration gave ${response.status}: ${body.error}`);
  return body;
}

export async function getHealth(relay) {
  const response = await fetch(`${relay.url}/health`);
  return { statusCode: response.status, ...(await response.json()) };
}

/** Starts fake providers and a fake APNs server on loopback, for relays on `databaseUrl`. */
export async function startTestEnvironment(databaseUrl) {
  const clock = createTestClock(START_MS);
  const market = createMarketSimulation({ clock, isCalm: true });
  const [apns, coinbase, yahoo] = await Promise.all([
    startFakeApnsServer({ clock }),
    startFakeCoinbaseServer({ market, clock }),
    startFakeYahooServer({ market, clock }),
  ]);
  const exchanges = [];
  apns.exchanges$.subscribe((exchange) => exchanges.push(exchange));
  const logLines = [];
  const logger = pino({ level: "trace" }, { write: (line) => logLines.push(line) });
  const relays = new Set();
  const config = {
    host: "127.0.0.1",
    port: 0,
    databaseUrl,
    apns: apns.config,
    providers: {
      coinbaseUrl: coinbase.url,
      coinbaseWebSocketUrl: coinbase.webSocketUrl,
      yahooUrl: yahoo.url,
    },
    newsFeeds: [],
    maxRequestsPerMinute: 100_000,
    trustedProxies: [],
  };

  async function startRelay(overrides = {}) {
    const relay = await createRelay({ config: { ...config, ...overrides }, clock, logger });
    relays.add(relay);
    return relay;
  }

  async function stopRelay(relay) {
    relays.delete(relay);
    await relay.close();
  }

  async function query(statement) {
    const client = new Client(databaseUrl);
    await client.connect();
    try {
      return (await client.query(statement)).rows;
    } finally {
      await client.end();
    }
  }

  const getExchanges = (token) => exchanges.filter(({ push }) => push.token === token);

  /** Returns the pushes to `token` that reached the phone. */
  const getPushes = (token) =>
    getExchanges(token)
      .filter(({ reason }) => !reason)
      .map(({ push }) => push);

  /** Waits for the `number`th push to `token`, counting from 1. */
  const waitForPush = (token, number) => waitUntil(() => getPushes(token)[number - 1]);

  function advanceToNextPush(token, durationMs = 10_000) {
    const pushCount = getPushes(token).length;
    clock.advance(durationMs);
    return waitForPush(token, pushCount + 1);
  }

  /** Holds a price at `fromPrice` for longer than any alert window, then moves it to `toPrice`. */
  function stepPrice(tickerId, fromPrice, toPrice) {
    market.setPrice(tickerId, fromPrice);
    clock.advance(250 * MINUTE_MS);
    market.setPrice(tickerId, toPrice);
  }

  async function waitForEmptyOutboxes() {
    const statement = "SELECT FROM registrations WHERE outbox <> '[]'";
    await waitUntil(async () => (await query(statement)).length === 0);
  }

  /** A notification to a new device proves that `relay` has evaluated the rules on a moved BTC. */
  async function waitForAlertEvaluation(relay) {
    const device = buildRegistration({ alerts: [{ ...BTC_RULE, windowMin: 60 }] });
    await register(relay, device);
    await waitForPush(device.pushToken, 1);
    await waitForEmptyOutboxes();
  }

  async function close() {
    await Promise.all([...relays].map(stopRelay));
    await Promise.all([apns.close(), coinbase.close(), yahoo.close()]);
  }

  return {
    clock,
    market,
    apns,
    coinbase,
    yahoo,
    config,
    exchanges,
    logLines,
    startRelay,
    stopRelay,
    query,
    getExchanges,
    getPushes,
    waitForPush,
    advanceToNextPush,
    stepPrice,
    waitForEmptyOutboxes,
    waitForAlertEvaluation,
    close,
  };
}
