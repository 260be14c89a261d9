import { formatNumber } from "../format/formatNumber";
import { getCurrencyFractionDigits } from "../format/formatPrice";
import type { Period, Plan, PlanId } from "./plan";

const MONTHS_PER_YEAR = 12;
const DAYS_PER_WEEK = 7;
const RENEWAL_NOTICE = "Renews automatically unless canceled at least 24 hours in advance.";

export const NAME_BY_PLAN: Record<PlanId, string> = {
  weekly: "Weekly",
  monthly: "Monthly",
  yearly: "Yearly",
};

const UNIT_BY_PLAN: Record<PlanId, Period["unit"]> = {
  weekly: "week",
  monthly: "month",
  yearly: "year",
};

export interface PlanText {
  name: string;
  badge?: string;
  detail: string;
  /** Follows the price: "a week". */
  pricePeriod: string;
  buttonLabel: string;
  renewalTerms: string;
}

/** StoreKit can report one week as seven days. */
function formatPeriod({ unit, count }: Period): string {
  if (unit === "day" && count % DAYS_PER_WEEK === 0) {
    return formatPeriod({ unit: "week", count: count / DAYS_PER_WEEK });
  }
  return `${count} ${unit}${count === 1 ? "" : "s"}`;
}

/** Compares with twelve monthly payments, and rounds down so that it never overstates. */
function getSavingsBadge(yearlyPlan: Plan, plans: Plan[]): string | undefined {
  const monthlyPlan = plans.find((plan) => plan.id === "monthly");
  if (!monthlyPlan) return undefined;
  const savingsPct = Math.floor(
    100 - (100 * yearlyPlan.price) / (monthlyPlan.price * MONTHS_PER_YEAR),
  );
  return savingsPct > 0 ? `Save ${savingsPct}%` : undefined;
}

function formatMonthlyEquivalent({ price, currency }: Plan, locale: string): string {
  const fractionDigits = getCurrencyFractionDigits(currency);
  return formatNumber(price / MONTHS_PER_YEAR, {
    locale,
    currency,
    minFractionDigits: fractionDigits,
    maxFractionDigits: fractionDigits,
  });
}

/** Returns the paywall's text for `plan`, which is one of `plans`. */
export function buildPlanText(plan: Plan, plans: Plan[], locale: string): PlanText {
  const name = NAME_BY_PLAN[plan.id];
  const frequency = name.toLowerCase();
  const pricePeriod = `a ${UNIT_BY_PLAN[plan.id]}`;
  const billedPrice = `${plan.displayPrice} ${pricePeriod}`;

  if (plan.trial) {
    const trialLength = formatPeriod(plan.trial);
    return {
      name,
      pricePeriod,
      badge: "Free trial",
      detail: `${trialLength} free, then billed ${frequency}`,
      buttonLabel: trialLength === "1 week" ? "Start free week" : "Start free trial",
      renewalTerms: `${trialLength} free, then ${billedPrice}. ${RENEWAL_NOTICE}`,
    };
  }

  const isYearly = plan.id === "yearly";
  return {
    name,
    pricePeriod,
    badge: isYearly ? getSavingsBadge(plan, plans) : undefined,
    detail: isYearly
      ? `${formatMonthlyEquivalent(plan, locale)} a month, billed yearly`
      : `Billed ${frequency}`,
    buttonLabel: `Subscribe for ${billedPrice}`,
    renewalTerms: `${billedPrice}. ${RENEWAL_NOTICE}`,
  };
}
