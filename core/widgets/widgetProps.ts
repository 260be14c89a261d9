import type { Direction } from "../format/formatChange";
import type { ScaledSparkline } from "./scaleSparkline";

// Widget props are stored in UserDefaults, which rejects null: an absent text is "".

export type WidgetName = keyof WidgetPropsByName;

interface ChangeColors {
  text: string;
  container: string;
}

export interface WidgetColors {
  /** The top and bottom stops of the background. */
  background: [string, string];
  text: string;
  secondary: string;
  accent: string;
  separator: string;
  byDirection: Record<Direction, ChangeColors>;
  dimmedChange: ChangeColors;
}

/** `monochrome` serves the tinted Home Screen, the Lock Screen and StandBy at night. */
export type WidgetPalette = Record<"light" | "dark" | "monochrome", WidgetColors>;

export interface WidgetTicker extends ScaledSparkline {
  id: string;
  url: string;
  symbol: string;
  name: string;
  price: string;
  change: string;
  direction: Direction;
  compactSymbol: string;
  compactPrice: string;
  compactChange: string;
  statistics: { label: string; value: string }[];
  note: "" | "Closed" | "Delayed";
  /** 0 without a price. */
  updatedAt: number;
  /** The time of the price, or its date once the day is over. */
  time: string;
  /** `time` in words, such as "as of 09:41". */
  caption: string;
  isDimmed: boolean;
}

export interface WatchlistWidgetProps {
  palette: WidgetPalette;
  /** Opens the Watchlist tab. */
  url: string;
  tickers: WidgetTicker[];
}

/** A widget kind has one timeline, so its props carry every ticker and the layout selects one. */
export interface TickerWidgetProps extends Omit<WatchlistWidgetProps, "tickers"> {
  showsChart: boolean;
  /** Empty for an empty watchlist. */
  firstTickerId: string;
  /**
   * Each `WidgetTicker` as JSON. The extension, which iOS limits to about 30 MB, converts all props
   * for every render; this way it creates objects only for the ticker that it draws.
   */
  tickerJsonById: Record<string, string>;
}

export interface WidgetHeadline {
  title: string;
  source: string;
  time: string;
  url: string;
}

export interface NewsWidgetProps {
  palette: WidgetPalette;
  /** Opens the News tab. */
  url: string;
  headlines: WidgetHeadline[];
}

export interface WidgetPropsByName {
  TickerWidget: TickerWidgetProps;
  ChartWidget: TickerWidgetProps;
  WatchlistWidget: WatchlistWidgetProps;
  NewsWidget: NewsWidgetProps;
}

export interface TimelineEntry<Props> {
  displayAt: number;
  props: Props;
}

export interface SymbolOption {
  name: string;
  subtitle?: string;
  value: string;
}

export interface SymbolConfiguration {
  symbol?: string;
}

/** Everything that the app writes to the app group. */
export interface WidgetSnapshot {
  timelines: { [Name in WidgetName]: TimelineEntry<WidgetPropsByName[Name]>[] };
  /** The watchlist, for the symbol picker. */
  symbolOptions: SymbolOption[];
}
