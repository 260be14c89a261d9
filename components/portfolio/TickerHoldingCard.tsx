import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Touchable } from "@/components/ui/Touchable";
import type { Holding } from "@/core/portfolio/holding";
import { getDisplaySymbol } from "@/core/prices/getDisplaySymbol";
import type { Ticker } from "@/core/prices/ticker";
import { useHoldingsVisibility } from "@/hooks/useHoldingsLock";
import { useFigureFormatter, useHolding, useValuation } from "@/hooks/usePortfolio";
import { useRuntime } from "@/hooks/useRuntime";
import { authorizeHoldingsAccess } from "@/stores/portfolio/holdingsLock";
import { FigureColumns } from "./FigureColumns";
import { ProfitText } from "./ProfitText";
import { getHoldingPath } from "./portfolioRoutes";

interface TickerHoldingCardProps {
  ticker: Ticker;
}

/** While locked, every ticker gets the same card, so that it does not reveal which are held. */
export function TickerHoldingCard({ ticker }: TickerHoldingCardProps): ReactElement | null {
  const runtime = useRuntime();
  const holding = useHolding(ticker.id);
  if (useHoldingsVisibility() === "visible") return holding ? <HeldCard holding={holding} /> : null;
  return (
    <ListGroup>
      <ListRow
        icon="lock-outline"
        title="Holdings are locked"
        value="Unlock"
        onPress={() => authorizeHoldingsAccess(runtime)}
      />
    </ListGroup>
  );
}

function HeldCard({ holding }: { holding: Holding }): ReactElement {
  const router = useRouter();
  const { position, currency, figures, isStale } = useValuation(holding);
  const formatter = useFigureFormatter(currency);
  const tickerId = holding.ticker.id;
  return (
    <Touchable onPress={() => router.navigate(getHoldingPath(tickerId))}>
      <Card style={styles.card}>
        <FigureColumns
          labels={
            <>
              <AppText variant="secondary" tone="muted">
                Your holding
              </AppText>
              <AppText variant="title" isNumeric>
                {formatter.formatQuantity(position.quantity)} {getDisplaySymbol(tickerId)}
              </AppText>
            </>
          }
          figures={
            <>
              <ProfitText currency={currency} figures={figures} isStale={isStale} />
              <AppText variant="title" tone={isStale ? "muted" : "default"} isNumeric>
                {formatter.formatMoney(figures?.value)}
              </AppText>
            </>
          }
        />
        <Icon name="chevron-right" size={20} tone="muted" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: 12,
    paddingRight: 10,
    gap: 4,
  },
});
