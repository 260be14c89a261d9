import { z } from "zod";
import { SECOND_MS } from "../../time/clock";
import { type Candle, type CandleInterval, INTERVAL_MS } from "../candle";
import { cleanCandles } from "../cleanCandles";
import { mergeCandles } from "../mergeCandles";
import { convertToMajorUnits, getCurrencyUnit } from "./minorUnits";
import { type YahooMeta, yahooMetaSchema } from "./yahooMeta";

// Bar prices are 32-bit floats, whose further digits are noise.
const FLOAT32_DIGITS = 7;

const columnSchema = z.array(z.number().nullable().catch(null)).default([]);

const resultSchema = z.object({
  meta: yahooMetaSchema,
  timestamp: columnSchema,
  indicators: z.object({
    quote: z.array(
      z.object({
        open: columnSchema,
        high: columnSchema,
        low: columnSchema,
        close: columnSchema,
        volume: columnSchema,
      }),
    ),
  }),
});

const chartSchema = z.object({
  chart: z.object({ result: z.tuple([resultSchema], z.unknown()) }),
});

export interface YahooChart {
  meta: YahooMeta;
  candles: Candle[];
}

/** Returns one candle per row. A missing value becomes NaN, which `cleanCandles` drops. */
function readRows({ meta, timestamp, indicators }: z.infer<typeof resultSchema>): Candle[] {
  const [columns] = indicators.quote;
  if (!columns) return [];
  const unit = getCurrencyUnit(meta.currency);
  const readPrice = (price?: number | null): number =>
    convertToMajorUnits(price ?? Number.NaN, unit, FLOAT32_DIGITS);
  return timestamp.map((timeSec, index) => ({
    time: (timeSec ?? Number.NaN) * SECOND_MS,
    open: readPrice(columns.open[index]),
    high: readPrice(columns.high[index]),
    low: readPrice(columns.low[index]),
    close: readPrice(columns.close[index]),
    volume: columns.volume[index] ?? undefined,
  }));
}

function isSessionEnd(timeMs: number, meta: YahooMeta): boolean {
  const periods = [...meta.tradingPeriods.flat(), meta.currentTradingPeriod?.regular];
  return periods.some((period) => period?.end === timeMs / SECOND_MS);
}

/**
 * While a market trades, the last row is off the grid and holds the last trade. This merges it
 * into the bar that contains it. The row at the end of a session holds the closing price and stays.
 */
function mergeLiveRow(rows: Candle[], intervalMs: number, meta: YahooMeta): Candle[] {
  const [previousRow, lastRow] = rows.slice(-2);
  if (!previousRow || !lastRow || isSessionEnd(lastRow.time, meta)) return rows;
  const offGridMs = (lastRow.time - previousRow.time) % intervalMs;
  const [liveBar] = cleanCandles([{ ...lastRow, time: lastRow.time - offGridMs }]);
  if (!liveBar || offGridMs === 0) return rows;
  const [previousBar] = cleanCandles([previousRow]);
  if (previousBar?.time !== liveBar.time) return [...rows.slice(0, -1), liveBar];
  return [...rows.slice(0, -2), mergeCandles(previousBar, liveBar)];
}

export function parseYahooChart(body: unknown, interval: CandleInterval): YahooChart {
  const [result] = chartSchema.parse(body).chart.result;
  const { meta } = result;
  const rows = mergeLiveRow(readRows(result), INTERVAL_MS[interval], meta);
  return { meta, candles: cleanCandles(rows) };
}
