import { z } from "zod";
import { type Clock, DAY_MS, MINUTE_MS } from "../../time/clock";
import type { ProviderClient, ProviderPriority } from "../createProviderClient";
import { createRowsSchema } from "../createRowsSchema";
import { createDeadline, EXPIRED_DEADLINE, isDue } from "../deadline";
import { buildTickerId, isTickerIdOfSource } from "../ticker";
import type { Coin } from "./coin";

const productSchema = z.object({
  base_currency: z.string(),
  quote_currency: z.literal("USD"),
  quote_increment: z.string().regex(/^\d+(\.\d+)?$/),
  status: z.literal("online"),
});

const productsSchema = createRowsSchema(productSchema);
const currenciesSchema = createRowsSchema(z.object({ id: z.string(), name: z.string().min(1) }));

export type CoinsByTickerId = ReadonlyMap<string, Coin>;

export interface CoinCatalog {
  getCoins(priority: ProviderPriority): Promise<CoinsByTickerId>;
}

function buildCoin(product: z.infer<typeof productSchema>, name?: string): Coin {
  const symbol = product.base_currency;
  const fractionDigits = product.quote_increment.split(".")[1] ?? "";
  return {
    ticker: {
      id: buildTickerId("crypto", symbol),
      symbol,
      name: name ?? symbol,
      kind: "crypto",
      currency: "USD",
      source: "crypto",
    },
    productId: `${symbol}-USD`,
    precision: fractionDigits.replace(/0+$/, "").length,
  };
}

/** Caches the product list for a day, and keeps serving it when a refresh fails. */
export function createCoinCatalog(client: ProviderClient, clock: Clock): CoinCatalog {
  let coins: CoinsByTickerId | undefined;
  let nameBySymbol = new Map<string, string>();
  let expiry = EXPIRED_DEADLINE;
  let pendingLoad: Promise<CoinsByTickerId> | undefined;

  async function fetchNames(priority: ProviderPriority): Promise<Map<string, string>> {
    const currencies = currenciesSchema.parse(await client.getJson("/currencies", { priority }));
    return new Map(currencies.map(({ id, name }) => [id, name]));
  }

  async function loadCoins(priority: ProviderPriority): Promise<CoinsByTickerId> {
    expiry = createDeadline(clock.getNowMs(), MINUTE_MS);
    const [body, names] = await Promise.all([
      client.getJson("/products", { priority }),
      // Names are optional: a coin without one goes by its symbol until the next attempt.
      fetchNames(priority).catch(() => undefined),
    ]);
    nameBySymbol = names ?? nameBySymbol;
    const listedCoins = productsSchema
      .parse(body)
      .map((product) => buildCoin(product, nameBySymbol.get(product.base_currency)))
      .filter(({ ticker }) => isTickerIdOfSource(ticker.id, "crypto"));
    if (listedCoins.length === 0) throw new Error("/products lists no online USD product");
    coins = new Map(listedCoins.map((coin) => [coin.ticker.id, coin]));
    if (names) expiry = createDeadline(clock.getNowMs(), DAY_MS);
    return coins;
  }

  function loadCoinsOnce(priority: ProviderPriority): Promise<CoinsByTickerId> {
    pendingLoad ??= loadCoins(priority).finally(() => {
      pendingLoad = undefined;
    });
    return pendingLoad;
  }

  return {
    async getCoins(priority) {
      if (!coins) return loadCoinsOnce(priority);
      if (isDue(expiry, clock.getNowMs())) loadCoinsOnce("background").catch(() => undefined);
      return coins;
    },
  };
}
