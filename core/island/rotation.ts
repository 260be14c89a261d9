import { SECOND_MS } from "../time/clock";

const SINGLE_TICKER_INTERVAL_SEC = 10;

/** The ticker that the pill shows, and its index when it was selected. */
export interface RotationPosition {
  tickerId: string;
  index: number;
}

/** Returns the time between two updates. One ticker does not rotate, so it only needs prices. */
export function getRotationIntervalMs(tickerCount: number, rotateSec: number): number {
  return (tickerCount > 1 ? rotateSec : SINGLE_TICKER_INTERVAL_SEC) * SECOND_MS;
}

/** Returns the index of the shown ticker or, if it was removed, of the one that replaced it. */
export function getRotationIndex(tickerIds: string[], position: RotationPosition | null): number {
  if (!position) return 0;
  const index = tickerIds.indexOf(position.tickerId);
  if (index >= 0) return index;
  return position.index < tickerIds.length ? position.index : 0;
}

/** Returns the position after `position`, which is null before the first update. */
export function advanceRotation(
  tickerIds: string[],
  position: RotationPosition | null,
): RotationPosition | null {
  const step = position && tickerIds.includes(position.tickerId) ? 1 : 0;
  const index = (getRotationIndex(tickerIds, position) + step) % tickerIds.length;
  const tickerId = tickerIds[index];
  return tickerId === undefined ? null : { tickerId, index };
}
