import type { ReactElement } from "react";
import { ScreenContent } from "@/components/ui/Screen";
import { useCheckout } from "@/hooks/useCheckout";
import { useSubscriptionSummary } from "@/hooks/useSubscriptionSummary";
import { ActiveSubscription } from "./ActiveSubscription";
import { PaywallLinks } from "./PaywallLinks";
import { PlanOffer } from "./PlanOffer";

interface PaywallProps {
  isLimitReached: boolean;
}

export function Paywall({ isLimitReached }: PaywallProps): ReactElement {
  const checkout = useCheckout();
  const subscription = useSubscriptionSummary();
  return (
    <ScreenContent>
      {subscription ? (
        <ActiveSubscription subscription={subscription} checkoutStatus={checkout.status} />
      ) : (
        <PlanOffer checkout={checkout} isLimitReached={isLimitReached} />
      )}
      <PaywallLinks checkout={checkout} />
    </ScreenContent>
  );
}
