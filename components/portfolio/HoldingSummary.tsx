import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { EqualColumns } from "@/components/ui/EqualColumns";
import { MarketBadge } from "@/components/ui/MarketBadge";
import { getTickerSubtitle } from "@/constants/copy";
import { MISSING_VALUE } from "@/core/format/formatNumber";
import { formatQuotePrice } from "@/core/format/formatPrice";
import type { Holding } from "@/core/portfolio/holding";
import { useFigureFormatter, useIsAwaitingPrices, useValuation } from "@/hooks/usePortfolio";
import { useQuote } from "@/hooks/useQuote";
import { useLocale } from "@/hooks/useRuntime";
import { PriceCaveat } from "./PriceCaveat";
import { Statistic } from "./Statistic";
import { ValueHeadline } from "./ValueHeadline";

interface HoldingSummaryProps {
  holding: Holding;
}

export function HoldingSummary({ holding }: HoldingSummaryProps): ReactElement {
  const locale = useLocale();
  const quote = useQuote(holding.ticker.id);
  const { position, currency, figures, isStale } = useValuation(holding);
  const formatter = useFigureFormatter(currency);
  const isAwaitingPrices = useIsAwaitingPrices(1);
  return (
    <Card testID="holding-summary" style={styles.card}>
      <View>
        <View style={styles.nameRow}>
          <AppText variant="secondary" tone="muted" numberOfLines={1} style={styles.name}>
            {getTickerSubtitle(holding.ticker)}
          </AppText>
          <MarketBadge quote={quote} />
        </View>
        <ValueHeadline
          currency={currency}
          figures={figures}
          isStale={isStale}
          isAwaitingPrices={isAwaitingPrices}
        />
      </View>
      <PriceCaveat
        unpricedCount={0}
        staleCount={Number(isStale)}
        isAwaitingPrices={isAwaitingPrices}
      />
      <Divider bold />
      <EqualColumns>
        <Statistic label="Quantity" value={formatter.formatQuantity(position.quantity)} />
        <Statistic label="Price" value={quote ? formatQuotePrice(quote, locale) : MISSING_VALUE} />
      </EqualColumns>
      <EqualColumns>
        <Statistic label="Total cost" value={formatter.formatMoney(position.cost)} />
        <Statistic label="Average cost" value={formatter.formatUnitCost(position.averageCost)} />
      </EqualColumns>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 18, gap: 12 },
  nameRow: { flexDirection: "row", alignItems: "center", gap: 6 },
  name: { flexShrink: 1 },
});
