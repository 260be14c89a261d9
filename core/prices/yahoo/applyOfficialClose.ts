import { MINUTE_MS, SECOND_MS } from "../../time/clock";
import { getLocalMidnightMs } from "../../time/localDay";
import type { Candle } from "../candle";
import { cleanCandles } from "../cleanCandles";
import { hasContinuousSession } from "./marketState";
import { convertToMajorUnits, getCurrencyUnit } from "./minorUnits";
import type { YahooChart } from "./parseYahooChart";

/**
 * Ends the previous session at its official close, which its last bar misses because the closing
 * auction comes later. `previousClose` belongs to the session before that of `regularMarketTime`.
 */
export function applyOfficialClose({ meta, candles }: YahooChart): Candle[] {
  const { previousClose, regularMarketTime, gmtoffset, currency } = meta;
  if (!previousClose || !regularMarketTime || hasContinuousSession(meta)) return candles;
  const exchangeOffsetMin = (gmtoffset * SECOND_MS) / MINUTE_MS;
  const exchangeMidnightMs = getLocalMidnightMs(regularMarketTime * SECOND_MS, exchangeOffsetMin);
  const closingBar = candles.findLast(({ time }) => time < exchangeMidnightMs);
  if (!closingBar) return candles;
  const close = convertToMajorUnits(previousClose, getCurrencyUnit(currency));
  return cleanCandles([...candles, { ...closingBar, close }]);
}
