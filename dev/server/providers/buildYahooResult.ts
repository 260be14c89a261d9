import type { Candle } from "@/core/prices/candle";
import { getProviderSymbol, type TickerKind } from "@/core/prices/ticker";
import { HOUR_MS, SECOND_MS } from "@/core/time/clock";
import type { Instrument } from "../market/instruments";
import type { FakeProviderOptions } from "./createFaultyServer";

const YAHOO_TYPE_BY_KIND: Record<TickerKind, string> = {
  crypto: "CRYPTOCURRENCY",
  stock: "EQUITY",
  index: "INDEX",
  commodity: "FUTURE",
  currency: "CURRENCY",
};

export function getYahooType({ kind, isFund }: Instrument): string {
  return isFund ? "ETF" : YAHOO_TYPE_BY_KIND[kind];
}

function toUnixSeconds(timeMs: number): number {
  return Math.floor(timeMs / SECOND_MS);
}

/** Returns one element of `result` in a chart response, or of `response` in a spark response. */
export function buildYahooResult(
  { market, clock }: FakeProviderOptions,
  instrument: Instrument,
  candles: Candle[],
): object {
  const { tickerId, name, currency, exchange, precision } = instrument;
  const unitExponent = currency === "GBp" ? 2 : 0;
  const toQuotedUnits = (price: number): number =>
    Number((price * 10 ** unitExponent).toPrecision(15));
  const getColumn = (field: "open" | "high" | "low" | "close"): number[] =>
    candles.map((candle) => Math.fround(toQuotedUnits(candle[field])));
  // The period surrounds the present while the market is open, and lies in the past otherwise.
  const periodEndMs = clock.getNowMs() + (market.isMarketOpen(tickerId) ? HOUR_MS : -HOUR_MS);

  const meta = {
    symbol: getProviderSymbol(tickerId),
    currency,
    exchangeName: exchange,
    instrumentType: getYahooType(instrument),
    longName: name,
    gmtoffset: 0,
    priceHint: precision - unitExponent,
    regularMarketPrice: toQuotedUnits(market.getPrice(tickerId)),
    regularMarketTime: toUnixSeconds(market.getLastTradeAt(tickerId)),
    currentTradingPeriod: {
      regular: { start: toUnixSeconds(periodEndMs - 7 * HOUR_MS), end: toUnixSeconds(periodEndMs) },
    },
  };
  if (candles.length === 0) return { meta, indicators: { quote: [{}] } };
  const columns = {
    open: getColumn("open"),
    high: getColumn("high"),
    low: getColumn("low"),
    close: getColumn("close"),
    volume: candles.map(({ volume }) => volume),
  };
  const timestamp = candles.map(({ time }) => toUnixSeconds(time));
  return { meta, timestamp, indicators: { quote: [columns] } };
}
