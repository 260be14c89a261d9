import { type Clock, DAY_MS, MINUTE_MS, SECOND_MS } from "../../time/clock";
import { type CandleInterval, SPAN_DAYS } from "../candle";
import { type ProviderClient, ProviderError, type ProviderPriority } from "../createProviderClient";
import { TickerNotFoundError } from "../priceSource";
import { getProviderSymbol, isTickerIdOfSource } from "../ticker";
import { parseYahooChart, type YahooChart } from "./parseYahooChart";
import { yahooMetaSchema } from "./yahooMeta";

// CME futures return no bars for 7 days or less, and 1m bars are limited to 8 days a request.
const FUTURES_RETRY_SPAN_MS = 8 * DAY_MS - MINUTE_MS;

const EMPTY_CHART: YahooChart = { meta: yahooMetaSchema.parse({}), candles: [] };

interface ChartRequest {
  tickerId: string;
  interval: CandleInterval;
  priority: ProviderPriority;
}

async function requestChart(
  client: ProviderClient,
  { tickerId, interval, priority }: ChartRequest,
  span: Record<string, string>,
): Promise<YahooChart> {
  const path = `/v8/finance/chart/${encodeURIComponent(getProviderSymbol(tickerId))}`;
  const query = { interval, ...span, includePrePost: "false" };
  try {
    const chart = parseYahooChart(await client.getJson(path, { priority, query }), interval);
    const isRetired = chart.meta.regularMarketPrice === undefined && chart.candles.length === 0;
    if (isRetired) throw new TickerNotFoundError(tickerId);
    return chart;
  } catch (error) {
    if (!(error instanceof ProviderError)) throw error;
    if (error.isNotFound) throw new TickerNotFoundError(tickerId);
    // Status 400 means that the window has no data.
    if (error.status === 400) return EMPTY_CHART;
    throw error;
  }
}

/** Returns the bars of the last `SPAN_DAYS[interval]`: trading days, or calendar days for 1h. */
export async function fetchYahooChart(
  { client, clock }: { client: ProviderClient; clock: Clock },
  request: ChartRequest,
): Promise<YahooChart> {
  if (!isTickerIdOfSource(request.tickerId, "market")) {
    throw new TickerNotFoundError(request.tickerId);
  }

  async function requestPeriod(spanMs: number): Promise<YahooChart> {
    const endSec = Math.ceil(clock.getNowMs() / SECOND_MS);
    const period = { period1: String(endSec - spanMs / SECOND_MS), period2: String(endSec) };
    const { meta, candles } = await requestChart(client, request, period);
    // Yahoo can append rows at or after period2.
    return { meta, candles: candles.filter(({ time }) => time < endSec * SECOND_MS) };
  }

  const spanDays = SPAN_DAYS[request.interval];
  if (request.interval === "1h") return requestPeriod(spanDays * DAY_MS);

  const chart = await requestChart(client, request, { range: `${spanDays}d` });
  if (chart.candles.length > 0 || chart.meta.instrumentType !== "FUTURE") return chart;

  const { meta, candles } = await requestPeriod(FUTURES_RETRY_SPAN_MS);
  const startMs = (candles.at(-1)?.time ?? 0) - spanDays * DAY_MS;
  return { meta, candles: candles.filter(({ time }) => time > startMs) };
}
