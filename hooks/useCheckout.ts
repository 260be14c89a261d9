import { useState } from "react";
import type { PlanId } from "@/core/billing/plan";
import { type CheckoutOutcome, purchasePlan, restorePurchases } from "@/stores/billing/purchases";
import { useRuntime } from "./useRuntime";

export type CheckoutStatus = "idle" | "purchasing" | "restoring" | CheckoutOutcome;

export interface Checkout {
  status: CheckoutStatus;
  isBusy: boolean;
  startPurchase(planId: PlanId): void;
  startRestore(): void;
}

export function useCheckout(): Checkout {
  const runtime = useRuntime();
  const [status, setStatus] = useState<CheckoutStatus>("idle");
  return {
    status,
    isBusy: status === "purchasing" || status === "restoring",

    startPurchase(planId) {
      setStatus("purchasing");
      purchasePlan(runtime, planId).then(setStatus);
    },

    startRestore() {
      setStatus("restoring");
      restorePurchases(runtime).then(setStatus);
    },
  };
}
