import { useStore } from "zustand";
import { formatSubscriptionStatus } from "@/core/billing/formatSubscriptionStatus";
import { NAME_BY_PLAN } from "@/core/billing/planText";
import { MINUTE_MS } from "@/core/time/clock";
import { useNowMs } from "./useNowMs";
import { useRuntime } from "./useRuntime";

export interface SubscriptionSummary {
  planName: string;
  status: string;
}

/** Returns null on the free plan. */
export function useSubscriptionSummary(): SubscriptionSummary | null {
  const { services, stores } = useRuntime();
  const entitlement = useStore(stores.entitlement);
  const nowMs = useNowMs(MINUTE_MS);
  if (entitlement.plan === "none") return null;
  return {
    planName: NAME_BY_PLAN[entitlement.plan],
    status: formatSubscriptionStatus(entitlement, nowMs, services.device.getTzOffsetMin),
  };
}
