import { useRouter } from "expo-router";
import { type ReactElement, useState } from "react";
import { CircleButton } from "@/components/ui/CircleButton";
import { Screen } from "@/components/ui/Screen";
import { TabHeader } from "@/components/ui/TabHeader";
import { useHoldingsVisibility } from "@/hooks/useHoldingsLock";
import { useHoldings, useIsAwaitingPrices } from "@/hooks/usePortfolio";
import { useQuoteSubscription } from "@/hooks/useQuote";
import { AddHoldingSheet } from "./AddHoldingSheet";
import { EmptyPortfolio } from "./EmptyPortfolio";
import { HideBalancesButton } from "./HideBalancesButton";
import { HoldingsGate } from "./HoldingsGate";
import { PositionList } from "./PositionList";
import { MANAGE_PATH } from "./portfolioRoutes";

export function PortfolioScreen(): ReactElement {
  const router = useRouter();
  const holdings = useHoldings();
  const isVisible = useHoldingsVisibility() === "visible";
  const [isAdding, setIsAdding] = useState(false);
  useQuoteSubscription(holdings.map(({ ticker }) => ticker.id));
  const isAwaitingPrices = useIsAwaitingPrices(holdings.length);
  const hasHoldings = holdings.length > 0;

  return (
    <Screen>
      <TabHeader title="Portfolio">
        {isVisible && hasHoldings && <HideBalancesButton />}
        <CircleButton
          icon="dots-horizontal"
          label="Manage holdings"
          onPress={() => router.navigate(MANAGE_PATH)}
        />
        {isVisible && hasHoldings && (
          <CircleButton icon="plus" label="Add holding" onPress={() => setIsAdding(true)} />
        )}
      </TabHeader>
      <HoldingsGate>
        {hasHoldings ? (
          <PositionList holdings={holdings} isAwaitingPrices={isAwaitingPrices} />
        ) : (
          <EmptyPortfolio onAdd={() => setIsAdding(true)} />
        )}
      </HoldingsGate>
      {isAdding && <AddHoldingSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
