import { SECOND_MS } from "../../time/clock";
import type { YahooMeta } from "./yahooMeta";

const MAX_IDLE_SEC = 30 * 60;
const DEFAULT_DELAY_MIN = 15;

// Chart and spark responses state no delay, so it follows from the exchange code.
const EXCHANGES_BY_DELAY = [
  {
    delayMin: 0,
    exchanges: ["NMS", "NGM", "NCM", "NAS", "NIM", "NYQ", "ASE", "PCX", "BTS", "SNP", "DJI", "CCY"],
  },
  { delayMin: 10, exchanges: ["CME", "CBT", "CMX", "NYM"] },
  { delayMin: 20, exchanges: ["JPX", "OSA", "KSC", "KOE"] },
];

export function getDelayMin({ exchangeName }: YahooMeta): number {
  if (!exchangeName) return 0;
  const group = EXCHANGES_BY_DELAY.find(({ exchanges }) => exchanges.includes(exchangeName));
  return group?.delayMin ?? DEFAULT_DELAY_MIN;
}

/** Futures and currencies trade through midnight, and their stated period is the calendar day. */
export function hasContinuousSession({ instrumentType }: YahooMeta): boolean {
  return instrumentType === "FUTURE" || instrumentType === "CURRENCY";
}

/** Yahoo states no market state. The period that it gives can be the previous or the next one. */
export function isMarketClosed(meta: YahooMeta, nowMs: number): boolean {
  const { regularMarketTime, currentTradingPeriod } = meta;
  if (regularMarketTime === undefined) return false;
  const nowSec = nowMs / SECOND_MS;
  const isIdle = nowSec - regularMarketTime > MAX_IDLE_SEC;
  if (!currentTradingPeriod) return isIdle;
  const { start, end } = currentTradingPeriod.regular;
  if (hasContinuousSession(meta)) return isIdle || nowSec >= end + MAX_IDLE_SEC;
  return regularMarketTime < start || nowSec >= end;
}
