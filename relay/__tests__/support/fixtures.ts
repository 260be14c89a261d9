import { randomBytes, randomUUID } from "node:crypto";

export const BTC = "crypto:BTC";
export const ETH = "crypto:ETH";
export const AAPL = "mkt:AAPL";

export const BTC_RULE = { symbol: BTC, thresholdPct: 1, windowMin: 5 };

/** Noon in New York. */
export const START_MS = Date.parse("2027-01-12T17:00:00Z");

export function createToken() {
  return randomBytes(32).toString("hex");
}

/** A Pro device with no island, no alerts and no news. */
export function buildRegistration({ islandSettings = {}, ...overrides } = {}) {
  return {
    deviceId: randomUUID(),
    revision: 1,
    pushToken: createToken(),
    apnsEnvironment: "sandbox",
    symbols: [BTC, ETH],
    alerts: [],
    tzOffsetMin: -300,
    isPro: true,
    ...overrides,
    islandSettings: {
      pillMode: "priceChange",
      rotateSec: 10,
      newsTakeover: false,
      newsNotify: false,
      newsFeedIds: [],
      decimalSeparator: ".",
      ...islandSettings,
    },
  };
}

export function buildIslandRegistration(overrides = {}) {
  return buildRegistration({
    activityId: randomUUID(),
    activityToken: createToken(),
    ...overrides,
  });
}

export function getProps({ payload }) {
  return JSON.parse(payload.aps["content-state"].props);
}
