import { map, timer } from "rxjs";
import { type Candle, type CandleInterval, INTERVAL_MS, SPAN_DAYS } from "@/core/prices/candle";
import {
  type CryptoSource,
  type PriceSources,
  TickerNotFoundError,
} from "@/core/prices/priceSource";
import type { SourceQuote } from "@/core/prices/quote";
import type { SourceId } from "@/core/prices/ticker";
import { type Clock, DAY_MS, SECOND_MS } from "@/core/time/clock";
import { getSampleTicker } from "@/dev/sampleData/getSampleTicker";
import { createMarketSimulation } from "@/dev/server/market/createMarketSimulation";

/** Reads the market simulation directly, for tests that run no server. */
export function createFakePriceSources(clock: Clock): PriceSources {
  const market = createMarketSimulation({ clock });

  function readQuotes(tickerIds: string[]): SourceQuote[] {
    return tickerIds.flatMap((tickerId) => {
      const instrument = market.findInstrument(tickerId);
      if (!instrument) return [];
      const { name, kind, currency } = getSampleTicker(tickerId);
      return {
        tickerId,
        name,
        kind,
        currency,
        price: market.getPrice(tickerId),
        precision: instrument.precision,
        isMarketClosed: !market.isMarketOpen(tickerId),
        delayMin: 0,
        updatedAt: clock.getNowMs(),
      };
    });
  }

  async function getCandles(tickerId: string, interval: CandleInterval): Promise<Candle[]> {
    if (!market.findInstrument(tickerId)) throw new TickerNotFoundError(tickerId);
    const endMs = clock.getNowMs();
    const startMs = endMs - SPAN_DAYS[interval] * DAY_MS;
    return market.getCandles(tickerId, { intervalMs: INTERVAL_MS[interval], startMs, endMs });
  }

  function createSource(sourceId: SourceId): CryptoSource {
    const tickers = market.instruments
      .map(({ tickerId }) => getSampleTicker(tickerId))
      .filter((ticker) => ticker.source === sourceId);
    return {
      getCandles,
      listTickers: async () => tickers,
      searchTickers: async (query) =>
        tickers.filter(({ symbol, name }) =>
          `${symbol} ${name}`.toUpperCase().includes(query.toUpperCase()),
        ),
      getQuotes: async (tickerIds) => readQuotes(tickerIds),
      getDaySeries: (tickerId) => getCandles(tickerId, "15m"),
      subscribeToQuotes: (tickerIds) =>
        timer(0, 5 * SECOND_MS).pipe(map(() => readQuotes(tickerIds))),
    };
  }

  return { crypto: createSource("crypto"), market: createSource("market") };
}
