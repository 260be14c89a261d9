import type { ReactElement } from "react";
import { CircleButton } from "@/components/ui/CircleButton";
import { useIsBalanceHidden } from "@/hooks/usePortfolio";
import { useStores } from "@/hooks/useRuntime";

export function HideBalancesButton(): ReactElement {
  const { portfolioPreferences } = useStores();
  const isHidden = useIsBalanceHidden();
  return (
    <CircleButton
      icon={isHidden ? "eye-off-outline" : "eye-outline"}
      label={isHidden ? "Show balances" : "Hide balances"}
      onPress={() => portfolioPreferences.setState({ isBalanceHidden: !isHidden })}
    />
  );
}
