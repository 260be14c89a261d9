import { useRouter } from "expo-router";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Skeleton } from "@/components/ui/Skeleton";
import { formatCount } from "@/core/portfolio/formatFigures";
import type { Valuation } from "@/core/portfolio/valuation";
import { getDisplaySymbol } from "@/core/prices/getDisplaySymbol";
import { useAppTheme } from "@/hooks/useAppTheme";
import { useIsLargeText } from "@/hooks/useIsLargeText";
import { useFigureFormatter } from "@/hooks/usePortfolio";
import { useLocale } from "@/hooks/useRuntime";
import { CardRow, type CardRowEdges } from "./CardRow";
import { FigureColumns } from "./FigureColumns";
import { ProfitText } from "./ProfitText";
import { getHoldingPath } from "./portfolioRoutes";

export interface PositionRowProps extends CardRowEdges {
  valuation: Valuation;
  /** The row's slice in its currency's allocation ring. */
  sliceIndex: number;
  /** Shows today's P/L instead of the total P/L. */
  isToday: boolean;
  isAwaitingPrices: boolean;
}

export const PositionRow = memo(function PositionRow({
  valuation: { position, currency, figures, isStale },
  sliceIndex,
  isToday,
  isAwaitingPrices,
  ...edges
}: PositionRowProps): ReactElement {
  const router = useRouter();
  const locale = useLocale();
  const { colors, seriesColors } = useAppTheme();
  const isLargeText = useIsLargeText();
  const formatter = useFigureFormatter(currency);
  const { ticker, quantity, averageCost, lotCount } = position;
  const dotColor = figures ? seriesColors[sliceIndex] : colors.switchTrack;

  const pricedFigures = (
    <>
      <AppText variant="title" tone={isStale ? "muted" : "default"} isNumeric>
        {formatter.formatMoney(figures?.value)}
      </AppText>
      <AppText variant="secondary" tone="muted" style={!isLargeText && styles.profit}>
        {figures ? isToday && "Today " : "No price"}
        {figures && (
          <ProfitText currency={currency} figures={figures} isStale={isStale} isToday={isToday} />
        )}
      </AppText>
    </>
  );

  return (
    <CardRow
      {...edges}
      testID={`position-${ticker.id}`}
      onPress={() => router.navigate(getHoldingPath(ticker.id))}
    >
      <View style={[styles.dot, { backgroundColor: dotColor }]} />
      <FigureColumns
        labels={
          <>
            <AppText variant="title" numberOfLines={1}>
              {getDisplaySymbol(ticker.id)}
              {lotCount > 1 && (
                <AppText variant="secondary" tone="muted">
                  {`  ${formatCount(lotCount, "lot", locale)}`}
                </AppText>
              )}
            </AppText>
            <AppText variant="secondary" tone="muted">
              {formatter.formatPurchase(quantity, averageCost)}
            </AppText>
          </>
        }
        figures={
          !figures && isAwaitingPrices ? (
            <View style={[styles.skeletons, !isLargeText && styles.trailing]}>
              <Skeleton width={84} height={16} />
              <Skeleton width={120} height={13} />
            </View>
          ) : (
            pricedFigures
          )
        }
      />
    </CardRow>
  );
});

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: 5 },
  profit: { textAlign: "right" },
  skeletons: { paddingTop: 3, gap: 5 },
  trailing: { alignItems: "flex-end" },
});
