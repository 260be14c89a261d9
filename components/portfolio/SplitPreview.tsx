import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { EqualColumns } from "@/components/ui/EqualColumns";
import { MISSING_VALUE } from "@/core/format/formatNumber";
import { type Holding, type Lot, replaceLotsById } from "@/core/portfolio/holding";
import { aggregatePosition } from "@/core/portfolio/position";
import { useAppTheme } from "@/hooks/useAppTheme";
import { useFigureFormatter } from "@/hooks/usePortfolio";
import { Statistic } from "./Statistic";

interface SplitPreviewProps {
  holding: Holding;
  changedLots: Lot[] | undefined;
}

export function SplitPreview({ holding, changedLots }: SplitPreviewProps): ReactElement {
  const { colors } = useAppTheme();
  const { ticker, lots } = holding;
  const formatter = useFigureFormatter(ticker.currency);

  function describeLots(describedLots: Lot[]): string {
    const { quantity, averageCost } = aggregatePosition({ ticker, lots: describedLots });
    return formatter.formatPurchase(quantity, averageCost);
  }

  return (
    <View style={[styles.preview, { backgroundColor: colors.background }]}>
      <EqualColumns>
        <Statistic label="Before" value={describeLots(lots)} />
        <Statistic
          label="After"
          value={changedLots ? describeLots(replaceLotsById(lots, changedLots)) : MISSING_VALUE}
        />
      </EqualColumns>
      <AppText variant="secondary" tone="muted">
        Your total cost stays the same.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { borderRadius: 16, padding: 14, gap: 6 },
});
