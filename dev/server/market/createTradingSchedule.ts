import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/core/time/clock";
import type { Instrument } from "./instruments";

/** How long before the simulation starts the latest session opened. */
export const INITIAL_SESSION_MS = 6 * HOUR_MS;

interface SessionHours {
  openHourUtc: number;
  closeHourUtc: number;
}

const NEW_YORK_HOURS: SessionHours = { openHourUtc: 14.5, closeHourUtc: 21 };
const HOURS_BY_EXCHANGE: Record<string, SessionHours> = {
  LSE: { openHourUtc: 8, closeHourUtc: 16.5 },
  GER: { openHourUtc: 8, closeHourUtc: 16.5 },
  JPX: { openHourUtc: 0, closeHourUtc: 6.5 },
};

export interface TradingSchedule {
  /** The offset of hourly bars from the full hour. */
  gridOffsetMs: number;
  /** Returns `timeMs` while the market trades, and otherwise the last instant that it did. */
  getLastTradeAt(timeMs: number): number;
  isOpen(timeMs: number): boolean;
  setOpen(isOpen: boolean, timeMs: number): void;
}

export function hasTradingSessions({ kind }: Instrument): boolean {
  return kind === "stock" || kind === "index";
}

function getLastWeekdayTradeAt(timeMs: number, hours: SessionHours): number {
  for (let dayMs = Math.floor(timeMs / DAY_MS) * DAY_MS; ; dayMs -= DAY_MS) {
    const isWeekend = new Date(dayMs).getUTCDay() % 6 === 0;
    if (!isWeekend && timeMs >= dayMs + hours.openHourUtc * HOUR_MS) {
      return Math.min(timeMs, dayMs + hours.closeHourUtc * HOUR_MS - 1);
    }
  }
}

/**
 * Stocks and indices follow weekday hours up to shortly before `startedAt`. From then on a market
 * stays open or closed until `setOpen`, so that the simulation behaves the same at any hour.
 */
export function createTradingSchedule(instrument: Instrument, startedAt: number): TradingSchedule {
  const hasSessions = hasTradingSessions(instrument);
  const hours = HOURS_BY_EXCHANGE[instrument.exchange ?? ""] ?? NEW_YORK_HOURS;
  const gridOffsetMs = hasSessions ? (hours.openHourUtc % 1) * HOUR_MS : 0;
  const startHourMs = Math.floor(startedAt / HOUR_MS) * HOUR_MS + gridOffsetMs;
  const changes = [{ changedAt: startHourMs - INITIAL_SESSION_MS, isOpen: true }];
  if (instrument.isClosedByDefault) {
    changes.push({ changedAt: startHourMs - 90 * MINUTE_MS, isOpen: false });
  }

  function getLastTradeAt(timeMs: number): number {
    const change = changes.findLast(({ changedAt }) => changedAt <= timeMs);
    if (!change) return hasSessions ? getLastWeekdayTradeAt(timeMs, hours) : timeMs;
    return change.isOpen ? timeMs : getLastTradeAt(change.changedAt - 1);
  }

  return {
    gridOffsetMs,
    getLastTradeAt,
    isOpen: (timeMs) => getLastTradeAt(timeMs) === timeMs,
    setOpen: (isOpen, timeMs) => changes.push({ changedAt: timeMs, isOpen }),
  };
}
