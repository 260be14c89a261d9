import type { Direction } from "../format/formatChange";
import type { ScaledSparkline } from "../widgets/scaleSparkline";
import type { PillMode } from "./registration";

/** The first argument of `createLiveActivity`, and `content-state.name` in a push. */
export const ACTIVITY_NAME = "Island";

export type TickerStatus = "live" | "delayed" | "closed" | "stale" | "noPrice";

/** One column of the Lock Screen and expanded views. */
export interface ActivityTicker {
  symbol: string;
  price: string;
  change: string;
  direction: Direction;
  status: TickerStatus;
  /** hh:mm of the last price. Present only when `status` is "stale". */
  time?: string;
}

/** The ticker that the rotation currently shows. */
export interface FeaturedTicker extends ScaledSparkline {
  /** Its position in `ActivityProps.tickers`. */
  index: number;
  symbol: string;
  name: string;
  price: string;
  change: string;
  direction: Direction;
  status: TickerStatus;
  compactSymbol: string;
  compactPrice: string;
  compactChange: string;
  /** hh:mm of the last price; empty without a price. */
  time: string;
  /** The freshness bar drains from `updatedAt` to `staleAt`, and the age counts from `updatedAt`. */
  updatedAt: number;
  staleAt: number;
}

export interface ActivityNews {
  title: string;
  source: string;
}

/** The whole content of the Live Activity, already formatted: a layout cannot import helpers. */
export interface ActivityProps {
  pillMode: PillMode;
  /** Every island ticker, in watchlist order. */
  tickers: ActivityTicker[];
  featured: FeaturedTicker;
  /** Present during a takeover. Both texts are short enough to repeat in the push's `alert`. */
  news?: ActivityNews;
  /** The deep link of the article during a takeover, and otherwise of the featured ticker. */
  url: string;
}
