export const PLAN_IDS = ["weekly", "monthly", "yearly"] as const;
export type PlanId = (typeof PLAN_IDS)[number];

/** The App Store Connect products. They belong to one subscription group. */
export const PRODUCT_ID_BY_PLAN: Record<PlanId, string> = {
  weekly: "app.skerry.pro.weekly",
  monthly: "app.skerry.pro.monthly",
  yearly: "app.skerry.pro.yearly",
};

export interface Period {
  unit: "day" | "week" | "month" | "year";
  count: number;
}

export interface Plan {
  id: PlanId;
  /** The billed price, as the App Store formats it. */
  displayPrice: string;
  price: number;
  /** ISO 4217 code. */
  currency: string;
  /** Null unless the plan has a free trial and the customer is eligible for it. */
  trial: Period | null;
}

export type PlanList = [Plan, ...Plan[]];

export function findPlanId(productId: string): PlanId | undefined {
  return PLAN_IDS.find((planId) => PRODUCT_ID_BY_PLAN[planId] === productId);
}
