import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { formatCalendarDate } from "@/core/portfolio/formatFigures";
import type { Lot } from "@/core/portfolio/holding";
import { valueLot } from "@/core/portfolio/valuation";
import type { Ticker } from "@/core/prices/ticker";
import { useFigureFormatter } from "@/hooks/usePortfolio";
import { useQuote } from "@/hooks/useQuote";
import { CardRow, type CardRowEdges } from "./CardRow";
import { FigureColumns } from "./FigureColumns";
import { ProfitText } from "./ProfitText";

interface LotRowProps extends CardRowEdges {
  ticker: Ticker;
  lot: Lot;
  onPress: () => void;
}

export function LotRow({ ticker, lot, ...rowProps }: LotRowProps): ReactElement {
  const quote = useQuote(ticker.id);
  const currency = quote?.currency ?? ticker.currency;
  const formatter = useFigureFormatter(currency);
  const figures = quote ? valueLot(lot, quote.price) : null;
  return (
    <CardRow {...rowProps} testID="lot">
      <View style={styles.content}>
        <FigureColumns
          labels={
            <>
              <AppText variant="title">
                {formatter.formatPurchase(lot.quantity, lot.costPerUnit)}
              </AppText>
              <AppText variant="secondary" tone="muted">
                {lot.purchaseDate ? formatCalendarDate(lot.purchaseDate) : "No date"}
              </AppText>
            </>
          }
          figures={
            <>
              <AppText variant="title" tone={quote?.stale ? "muted" : "default"} isNumeric>
                {formatter.formatMoney(figures?.value)}
              </AppText>
              {figures && (
                <ProfitText currency={currency} figures={figures} isStale={quote?.stale} />
              )}
            </>
          }
        />
        {lot.note && (
          <AppText variant="secondary" tone="muted" numberOfLines={2}>
            {lot.note}
          </AppText>
        )}
      </View>
    </CardRow>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: 1 },
});
