import { useState } from "react";
import type { PlanId } from "@/core/billing/plan";
import { type CheckoutOutcome, purchasePlan, restorePurchases } from "@/stores/billing/purchases";
import { useRuntime } from "./useRuntime";

export type CheckoutStatus = "idle" | "purchasing" | "restoring" | CheckoutOutcome;

export interface Checkout {
  status: CheckoutStatus;
  isBusy: boolean;
  startPurchase(planId: PlanId): Promise<void>;
  startRestore(): Promise<void>;
}

export function useCheckout(): Checkout {
  const runtime = useRuntime();
  const [status, setStatus] = useState<CheckoutStatus>("idle");
  return {
    status,
    isBusy: status === "purchasing" || status === "restoring",

    async startPurchase(planId) {
      setStatus("purchasing");
      setStatus(await purchasePlan(runtime, planId));
    },

    async startRestore() {
      setStatus("restoring");
      setStatus(await restorePurchases(runtime));
    },
  };
}
