import type { ImportAnswers } from "@/core/portfolio/csv/importIssue";
import { MAX_HOLDING_COUNT } from "@/core/portfolio/holding";
import { listTickerIds } from "@/core/portfolio/matchTickers";
import type { ParsedHoldings } from "@/core/portfolio/parseHoldingsCsv";
import { type ImportPlan, planImport } from "@/core/portfolio/planImport";
import { getTickerFromQuote } from "@/core/prices/quote";
import { getSourceId, type Ticker } from "@/core/prices/ticker";
import type { Runtime } from "../runtime";
import { getToday } from "./getToday";

/** Rejects if a price source cannot be reached. */
export type ImportPlanner = (parsed: ParsedHoldings, answers: ImportAnswers) => Promise<ImportPlan>;

/** Returns a planner that remembers the symbols it has looked up. Only market symbols leave the phone. */
export function createImportPlanner({ services, stores }: Runtime): ImportPlanner {
  const { crypto, market } = services.priceSources;
  const tickersById = new Map<string, Ticker>();
  const requestedIds = new Set<string>();
  let hasCoinList = false;

  function addTickers(tickers: Ticker[]): void {
    for (const ticker of tickers) tickersById.set(ticker.id, ticker);
  }

  async function loadMarketTickers(tickerIds: string[]): Promise<void> {
    if (tickerIds.length === 0) return;
    addTickers((await market.getQuotes(tickerIds)).map(getTickerFromQuote));
  }

  async function loadTickers({ rows }: ParsedHoldings, answers: ImportAnswers): Promise<void> {
    if (rows.length === 0) return;
    if (!hasCoinList) addTickers(await crypto.listTickers());
    hasCoinList = true;
    const marketIds = listTickerIds(rows, { tickersById, answers }).filter(
      (tickerId) => getSourceId(tickerId) === "market" && !requestedIds.has(tickerId),
    );
    await loadMarketTickers(marketIds);
    // A source also omits the tickers of a batch that failed, so ask for the missing ones again.
    await loadMarketTickers(marketIds.filter((tickerId) => !tickersById.has(tickerId)));
    for (const tickerId of marketIds) requestedIds.add(tickerId);
  }

  return async (parsed, answers) => {
    if (new Set(parsed.rows.map((row) => row.symbol)).size > MAX_HOLDING_COUNT) {
      const message = `The file has over ${MAX_HOLDING_COUNT} symbols, which is the most that Portfolio holds.`;
      return { additions: [], duplicateCount: 0, errors: [{ line: 0, message }], questions: [] };
    }
    await loadTickers(parsed, answers);
    const { holdings } = stores.holdings.getState();
    return planImport(parsed, { tickersById, answers, holdings, today: getToday(services) });
  };
}
