import { EMPTY, interval, type Subscription, switchMap } from "rxjs";
import { SECOND_MS } from "@/core/time/clock";
import { observeStore } from "../observeStore";
import type { Runtime } from "../runtime";

const RETRY_INTERVAL_MS = 5 * SECOND_MS;

export function startWriteRetry({ persistence }: Runtime): Subscription {
  return observeStore(persistence.status, (status) => status.hasWriteError)
    .pipe(switchMap((hasWriteError) => (hasWriteError ? interval(RETRY_INTERVAL_MS) : EMPTY)))
    .subscribe(() => persistence.flushWrites());
}
