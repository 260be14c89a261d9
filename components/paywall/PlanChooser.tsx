import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Skeleton } from "@/components/ui/Skeleton";
import { BUTTON_HEIGHT, CONTROL_RADIUS } from "@/constants/layout";
import { PLAN_IDS, type PlanList } from "@/core/billing/plan";
import { buildPlanText } from "@/core/billing/planText";
import type { Checkout } from "@/hooks/useCheckout";
import { useLocale } from "@/hooks/useRuntime";
import { CheckoutNotice } from "./CheckoutNotice";
import { PlanOption, PlanOptionSkeleton } from "./PlanOption";

interface PlanChooserProps {
  plans: PlanList;
  checkout: Checkout;
}

export function PlanChooser({ plans, checkout }: PlanChooserProps): ReactElement {
  const locale = useLocale();
  const [selectedPlan, setSelectedPlan] = useState(plans[0]);
  const { buttonLabel, renewalTerms } = buildPlanText(selectedPlan, plans, locale);
  const isPurchasing = checkout.status === "purchasing";
  return (
    <>
      <View role="radiogroup" aria-label="Plan" style={styles.group}>
        {plans.map((plan) => (
          <PlanOption
            key={plan.id}
            text={buildPlanText(plan, plans, locale)}
            displayPrice={plan.displayPrice}
            isSelected={plan === selectedPlan}
            isDisabled={checkout.isBusy}
            onSelect={() => setSelectedPlan(plan)}
          />
        ))}
      </View>
      <CheckoutNotice status={checkout.status} />
      <View style={styles.group}>
        <Button
          label={isPurchasing ? "Waiting for the App Store" : buttonLabel}
          isLoading={isPurchasing}
          isDisabled={checkout.status === "restoring"}
          onPress={() => checkout.startPurchase(selectedPlan.id)}
        />
        <AppText variant="secondary" tone="muted" isCentered style={styles.terms}>
          {renewalTerms}
        </AppText>
      </View>
    </>
  );
}

export function PlanChooserSkeleton(): ReactElement {
  return (
    <>
      <View accessible role="progressbar" aria-label="Loading plans" style={styles.group}>
        {PLAN_IDS.map((planId) => (
          <PlanOptionSkeleton key={planId} />
        ))}
      </View>
      <View style={[styles.group, styles.centered]}>
        <Skeleton width="100%" height={BUTTON_HEIGHT} radius={CONTROL_RADIUS} />
        <Skeleton width="86%" height={11} />
        <Skeleton width="60%" height={11} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: 10 },
  centered: { alignItems: "center" },
  terms: { fontSize: 12, lineHeight: 16 },
});
