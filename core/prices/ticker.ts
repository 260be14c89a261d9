import { z } from "zod";

export const SOURCE_IDS = ["crypto", "market"] as const;
export type SourceId = (typeof SOURCE_IDS)[number];

const ID_PREFIX_BY_SOURCE: Record<SourceId, string> = { crypto: "crypto:", market: "mkt:" };

export const tickerIdSchema = z
  .string()
  .regex(
    /^(crypto:[A-Z0-9]{1,20}|mkt:[A-Z0-9^][A-Z0-9.=&^_-]{0,29})$/,
    "must be crypto:<SYMBOL> or mkt:<SYMBOL>",
  );

export const tickerSchema = z.object({
  id: tickerIdSchema,
  /** The provider's symbol, such as BTC or ^GSPC. `getDisplaySymbol` gives the label. */
  symbol: z.string(),
  name: z.string(),
  kind: z.enum(["crypto", "stock", "index", "commodity", "currency"]),
  /** ISO 4217 code in major units. Null when the provider has not stated one. */
  currency: z
    .string()
    .regex(/^[A-Z]{3}$/, "must be three upper-case letters")
    .nullable(),
  source: z.enum(SOURCE_IDS),
  exchange: z.string().optional(),
});

export type Ticker = z.infer<typeof tickerSchema>;
export type TickerKind = Ticker["kind"];

export function buildTickerId(source: SourceId, symbol: string): string {
  return ID_PREFIX_BY_SOURCE[source] + symbol;
}

export function getSourceId(tickerId: string): SourceId {
  return tickerId.startsWith(ID_PREFIX_BY_SOURCE.crypto) ? "crypto" : "market";
}

export function getProviderSymbol(tickerId: string): string {
  return tickerId.slice(tickerId.indexOf(":") + 1);
}

export function isTickerIdOfSource(tickerId: string, source: SourceId): boolean {
  return getSourceId(tickerId) === source && tickerIdSchema.safeParse(tickerId).success;
}
