import { useEffect, useState } from "react";
import {
  catchError,
  defer,
  filter,
  map,
  merge,
  type Observable,
  of,
  Subject,
  skip,
  startWith,
  switchMap,
  takeWhile,
  timeout,
} from "rxjs";
import type { PlanList } from "@/core/billing/plan";
import { SECOND_MS } from "@/core/time/clock";
import type { Billing } from "@/services/billingService";
import { useServices } from "./useRuntime";

const LOAD_TIMEOUT_MS = 20 * SECOND_MS;

export type PlansState =
  { status: "loading" | "unavailable" } | { status: "ready"; plans: PlanList };

function observePlans(billing: Billing): Observable<PlansState> {
  return defer(billing.getPlans).pipe(
    timeout(LOAD_TIMEOUT_MS),
    map((plans): PlansState => ({ status: "ready", plans })),
    catchError(() => of<PlansState>({ status: "unavailable" })),
    startWith<PlansState>({ status: "loading" }),
  );
}

/** Loads the plans, and tries again when the phone reconnects or `reloadPlans` is called. */
export function usePlans(): { plansState: PlansState; reloadPlans: () => void } {
  const { billing, device } = useServices();
  const [plansState, setPlansState] = useState<PlansState>({ status: "loading" });
  const [reloads$] = useState(() => new Subject<void>());

  useEffect(() => {
    const reconnections$ = device.isOnline$.pipe(skip(1), filter(Boolean));
    const subscription = merge(reloads$, reconnections$)
      .pipe(
        startWith(null),
        switchMap(() => observePlans(billing)),
        takeWhile((state) => state.status !== "ready", true),
      )
      .subscribe(setPlansState);
    return () => subscription.unsubscribe();
  }, [billing, device, reloads$]);

  return { plansState, reloadPlans: () => reloads$.next() };
}
