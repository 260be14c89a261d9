import type { TickerWidgetProps, WidgetTicker } from "./widgetProps";

export function serializeTickers(
  tickers: WidgetTicker[],
): Pick<TickerWidgetProps, "firstTickerId" | "tickerJsonById"> {
  const entries = tickers.map((ticker) => [ticker.id, JSON.stringify(ticker)]);
  return { firstTickerId: tickers[0]?.id ?? "", tickerJsonById: Object.fromEntries(entries) };
}
