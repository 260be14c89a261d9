import { buildTickerId, isTickerIdOfSource, type Ticker } from "../prices/ticker";
import { type ImportAnswers, type ImportQuestion, Rejection } from "./csv/importIssue";
import type { HoldingRow } from "./csv/readRow";

const PAIR_PATTERN = /^([A-Z0-9]+)[-/]USD$/;

export interface MatchContext {
  /** Coinbase's whole list and the market tickers that are known so far. */
  tickersById: ReadonlyMap<string, Ticker>;
  answers: ImportAnswers;
}

function buildSourceQuestion(symbol: string, coin: Ticker): ImportQuestion {
  return {
    id: `source:${symbol}`,
    kind: "source",
    prompt: symbol,
    options: [
      { value: "crypto", label: coin.name === symbol ? "Coin" : `Coin (${coin.name})` },
      { value: "market", label: "Stock or fund" },
    ],
  };
}

function getMarketId(symbol: string): string | Rejection {
  // Yahoo writes share classes with a hyphen: BRK.B is BRK-B.
  const tickerId = buildTickerId("market", symbol.replace(/^([A-Z]+)[./]([AB])$/, "$1-$2"));
  return isTickerIdOfSource(tickerId, "market")
    ? tickerId
    : new Rejection(`${symbol} is not a ticker symbol`);
}

/**
 * Decides the source of a row without a request. Only Yahoo knows whether a coin's symbol is also
 * a stock's, and it must not learn of a coin, so that case is a question.
 */
export function matchTickerId(
  { symbol, kind }: HoldingRow,
  { tickersById, answers }: MatchContext,
): { tickerId: string | Rejection; question?: ImportQuestion } {
  const pairBase = PAIR_PATTERN.exec(symbol)?.[1];
  if (kind && kind !== "crypto") return { tickerId: getMarketId(symbol) };
  const coinId = buildTickerId("crypto", pairBase ?? symbol);
  if (kind || pairBase) return { tickerId: coinId };
  const coin = tickersById.get(coinId);
  if (!coin) return { tickerId: getMarketId(symbol) };

  const question = buildSourceQuestion(symbol, coin);
  const answer = answers[question.id];
  if (answer) return { tickerId: answer === "crypto" ? coinId : getMarketId(symbol), question };
  return { tickerId: new Rejection(`${symbol} could be a coin or a stock`, question.id), question };
}

/** Returns the distinct tickers that `rows` refer to. */
export function listTickerIds(rows: HoldingRow[], context: MatchContext): string[] {
  const tickerIds = new Set(rows.map((row) => matchTickerId(row, context).tickerId));
  return [...tickerIds].filter((tickerId) => typeof tickerId === "string");
}
