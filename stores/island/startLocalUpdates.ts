import { EMPTY, type Observable, type Subscription, switchMap, tap } from "rxjs";
import { shallow } from "zustand/shallow";
import { type ActivityProps, getStaleMask } from "@/core/island/buildActivityProps";
import { getRunningActivity } from "@/core/island/islandSession";
import { markPricesStale } from "@/core/island/markPricesStale";
import { getRotationIntervalMs } from "@/core/island/rotation";
import { SECOND_MS } from "@/core/time/clock";
import { observeStore } from "../observeStore";
import type { Runtime } from "../runtime";
import { getIslandTickerIds } from "../watchlist/watchlistStore";
import { buildLocalContent, createActivityContent } from "./buildLocalContent";
import { observeForegroundTicks } from "./observeForegroundTicks";

/** The relay pushes at least every 10 seconds. */
const PUSH_TIMEOUT_MS = 15 * SECOND_MS;

/** expo-widgets has no event for a push, and reading the content blocks the JavaScript thread. */
const READ_INTERVAL_MS = 5 * SECOND_MS;

/** Differs between consecutive updates. iOS returns props with their keys in any order. */
function getContentKey(props: ActivityProps): string {
  return `${props.featured.index}|${props.featured.updatedAt}|${getStaleMask(props)}`;
}

function hasSameTickers(a: ActivityProps, b: ActivityProps): boolean {
  const getSymbols = ({ tickers }: ActivityProps): string[] => tickers.map(({ symbol }) => symbol);
  return shallow(getSymbols(a), getSymbols(b));
}

/** True when pushes arrived while the app was suspended, and it has fetched nothing since. */
function isNewerThanQuotes({ stores }: Runtime, { featured }: ActivityProps): boolean {
  const { quotesById } = stores.quotes.getState();
  return (
    featured.status !== "noPrice" &&
    getIslandTickerIds(stores.watchlist.getState().items).every(
      (tickerId) => (quotesById[tickerId]?.updatedAt ?? 0) < featured.updatedAt,
    )
  );
}

/** Advances the rotation by `rotationStep`, unless that would replace prices with older ones. */
function buildNextProps(
  runtime: Runtime,
  displayed: ActivityProps,
  rotationStep: number,
): ActivityProps {
  const { index, staleAt } = displayed.featured;
  const localProps = buildLocalContent(runtime, index).props;
  if (!hasSameTickers(displayed, localProps) || !isNewerThanQuotes(runtime, displayed)) {
    return buildLocalContent(runtime, index + rotationStep).props;
  }
  const { isOnline } = runtime.stores.quotes.getState();
  const isCurrent = isOnline && runtime.services.clock.getNowMs() < staleAt;
  const { featured, tickers } = isCurrent ? displayed : markPricesStale(displayed);
  return { ...localProps, featured, tickers };
}

function runLocalUpdates(runtime: Runtime, activityId: string): Observable<unknown> {
  const { services, stores } = runtime;
  let knownProps: ActivityProps | null = null;
  let lastReadAt = 0;
  let lastPushAt = 0;
  let lastRotationAt = 0;

  function readProps(nowMs: number): void {
    const props = services.liveActivity.getActivityProps(activityId);
    if (props && (!knownProps || getContentKey(props) !== getContentKey(knownProps))) {
      lastPushAt = nowMs;
      lastRotationAt = nowMs;
    }
    knownProps = props;
    lastReadAt = nowMs;
  }

  /** Returns the props that the island shows afterwards. */
  function updateIfDue(displayed: ActivityProps, nowMs: number): ActivityProps {
    const { isOnline, isConnecting } = stores.quotes.getState();
    if (isOnline && (isConnecting || nowMs - lastPushAt < PUSH_TIMEOUT_MS)) return displayed;

    const { rotateSec } = stores.islandSettings.getState();
    const intervalMs = getRotationIntervalMs(displayed.tickers.length, rotateSec);
    const isRotationDue = nowMs - lastRotationAt >= intervalMs;
    const props = buildNextProps(runtime, displayed, isRotationDue ? 1 : 0);
    if (!isRotationDue && getStaleMask(props) === getStaleMask(displayed)) return displayed;

    if (isRotationDue) lastRotationAt = nowMs;
    services.liveActivity.updateActivity(activityId, createActivityContent(props, nowMs));
    return props;
  }

  return observeForegroundTicks(services.device).pipe(
    tap((event) => {
      const nowMs = services.clock.getNowMs();
      if (event === "foreground" || nowMs - lastReadAt >= READ_INTERVAL_MS) readProps(nowMs);
      if (!knownProps) return;
      knownProps = updateIfDue(knownProps, nowMs);
      const isStale = getStaleMask(knownProps) !== 0;
      stores.islandSession.dispatchEvent({ type: "contentChanged", isStale });
    }),
  );
}

/**
 * Updates the island from the app's own quotes while the app is open and pushes do not arrive, so
 * that old prices dim on time. It also keeps the session's "stale" state in step with the display.
 */
export function startLocalUpdates(runtime: Runtime): Subscription {
  return observeStore(runtime.stores.islandSession, (session) => getRunningActivity(session)?.id)
    .pipe(switchMap((activityId) => (activityId ? runLocalUpdates(runtime, activityId) : EMPTY)))
    .subscribe();
}
