import { buildDeepLink, getArticlePath } from "../deepLinks";
import { formatClockTime } from "../format/formatTime";
import type { Quote } from "../prices/quote";
import type { Ticker } from "../prices/ticker";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../time/clock";
import { getLocalMidnightMs } from "../time/localDay";
import { type FormattedTicker, formatWidgetTicker } from "./formatWidgetTicker";
import { serializeTickers } from "./serializeTickers";
import type {
  TimelineEntry,
  WidgetHeadline,
  WidgetPalette,
  WidgetSnapshot,
  WidgetTicker,
} from "./widgetProps";

const DIM_AFTER_MS = 15 * MINUTE_MS;
/** A closed market's price holds for longer, but the market may have opened since. */
const DIM_CLOSED_AFTER_MS = 3 * HOUR_MS;
const MAX_WIDGET_HEADLINES = 3;

const MAX_WATCHLIST_ROWS = 6;

export interface Headline {
  title: string;
  source: string;
  link: string;
  publishedAt: number;
}

export interface WidgetInput {
  /** The watchlist, in its order. */
  tickers: Ticker[];
  getQuote(tickerId: string): Quote | undefined;
  /** Newest first. */
  headlines: Headline[];
  palette: WidgetPalette;
  locale: string;
  tzOffsetMin: number;
  nowMs: number;
}

type FormatTime = (timeMs: number, displayAt: number) => string;

/** Returns a formatter that gives hh:mm on the day of `displayAt`, and otherwise the date. */
function createTimeFormatter({ locale, tzOffsetMin }: WidgetInput): FormatTime {
  const dateFormat = new Intl.DateTimeFormat(locale, {
    month: "short",
    day: "numeric",
    timeZone: "UTC",
  });
  return (timeMs, displayAt) =>
    timeMs >= getLocalMidnightMs(displayAt, tzOffsetMin)
      ? formatClockTime(timeMs, tzOffsetMin)
      : dateFormat.format(timeMs + tzOffsetMin * MINUTE_MS);
}

function applyAge(
  ticker: FormattedTicker,
  quote: Quote | undefined,
  displayAt: number,
  formatTime: FormatTime,
): WidgetTicker {
  if (!quote) return { ...ticker, time: "", caption: "No price yet", isDimmed: false };
  const time = formatTime(quote.updatedAt, displayAt);
  const maxAgeMs = quote.isMarketClosed ? DIM_CLOSED_AFTER_MS : DIM_AFTER_MS;
  const isDimmed = quote.stale || displayAt - quote.updatedAt >= maxAgeMs;
  return { ...ticker, time, caption: `as of ${time}`, isDimmed };
}

function formatHeadline(
  headline: Headline,
  displayAt: number,
  formatTime: FormatTime,
): WidgetHeadline {
  const { title, source, link, publishedAt } = headline;
  const url = buildDeepLink(getArticlePath(link));
  return { title, source, url, time: formatTime(publishedAt, displayAt) };
}

/**
 * Builds the timelines of all four widgets. A widget cannot fetch, so its later entries repeat the
 * same data, dimmed once it is old and dated after midnight.
 */
export function buildWidgetSnapshot(input: WidgetInput): WidgetSnapshot {
  const { getQuote, palette, locale, nowMs } = input;
  const formatTime = createTimeFormatter(input);
  const tickers = input.tickers.map((ticker) =>
    formatWidgetTicker(ticker, getQuote(ticker.id), locale),
  );
  const nextMidnightMs = getLocalMidnightMs(nowMs, input.tzOffsetMin) + DAY_MS;
  const displayTimes = new Set([
    nowMs,
    nowMs + DIM_AFTER_MS,
    nowMs + DIM_CLOSED_AFTER_MS,
    nextMidnightMs,
  ]);
  const priceEntries = [...displayTimes]
    .sort((a, b) => a - b)
    .map((displayAt) => ({
      displayAt,
      tickers: tickers.map((ticker) =>
        applyAge(ticker, getQuote(ticker.id), displayAt, formatTime),
      ),
    }));

  const url = buildDeepLink("/");
  const buildTimeline = <Props>(
    getProps: (tickers: WidgetTicker[]) => Props,
  ): TimelineEntry<Props>[] =>
    priceEntries.map((entry) => ({ displayAt: entry.displayAt, props: getProps(entry.tickers) }));

  return {
    timelines: {
      TickerWidget: buildTimeline((all) => ({
        palette,
        url,
        showsChart: false,
        ...serializeTickers(all.map((ticker) => ({ ...ticker, points: [] }))),
      })),
      ChartWidget: buildTimeline((all) => ({
        palette,
        url,
        showsChart: true,
        ...serializeTickers(all),
      })),
      WatchlistWidget: buildTimeline((all) => ({
        palette,
        url,
        tickers: all.slice(0, MAX_WATCHLIST_ROWS),
      })),
      NewsWidget: [nowMs, nextMidnightMs].map((displayAt) => ({
        displayAt,
        props: {
          palette,
          url: buildDeepLink("/news"),
          headlines: input.headlines
            .slice(0, MAX_WIDGET_HEADLINES)
            .map((headline) => formatHeadline(headline, displayAt, formatTime)),
        },
      })),
    },
    symbolOptions: tickers.map(({ id, symbol, name }) => ({
      name: symbol,
      subtitle: name,
      value: id,
    })),
  };
}
