import type { PlanId } from "@/core/billing/plan";
import type { PurchaseResult, RestoreResult } from "@/services/billingService";
import type { Runtime } from "../runtime";

export type CheckoutOutcome = (PurchaseResult | RestoreResult)["outcome"];

/** Only a success changes the entitlement. */
function applyResult({ stores }: Runtime, result: PurchaseResult | RestoreResult): CheckoutOutcome {
  if ("entitlement" in result) stores.entitlement.setState(result.entitlement);
  return result.outcome;
}

export async function purchasePlan(runtime: Runtime, planId: PlanId): Promise<CheckoutOutcome> {
  return applyResult(runtime, await runtime.services.billing.purchasePlan(planId));
}

export async function restorePurchases(runtime: Runtime): Promise<CheckoutOutcome> {
  return applyResult(runtime, await runtime.services.billing.restorePurchases());
}
