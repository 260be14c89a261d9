import { getWidgetPalette } from "../../../constants/widgetPalette";
import { NOW_MS } from "../../island/__tests__/fixtures";
import { getTickerFromQuote, type Quote } from "../../prices/quote";
import { buildWidgetSnapshot, type WidgetInput } from "../buildWidgetSnapshot";

export function createHeadline(title: string) {
  return {
    title,
    source: "Market Wire",
    link: `https://wire.example/${title.length}`,
    publishedAt: NOW_MS - 600_000,
  };
}

export function buildSnapshot(quotes: Quote[], overrides: Partial<WidgetInput> = {}) {
  return buildWidgetSnapshot({
    tickers: quotes.map(getTickerFromQuote),
    getQuote: (tickerId) => quotes.find((quote) => quote.tickerId === tickerId),
    headlines: [],
    palette: getWidgetPalette("blue"),
    locale: "en-US",
    tzOffsetMin: -240,
    nowMs: NOW_MS,
    ...overrides,
  });
}
