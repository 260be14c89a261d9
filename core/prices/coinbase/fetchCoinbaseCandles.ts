import { z } from "zod";
import { SECOND_MS } from "../../time/clock";
import { type Candle, type CandleInterval, INTERVAL_MS } from "../candle";
import { cleanCandles } from "../cleanCandles";
import { type ProviderClient, ProviderError, type ProviderPriority } from "../createProviderClient";
import { createRowsSchema } from "../createRowsSchema";
import { TickerNotFoundError } from "../priceSource";
import { getProviderSymbol, isTickerIdOfSource } from "../ticker";

const PAGE_SIZE = 300;

// Coinbase orders candle fields as [time, low, high, open, close, volume].
const candlesSchema = createRowsSchema(
  z
    .tuple([z.number(), z.number(), z.number(), z.number(), z.number(), z.number()])
    .transform(([timeSec, low, high, open, close, volume]): Candle => {
      return { time: timeSec * SECOND_MS, open, high, low, close, volume };
    }),
);

export interface CandleRequest {
  tickerId: string;
  interval: CandleInterval;
  spanMs: number;
  nowMs: number;
  priority: ProviderPriority;
}

/** Returns the bars of the `spanMs` up to `nowMs`, including the partial newest one. */
export async function fetchCoinbaseCandles(
  client: ProviderClient,
  { tickerId, interval, spanMs, nowMs, priority }: CandleRequest,
): Promise<Candle[]> {
  if (!isTickerIdOfSource(tickerId, "crypto")) throw new TickerNotFoundError(tickerId);
  const intervalMs = INTERVAL_MS[interval];
  const pageMs = PAGE_SIZE * intervalMs;
  const startMs = Math.floor((nowMs - spanMs) / intervalMs) * intervalMs + intervalMs;

  async function fetchPage(pageStartMs: number): Promise<Candle[]> {
    // Both bounds are inclusive. Ending at nowMs also keeps the last page out of Coinbase's cache.
    const pageEndMs = Math.min(pageStartMs + pageMs - intervalMs, nowMs);
    const query = {
      granularity: String(intervalMs / SECOND_MS),
      start: new Date(pageStartMs).toISOString(),
      end: new Date(pageEndMs).toISOString(),
    };
    const path = `/products/${getProviderSymbol(tickerId)}-USD/candles`;
    return candlesSchema.parse(await client.getJson(path, { priority, query }));
  }

  try {
    const pages = await Promise.all(
      Array.from({ length: Math.ceil(spanMs / pageMs) }, (_, index) =>
        fetchPage(startMs + index * pageMs),
      ),
    );
    return cleanCandles(pages.flat().filter(({ time }) => time >= startMs));
  } catch (error) {
    const isNotFound = error instanceof ProviderError && error.isNotFound;
    throw isNotFound ? new TickerNotFoundError(tickerId) : error;
  }
}
