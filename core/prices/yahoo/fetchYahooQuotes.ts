import { z } from "zod";
import type { Clock } from "../../time/clock";
import { type ProviderClient, ProviderError, type ProviderPriority } from "../createProviderClient";
import { createRowsSchema } from "../createRowsSchema";
import type { SourceQuote } from "../quote";
import { getProviderSymbol } from "../ticker";
import { getDelayMin, isMarketClosed } from "./marketState";
import { convertToMajorUnits, getCurrencyUnit } from "./minorUnits";
import { KIND_BY_YAHOO_TYPE, selectName, type YahooMeta, yahooMetaSchema } from "./yahooMeta";

/** The most symbols that one spark request accepts. */
export const SPARK_BATCH_SIZE = 20;

const sparkSchema = z.object({
  spark: z.object({
    result: createRowsSchema(
      z.object({ symbol: z.string(), response: z.array(z.object({ meta: yahooMetaSchema })) }),
    ).nullable(),
  }),
});

export function splitIntoBatches<Item>(items: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / SPARK_BATCH_SIZE) }, (_, index) =>
    items.slice(index * SPARK_BATCH_SIZE, (index + 1) * SPARK_BATCH_SIZE),
  );
}

function buildQuote(tickerId: string, meta: YahooMeta, nowMs: number): SourceQuote | undefined {
  if (meta.regularMarketPrice === undefined) return undefined;
  const unit = getCurrencyUnit(meta.currency);
  return {
    tickerId,
    name: selectName(getProviderSymbol(tickerId), meta.longName, meta.shortName),
    kind: KIND_BY_YAHOO_TYPE.get(meta.instrumentType) ?? "stock",
    price: convertToMajorUnits(meta.regularMarketPrice, unit),
    currency: unit.currency,
    precision: meta.priceHint + unit.exponent,
    isMarketClosed: isMarketClosed(meta, nowMs),
    delayMin: getDelayMin(meta),
    updatedAt: nowMs,
  };
}

/** Returns the quotes that Yahoo has for one batch of at most `SPARK_BATCH_SIZE` tickers. */
export async function fetchYahooQuotes(
  { client, clock }: { client: ProviderClient; clock: Clock },
  tickerIds: string[],
  priority: ProviderPriority,
): Promise<SourceQuote[]> {
  // Only `meta` is read, so daily bars keep the response small.
  const query = {
    symbols: tickerIds.map(getProviderSymbol).join(","),
    range: "5d",
    interval: "1d",
  };
  let body: unknown;
  try {
    body = await client.getJson("/v7/finance/spark", { priority, query });
  } catch (error) {
    if (error instanceof ProviderError && error.isNotFound) return [];
    throw error;
  }
  const rows = sparkSchema.parse(body).spark.result ?? [];
  const metaBySymbol = new Map(rows.map(({ symbol, response }) => [symbol, response[0]?.meta]));
  return tickerIds.flatMap((tickerId) => {
    const symbol = getProviderSymbol(tickerId);
    // Yahoo can answer USDTWD=X under its alias TWD=X.
    const alias = symbol.replace(/^USD(?=[A-Z]{3}=X$)/, "");
    const meta = metaBySymbol.get(symbol) ?? metaBySymbol.get(alias);
    return (meta && buildQuote(tickerId, meta, clock.getNowMs())) ?? [];
  });
}
