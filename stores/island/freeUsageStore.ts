import { z } from "zod";
import {
  addRunningTime,
  createFreeUsage,
  type FreeUsage,
  freeUsageSchema,
  getFreeLimitAt,
  getFreeSecondsLeft,
} from "@/core/island/freeUsage";
import { FREE_SECONDS_PER_DAY } from "@/core/island/registration";
import type { PersistedStore, Persistence } from "@/stores/persistence/createPersistence";

const stateSchema = z.object({
  /** The time used until `countingSince`. */
  usage: freeUsageSchema,
  /** Null unless the island is running on the free plan. */
  countingSince: z.number().nullable(),
});

type FreeUsageState = z.infer<typeof stateSchema>;

export interface LocalTime {
  nowMs: number;
  tzOffsetMin: number;
}

/** Stores when counting began instead of a running total, so a killed app loses no time. */
export interface FreeUsageStore extends PersistedStore<FreeUsageState> {
  getSecondsLeft(time: LocalTime): number;
  /** Whether the run being counted has reached the limit, today or on an earlier day. */
  hasRunReachedLimit(time: LocalTime): boolean;
  setCounting(isCounting: boolean, time: LocalTime): void;
  setSecondsLeft(secondsLeft: number, time: LocalTime): void;
}

export function createFreeUsageStore(persistence: Persistence): FreeUsageStore {
  const store = persistence.createPersistedStore<FreeUsageState>({
    key: "freeUsage",
    version: 1,
    schema: stateSchema,
    initialState: { usage: createFreeUsage(FREE_SECONDS_PER_DAY, 0, 0), countingSince: null },
    isKeptOnReset: true,
  });

  function getCurrentUsage({ nowMs, tzOffsetMin }: LocalTime): FreeUsage {
    const { usage, countingSince } = store.getState();
    if (countingSince === null) return usage;
    return addRunningTime(usage, countingSince, nowMs, tzOffsetMin);
  }

  return {
    ...store,

    getSecondsLeft: (time) =>
      getFreeSecondsLeft(getCurrentUsage(time), time.nowMs, time.tzOffsetMin),

    hasRunReachedLimit({ nowMs, tzOffsetMin }) {
      const { usage, countingSince } = store.getState();
      return countingSince !== null && nowMs >= getFreeLimitAt(usage, countingSince, tzOffsetMin);
    },

    setCounting(isCounting, time) {
      if (isCounting === (store.getState().countingSince !== null)) return;
      const countingSince = isCounting ? time.nowMs : null;
      store.setState({ usage: getCurrentUsage(time), countingSince });
    },

    setSecondsLeft(secondsLeft, { nowMs, tzOffsetMin }) {
      const validSeconds = Math.min(Math.max(secondsLeft, 0), FREE_SECONDS_PER_DAY);
      store.setState(({ countingSince }) => ({
        usage: createFreeUsage(validSeconds, nowMs, tzOffsetMin),
        countingSince: countingSince === null ? null : nowMs,
      }));
    },
  };
}
