import { useRouter } from "expo-router";
import { type ReactElement, useState } from "react";
import { Button } from "@/components/ui/Button";
import { CircleButton } from "@/components/ui/CircleButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen, ScreenContent } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { getTickerPath } from "@/core/deepLinks";
import type { Holding, Lot } from "@/core/portfolio/holding";
import { getDisplaySymbol } from "@/core/prices/getDisplaySymbol";
import { useGoBack } from "@/hooks/useGoBack";
import { useHoldingsVisibility } from "@/hooks/useHoldingsLock";
import { useHolding } from "@/hooks/usePortfolio";
import { useQuoteSubscription } from "@/hooks/useQuote";
import { useRuntime } from "@/hooks/useRuntime";
import { deleteLots } from "@/stores/portfolio/lotActions";
import { AddHoldingSheet } from "./AddHoldingSheet";
import { EditLotSheet } from "./EditLotSheet";
import { HideBalancesButton } from "./HideBalancesButton";
import { HoldingsGate } from "./HoldingsGate";
import { LotList } from "./LotList";
import { SplitSheet } from "./SplitSheet";

type OpenSheet = { name: "add" | "split" } | { name: "edit"; lot: Lot };

interface HoldingScreenProps {
  tickerId: string;
}

export function HoldingScreen({ tickerId }: HoldingScreenProps): ReactElement {
  const router = useRouter();
  const runtime = useRuntime();
  const goBack = useGoBack();
  const holding = useHolding(tickerId);
  const isVisible = useHoldingsVisibility() === "visible";
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  useQuoteSubscription(holding ? [tickerId] : []);
  const symbol = getDisplaySymbol(tickerId);
  const closeSheet = (): void => setSheet(null);

  function deleteHeldLots(held: Holding, lots: Lot[]): void {
    closeSheet();
    deleteLots(runtime, { ticker: held.ticker, lots });
    if (lots.length === held.lots.length) goBack();
  }

  return (
    <Screen>
      <StackHeader title={isVisible ? symbol : "Portfolio"}>
        {isVisible && holding && (
          <>
            <HideBalancesButton />
            <CircleButton
              icon="chart-line"
              label="Show chart"
              onPress={() => router.navigate(getTickerPath(tickerId))}
            />
          </>
        )}
      </StackHeader>
      <HoldingsGate>
        {holding ? (
          <LotList
            holding={holding}
            onAdd={() => setSheet({ name: "add" })}
            onSplit={() => setSheet({ name: "split" })}
            onEdit={(lot) => setSheet({ name: "edit", lot })}
            onDelete={() => deleteHeldLots(holding, holding.lots)}
          />
        ) : (
          <ScreenContent>
            <EmptyState
              icon="chart-donut"
              title="No lots"
              message={`${symbol} is not in your portfolio.`}
            >
              <Button mode="tonal" label="Go back" onPress={goBack} />
            </EmptyState>
          </ScreenContent>
        )}
      </HoldingsGate>
      {holding && sheet?.name === "add" && (
        <AddHoldingSheet ticker={holding.ticker} onClose={closeSheet} />
      )}
      {holding && sheet?.name === "split" && <SplitSheet holding={holding} onClose={closeSheet} />}
      {holding && sheet?.name === "edit" && (
        <EditLotSheet
          ticker={holding.ticker}
          lot={sheet.lot}
          onDelete={() => deleteHeldLots(holding, [sheet.lot])}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
