import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { Paywall } from "@/components/paywall/Paywall";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";

export default function PaywallScreen(): ReactElement {
  const { reason } = useLocalSearchParams<{ reason?: string }>();
  return (
    <Screen>
      <StackHeader title="Skerry Pro" isModal />
      <Paywall isLimitReached={reason === "limit"} />
    </Screen>
  );
}
