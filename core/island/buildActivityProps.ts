import { buildDeepLink, getArticlePath, getTickerPath } from "../deepLinks";
import type { DecimalSeparator } from "../format/decimalSeparator";
import { formatClockTime } from "../format/formatTime";
import { isQuoteStale } from "../prices/isQuoteStale";
import { type Quote, STALE_AFTER_MS } from "../prices/quote";
import { scaleSparkline } from "../widgets/scaleSparkline";
import type { ActivityProps, ActivityTicker, FeaturedTicker, TickerStatus } from "./activityProps";
import { QUOTE_FORMATTERS, type QuoteFormatter } from "./formatActivityQuote";
import type { PillMode } from "./registration";
import { getPayloadBytes, truncateForPayload } from "./truncateForPayload";

export { ACTIVITY_NAME, type ActivityProps } from "./activityProps";

// With six tickers, these limits keep a push under 4 KB when its alert repeats both texts.
const MAX_TITLE_BYTES = 360;
const MAX_SOURCE_BYTES = 64;
const MAX_URL_BYTES = 900;

const NEWS_TAB_PATH = "/news";

export interface ActivityInput {
  /** Island tickers in watchlist order; at least one. */
  tickerIds: readonly string[];
  getQuote(tickerId: string): Quote | undefined;
  /** Any non-negative integer; it wraps around `tickerIds`. */
  rotationIndex: number;
  pillMode: PillMode;
  decimalSeparator: DecimalSeparator;
  tzOffsetMin: number;
  nowMs: number;
  news?: { title: string; source: string; link: string };
}

function getTickerStatus(quote: Quote | undefined, nowMs: number): TickerStatus {
  if (!quote) return "noPrice";
  if (quote.stale || isQuoteStale(quote, nowMs)) return "stale";
  if (quote.isMarketClosed) return "closed";
  return quote.delayMin > 0 ? "delayed" : "live";
}

function buildTicker(
  tickerId: string,
  input: ActivityInput,
  formatter: QuoteFormatter,
): ActivityTicker {
  const quote = input.getQuote(tickerId);
  const texts = formatter.getPriceTexts(tickerId, quote);
  const { compactChange, direction } = formatter.getChangeTexts(quote?.changePct ?? null);
  const ticker: ActivityTicker = {
    symbol: texts.compactSymbol,
    price: texts.columnPrice,
    change: compactChange,
    direction,
    status: getTickerStatus(quote, input.nowMs),
  };
  if (quote && ticker.status === "stale") {
    ticker.time = formatClockTime(quote.updatedAt, input.tzOffsetMin);
  }
  return ticker;
}

function buildFeaturedTicker(
  tickerId: string,
  index: number,
  input: ActivityInput,
  formatter: QuoteFormatter,
): FeaturedTicker {
  const quote = input.getQuote(tickerId);
  const updatedAt = quote?.updatedAt ?? input.nowMs;
  const texts = formatter.getPriceTexts(tickerId, quote);
  const changeTexts = formatter.getChangeTexts(quote?.changePct ?? null);
  const { points, baseline } = scaleSparkline(quote?.sparkline ?? [], quote?.dayOpen ?? null);
  // Each field is listed, because spreading is several times slower on the relay's hot path.
  return {
    symbol: texts.symbol,
    name: texts.name,
    price: texts.price,
    change: changeTexts.change,
    direction: changeTexts.direction,
    compactSymbol: texts.compactSymbol,
    compactPrice: texts.compactPrice,
    compactChange: changeTexts.compactChange,
    points,
    baseline,
    index,
    status: getTickerStatus(quote, input.nowMs),
    time: quote ? formatClockTime(updatedAt, input.tzOffsetMin) : "",
    updatedAt,
    staleAt: updatedAt + STALE_AFTER_MS,
  };
}

/** A truncated link would be broken, so an over-long one opens the News tab instead. */
function buildArticleUrl(link: string): string {
  const url = buildDeepLink(getArticlePath(link));
  return getPayloadBytes(url) <= MAX_URL_BYTES ? url : buildDeepLink(NEWS_TAB_PATH);
}

export function buildActivityProps(input: ActivityInput): ActivityProps {
  const { tickerIds, rotationIndex, pillMode, news } = input;
  const featuredIndex = rotationIndex % tickerIds.length;
  const featuredId = tickerIds[featuredIndex];
  if (featuredId === undefined) {
    throw new RangeError(
      `rotationIndex ${rotationIndex} selects no ticker among ${tickerIds.length} tickerIds`,
    );
  }
  const formatter = QUOTE_FORMATTERS[input.decimalSeparator];
  const props: ActivityProps = {
    pillMode,
    tickers: tickerIds.map((tickerId) => buildTicker(tickerId, input, formatter)),
    featured: buildFeaturedTicker(featuredId, featuredIndex, input, formatter),
    url: news ? buildArticleUrl(news.link) : buildDeepLink(getTickerPath(featuredId)),
  };
  if (news) {
    props.news = {
      title: truncateForPayload(news.title, MAX_TITLE_BYTES),
      source: truncateForPayload(news.source, MAX_SOURCE_BYTES),
    };
  }
  return props;
}

/** Returns a bit mask in which bit n is set when `props.tickers[n]` is stale. */
export function getStaleMask(props: ActivityProps): number {
  return props.tickers.reduce(
    (mask, { status }, index) => (status === "stale" ? mask | (1 << index) : mask),
    0,
  );
}
