import { buildIslandRegistration, getProps, START_MS } from "@/relay/__tests__/support/fixtures";
import { applyPushOutcome, isWorthRecording } from "@/relay/island/applyPushOutcome";
import { buildSessionColumns } from "@/relay/island/islandSession";
import { planIslandPush } from "@/relay/island/planIslandPush";
import { applyRegistration, createInitialRow } from "@/relay/registration/applyRegistration";
import { buildRegistrationResponse } from "@/relay/registration/buildRegistrationResponse";

function buildQuote(tickerId, updatedAt, nowMs) {
  return {
    tickerId,
    name: tickerId,
    kind: "crypto",
    price: 100,
    currency: "USD",
    precision: 2,
    isMarketClosed: false,
    delayMin: 0,
    updatedAt,
    dayOpen: 100,
    changePct: 0,
    sparkline: [],
    stale: nowMs - updatedAt >= 30_000,
  };
}

/**
 * Runs one registered device through the relay's pure rules in simulated time. Tests may replace
 * `getOutcome`, `getUpdatedAt` (undefined for no quote) and `isLoading`.
 */
export function simulateIsland(overrides = {}, startMs = START_MS) {
  let nowMs = startMs;
  let registration = buildIslandRegistration(overrides);
  let row = createInitialRow(registration, nowMs);

  const quotes = {
    getQuote(tickerId) {
      const updatedAt = island.getUpdatedAt(tickerId, nowMs);
      return updatedAt && buildQuote(tickerId, updatedAt, nowMs);
    },
    isLoading: () => island.isLoading,
  };

  function sendDuePush() {
    const before = row.islandSession;
    const { session: after, push } = planIslandPush(before, row.islandView, quotes, nowMs);
    let session = after;
    if (push) {
      const { aps } = push.payload;
      const props = getProps(push);
      const second = (nowMs - startMs) / 1000;
      island.pushes.push({ ...push, ...aps, props, second, symbol: props.featured.symbol });
      const result = { before, after, outcome: island.getOutcome(second) };
      if (isWorthRecording(result)) session = applyPushOutcome(after, result, nowMs);
    }
    row = { ...row, ...buildSessionColumns(session, row.islandView) };
  }

  const island = {
    pushes: [],
    isLoading: false,
    getOutcome: () => ({ type: "accepted" }),
    getUpdatedAt: (_tickerId, timeMs) => timeMs,

    getRegistration: () => registration,
    getResponse: () => buildRegistrationResponse(row, nowMs),
    listPushes: (field) => island.pushes.map((push) => push[field]),

    register({ islandSettings, ...changes } = {}) {
      const settings = { ...registration.islandSettings, ...islandSettings };
      registration = { ...registration, ...changes, islandSettings: settings };
      row = applyRegistration(row, registration, nowMs);
      return island.getResponse();
    },

    /** Sends every push that is due until `second` seconds after the start. */
    runUntil(second) {
      const endMs = startMs + second * 1000;
      while (row.nextPushAt !== null && row.nextPushAt <= endMs) {
        nowMs = Math.max(nowMs, row.nextPushAt);
        sendDuePush();
      }
      nowMs = endMs;
    },

    /** Lets time pass while no relay runs. */
    skipTo(second) {
      nowMs = startMs + second * 1000;
    },
  };
  island.register();
  return island;
}
