import type { ReactElement } from "react";
import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import type { CheckoutStatus } from "@/hooks/useCheckout";
import { useGoBack } from "@/hooks/useGoBack";
import type { SubscriptionSummary } from "@/hooks/useSubscriptionSummary";
import { CheckoutNotice } from "./CheckoutNotice";
import { PaywallHero } from "./PaywallHero";

const TITLE_BY_STATUS: Partial<Record<CheckoutStatus, string>> = {
  purchased: "Welcome to Pro",
  restored: "Pro is restored",
};

interface ActiveSubscriptionProps {
  subscription: SubscriptionSummary;
  checkoutStatus: CheckoutStatus;
}

export function ActiveSubscription({
  subscription,
  checkoutStatus,
}: ActiveSubscriptionProps): ReactElement {
  const goBack = useGoBack();
  return (
    <>
      <PaywallHero
        title={TITLE_BY_STATUS[checkoutStatus] ?? "You have Pro"}
        sentences={["Your island has no daily limit.", "Thank you for supporting Skerry."]}
      />
      <ListGroup>
        <ListRow
          icon="check-decagram"
          title={`${subscription.planName} plan`}
          isTitleBold
          subtitle={subscription.status}
          accessory={<Badge label="Active" tone="primary" />}
        />
      </ListGroup>
      {checkoutStatus !== "pending" && <CheckoutNotice status={checkoutStatus} />}
      <Button label="Done" onPress={goBack} />
    </>
  );
}
