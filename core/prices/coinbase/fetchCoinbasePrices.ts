import { z } from "zod";
import { type ProviderClient, ProviderError, type ProviderPriority } from "../createProviderClient";
import { mergeResults } from "../mergeResults";
import { type Coin, priceSchema } from "./coin";

/** Above this many coins, one request for all products (110 kB) replaces one request per coin. */
const MAX_TICKER_REQUESTS = 4;

const tickerSchema = z.object({ price: priceSchema.optional().catch(undefined) });

const statsSchema = z.record(
  z.string(),
  z
    .object({ stats_24hour: z.object({ last: priceSchema }) })
    .optional()
    .catch(undefined),
);

export interface CoinPrice {
  coin: Coin;
  price: number;
}

async function fetchTickerPrice(
  client: ProviderClient,
  coin: Coin,
  priority: ProviderPriority,
): Promise<CoinPrice[]> {
  try {
    const body = await client.getJson(`/products/${coin.productId}/ticker`, { priority });
    const { price } = tickerSchema.parse(body);
    return price ? [{ coin, price }] : [];
  } catch (error) {
    // Status 400 means that the product was delisted after the catalog was loaded.
    if (error instanceof ProviderError && (error.isNotFound || error.status === 400)) return [];
    throw error;
  }
}

/** Returns the last trade price of each coin that has one. */
export async function fetchCoinbasePrices(
  client: ProviderClient,
  coins: Coin[],
  priority: ProviderPriority,
): Promise<CoinPrice[]> {
  if (coins.length <= MAX_TICKER_REQUESTS) {
    return mergeResults(coins.map((coin) => fetchTickerPrice(client, coin, priority)));
  }
  const stats = statsSchema.parse(await client.getJson("/products/stats", { priority }));
  return coins.flatMap((coin) => {
    const price = stats[coin.productId]?.stats_24hour.last;
    return price ? [{ coin, price }] : [];
  });
}
