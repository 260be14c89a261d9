import type { ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { hasDynamicIsland } from "@/core/island/hasDynamicIsland";
import { FREE_SECONDS_PER_DAY } from "@/core/island/registration";
import type { Checkout } from "@/hooks/useCheckout";
import { usePlans } from "@/hooks/usePlans";
import { useServices } from "@/hooks/useRuntime";
import { CheckoutNotice } from "./CheckoutNotice";
import { PaywallHero } from "./PaywallHero";
import { PlanChooser, PlanChooserSkeleton } from "./PlanChooser";
import { PlansUnavailable } from "./PlansUnavailable";

const FREE_MINUTES = FREE_SECONDS_PER_DAY / 60;

interface PlanOfferProps {
  checkout: Checkout;
  isLimitReached: boolean;
}

export function PlanOffer({ checkout, isLimitReached }: PlanOfferProps): ReactElement {
  const { plansState, reloadPlans } = usePlans();
  const hasIsland = hasDynamicIsland(useServices().device.getModelId(), useSafeAreaInsets().top);
  const proPlanText = hasIsland
    ? "Pro removes the limit."
    : "Pro removes the limit. This phone has no island, so prices show on the Lock Screen.";
  const freePlanText = isLimitReached
    ? `You have used today's ${FREE_MINUTES} free minutes.`
    : `The island runs free for ${FREE_MINUTES} minutes a day.`;
  return (
    <>
      <PaywallHero title={"Keep the island\non all day"} sentences={[freePlanText, proPlanText]} />
      {plansState.status === "loading" && <PlanChooserSkeleton />}
      {plansState.status === "unavailable" && <PlansUnavailable onRetry={reloadPlans} />}
      {plansState.status === "ready" ? (
        <PlanChooser plans={plansState.plans} checkout={checkout} />
      ) : (
        <CheckoutNotice status={checkout.status} />
      )}
    </>
  );
}
