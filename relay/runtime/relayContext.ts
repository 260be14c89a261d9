import type { Logger } from "pino";
import type { Clock } from "@/core/time/clock";
import type { Database } from "@/relay/database/createDatabase";
import type { Counters } from "@/relay/runtime/createCounters";

/** What every part of the relay depends on. */
export interface RelayContext {
  clock: Clock;
  database: Database;
  logger: Logger;
  counters: Counters;
}
