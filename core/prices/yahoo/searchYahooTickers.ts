import { z } from "zod";
import type { ProviderClient } from "../createProviderClient";
import { createRowsSchema } from "../createRowsSchema";
import { isExactMatch } from "../isExactMatch";
import { buildTickerId, isTickerIdOfSource, type Ticker } from "../ticker";
import { KIND_BY_YAHOO_TYPE, optionalText, selectName } from "./yahooMeta";

const rowSchema = z.object({
  symbol: z.string(),
  quoteType: z.string(),
  longname: optionalText,
  shortname: optionalText,
  exchDisp: optionalText,
});

const searchSchema = z.object({ quotes: createRowsSchema(rowSchema) });

/** Yahoo can find nothing for "Nestlé" where it finds "Nestle". */
function removeDiacritics(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .normalize("NFC");
}

function buildTicker(row: z.infer<typeof rowSchema>): Ticker | undefined {
  const { symbol, quoteType, longname, shortname, exchDisp } = row;
  const id = buildTickerId("market", symbol);
  const kind = KIND_BY_YAHOO_TYPE.get(quoteType);
  if (!kind || !isTickerIdOfSource(id, "market")) return undefined;
  const name = selectName(symbol, longname, shortname);
  return { id, symbol, name, kind, currency: null, source: "market", exchange: exchDisp };
}

export async function searchYahooTickers(
  client: ProviderClient,
  query: string,
  signal?: AbortSignal,
): Promise<Ticker[]> {
  const q = removeDiacritics(query).trim();
  if (q === "") return [];
  const body = await client.getJson("/v1/finance/search", {
    priority: "interactive",
    query: { q, quotesCount: "10", newsCount: "0", listsCount: "0" },
    signal,
  });
  const tickers = searchSchema.parse(body).quotes.flatMap((row) => buildTicker(row) ?? []);
  const distinctTickers = [...new Map(tickers.map((ticker) => [ticker.id, ticker])).values()];
  return distinctTickers.sort((a, b) => Number(isExactMatch(b, q)) - Number(isExactMatch(a, q)));
}
