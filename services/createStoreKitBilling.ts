import type { Entitlement } from "@/core/billing/entitlement";
import { type PlanId, PRODUCT_ID_BY_PLAN } from "@/core/billing/plan";
import { buildEntitlement, buildPlans, type StoreKit } from "@/core/billing/storeKit";
import type { Billing, PurchaseResult, RestoreResult } from "./billingService";

const OUTCOME_BY_FAILURE = { userCancelled: "cancelled", networkError: "offline" } as const;

export function createStoreKitBilling(storeKit: StoreKit): Billing {
  /** Never rejects: StoreKit keeps a transaction unfinished until a later call succeeds. */
  async function finishVerifiedTransactions(): Promise<void> {
    try {
      for (const { id, isVerified } of await storeKit.getUnfinishedTransactions()) {
        if (isVerified) await storeKit.finishTransaction(id);
      }
    } catch (error) {
      console.warn("could not finish StoreKit transactions", error);
    }
  }

  async function getEntitlement(): Promise<Entitlement> {
    const entitlement = buildEntitlement(await storeKit.getCurrentEntitlements());
    void finishVerifiedTransactions();
    return entitlement;
  }

  async function purchasePlan(planId: PlanId): Promise<PurchaseResult> {
    if (!storeKit.canMakePayments()) return { outcome: "notAllowed" };
    const result = await storeKit.purchaseProduct(PRODUCT_ID_BY_PLAN[planId]);
    if (result.status === "pending") return { outcome: "pending" };
    if (result.status !== "success") return { outcome: OUTCOME_BY_FAILURE[result.status] };
    const entitlement = buildEntitlement([result.transaction]);
    if (!entitlement.isPro) return { outcome: "unverified" };
    void finishVerifiedTransactions();
    return { outcome: "purchased", entitlement };
  }

  async function restorePurchases(): Promise<RestoreResult> {
    const status = await storeKit.syncTransactions();
    if (status !== "success") return { outcome: OUTCOME_BY_FAILURE[status] };
    const entitlement = await getEntitlement();
    return entitlement.isPro
      ? { outcome: "restored", entitlement }
      : { outcome: "nothingToRestore" };
  }

  return {
    getEntitlement,
    purchasePlan: (planId) => purchasePlan(planId).catch(() => ({ outcome: "failed" })),
    restorePurchases: () => restorePurchases().catch(() => ({ outcome: "failed" })),

    async getPlans() {
      const productIds = Object.values(PRODUCT_ID_BY_PLAN);
      const [firstPlan, ...otherPlans] = buildPlans(await storeKit.getProducts(productIds));
      if (!firstPlan) throw new Error(`no product found for ${productIds.join(", ")}`);
      return [firstPlan, ...otherPlans];
    },

    onChange(listener) {
      const subscription = storeKit.addListener("onTransactionUpdate", listener);
      return () => subscription.remove();
    },
  };
}
