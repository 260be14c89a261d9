import type { Entitlement } from "@/core/billing/entitlement";
import type { PlanId, PlanList } from "@/core/billing/plan";

type StoreFailure = "cancelled" | "offline" | "failed";

export type PurchaseResult =
  | { outcome: "purchased"; entitlement: Entitlement }
  /** A pending purchase, such as Ask to Buy, completes later through `onChange`. */
  | { outcome: "pending" | "notAllowed" | "unverified" | StoreFailure };

export type RestoreResult =
  | { outcome: "restored"; entitlement: Entitlement }
  | { outcome: "nothingToRestore" | StoreFailure };

export interface Billing {
  /** Rejects when the App Store is unreachable or offers no plan. */
  getPlans(): Promise<PlanList>;
  /** Never rejects. */
  purchasePlan(planId: PlanId): Promise<PurchaseResult>;
  /** Asks the customer to authenticate, so only a button may call it. Never rejects. */
  restorePurchases(): Promise<RestoreResult>;
  getEntitlement(): Promise<Entitlement>;
  /** Reports a renewal, refund or purchase made outside the app. Returns the unsubscriber. */
  onChange(listener: () => void): () => void;
}
