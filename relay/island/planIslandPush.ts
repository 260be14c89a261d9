import { getBackoffMs } from "@/core/http/getBackoffMs";
import { type ActivityProps, buildActivityProps } from "@/core/island/buildActivityProps";
import { advanceRotation, getRotationIndex, getRotationIntervalMs } from "@/core/island/rotation";
import { type Quote, STALE_AFTER_MS } from "@/core/prices/quote";
import { HOUR_MS, SECOND_MS } from "@/core/time/clock";
import { convertToEpochSeconds } from "@/relay/apns/push";
import { type ActivityPush, buildEndPush, buildUpdatePush } from "@/relay/island/buildActivityPush";
import {
  deleteToken,
  expireSession,
  type Headline,
  type IslandSession,
  type IslandView,
} from "@/relay/island/islandSession";

const TAKEOVER_MS = 8 * SECOND_MS;
const LOADING_RETRY_MS = 400;
const MAX_DRIFT_MS = SECOND_MS;
const MAX_HIGH_PRIORITY_PER_HOUR = 10;
const PROBE_BACKOFF = { initialMs: 10 * SECOND_MS, maxMs: 30 * SECOND_MS };
const MAX_END_ATTEMPTS = 120;

export interface IslandQuotes {
  getQuote(tickerId: string, tzOffsetMin: number): Quote | undefined;
  /** Whether a usable quote is expected within moments. */
  isLoading(tickerId: string, quote: Quote | undefined): boolean;
}

export interface IslandPlan {
  session: IslandSession;
  push?: ActivityPush;
}

interface PlanInput {
  view: IslandView;
  /** In the order of `view.tickerIds`. */
  quotes: (Quote | undefined)[];
  nowMs: number;
}

function buildProps(
  { view, quotes, nowMs }: PlanInput,
  position: IslandSession["position"],
  news?: Headline,
): ActivityProps {
  const { tickerIds, pillMode, decimalSeparator, tzOffsetMin } = view;
  return buildActivityProps({
    tickerIds,
    getQuote: (tickerId) => quotes[tickerIds.indexOf(tickerId)],
    rotationIndex: getRotationIndex(tickerIds, position),
    pillMode,
    decimalSeparator,
    tzOffsetMin,
    nowMs,
    news,
  });
}

/** iOS discards an update whose timestamp is not later than that of the previous one. */
function getNextTimestampSec(session: IslandSession, nowMs: number): number {
  return Math.max(convertToEpochSeconds(nowMs), session.lastTimestampSec + 1);
}

function scheduleNextProbe({ probe }: IslandSession, nowMs: number): IslandSession["probe"] {
  if (!probe) return undefined;
  const attemptCount = probe.attemptCount + 1;
  return { nextAttemptAt: nowMs + getBackoffMs(attemptCount, PROBE_BACKOFF), attemptCount };
}

/** Keeps a steady rhythm, but restarts it after a delay so that missed pushes are not replayed. */
function getNextRotationAt({ nextRotationAt }: IslandSession, { view, nowMs }: PlanInput): number {
  if (nowMs < nextRotationAt) return nextRotationAt;
  const intervalMs = getRotationIntervalMs(view.tickerIds.length, view.rotateSec);
  return (nowMs - nextRotationAt > MAX_DRIFT_MS ? nowMs : nextRotationAt) + intervalMs;
}

function getNextStaleAt({ quotes, nowMs }: PlanInput): number | undefined {
  const staleTimes = quotes
    .map((quote) => (quote && !quote.isMarketClosed ? quote.updatedAt + STALE_AFTER_MS : 0))
    .filter((staleAt) => staleAt > nowMs);
  return staleTimes.length > 0 ? Math.min(...staleTimes) : undefined;
}

function planEnd(session: IslandSession, input: PlanInput): IslandPlan {
  const { view, nowMs } = input;
  if ((session.probe?.attemptCount ?? 0) >= MAX_END_ATTEMPTS) {
    return { session: deleteToken(session) };
  }
  // `end` needs content too, which the last shown ticker supplies if all were removed.
  const shownIds = session.position ? [session.position.tickerId] : [];
  const tickerIds = view.tickerIds.length > 0 ? view.tickerIds : shownIds;
  if (tickerIds.length === 0) return { session: deleteToken(session) };

  const props = buildProps({ ...input, view: { ...view, tickerIds } }, session.position);
  const timestampSec = getNextTimestampSec(session, nowMs);
  const probe = scheduleNextProbe(session, nowMs);
  return {
    session: { ...session, probe, lastTimestampSec: timestampSec },
    push: buildEndPush({ props, timestampSec, nowMs }),
  };
}

function planUpdate(session: IslandSession, input: PlanInput): IslandPlan {
  const { view, nowMs } = input;
  const { pendingNews } = session;
  const news = pendingNews && nowMs < pendingNews.expiresAt ? pendingNews : undefined;
  const isRotationDue = nowMs >= session.nextRotationAt && !news;
  const position = isRotationDue
    ? advanceRotation(view.tickerIds, session.position)
    : session.position;
  const props = buildProps(input, position, news);

  const staleTickerIds = view.tickerIds.filter((_, i) => props.tickers[i]?.status === "stale");
  const hasStaleChanged = view.tickerIds.some(
    (tickerId) => staleTickerIds.includes(tickerId) !== session.staleTickerIds.includes(tickerId),
  );
  const nextStaleAt = news ? undefined : getNextStaleAt(input);
  if (!isRotationDue && !news && !hasStaleChanged) return { session: { ...session, nextStaleAt } };

  const recentTimes = session.highPriorityTimes.filter((time) => time > nowMs - HOUR_MS);
  const isHighPriority =
    news !== undefined || (hasStaleChanged && recentTimes.length < MAX_HIGH_PRIORITY_PER_HOUR);
  const timestampSec = getNextTimestampSec(session, nowMs);
  return {
    // On this hot path, Object.assign is several times faster than a spread that adds keys.
    session: Object.assign({}, session, {
      position,
      nextRotationAt: news ? nowMs + TAKEOVER_MS : getNextRotationAt(session, input),
      nextStaleAt,
      pendingNews: undefined,
      probe: scheduleNextProbe(session, nowMs),
      lastTimestampSec: timestampSec,
      staleTickerIds,
      highPriorityTimes: isHighPriority ? [...recentTimes, nowMs] : recentTimes,
    }),
    push: buildUpdatePush({ props, timestampSec, nowMs }, isHighPriority ? 10 : 5),
  };
}

function postponeUpdate(session: IslandSession, nextRotationAt: number): IslandPlan {
  return { session: { ...session, nextRotationAt, nextStaleAt: undefined } };
}

/** Decides what to send to an island that is due, and returns its session after that push. */
export function planIslandPush(
  dueSession: IslandSession,
  view: IslandView,
  source: IslandQuotes,
  nowMs: number,
): IslandPlan {
  const session = expireSession(dueSession, view.tzOffsetMin, nowMs);
  const quotes = view.tickerIds.map((tickerId) => source.getQuote(tickerId, view.tzOffsetMin));
  const input = { view, quotes, nowMs };
  if (session.state !== "running") return planEnd(session, input);
  if (view.tickerIds.some((tickerId, index) => source.isLoading(tickerId, quotes[index]))) {
    return postponeUpdate(session, nowMs + LOADING_RETRY_MS);
  }
  // With no price at all, the phone keeps its last ones and dims them at their stale date.
  if (!quotes.some(Boolean)) return postponeUpdate(session, getNextRotationAt(session, input));
  return planUpdate(session, input);
}
