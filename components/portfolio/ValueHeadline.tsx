import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Skeleton } from "@/components/ui/Skeleton";
import type { Figures } from "@/core/portfolio/valuation";
import { useFigureFormatter } from "@/hooks/usePortfolio";
import { ProfitText } from "./ProfitText";

const MAX_LARGE_VALUE_LENGTH = 11;

interface ValueHeadlineProps {
  currency: string | null;
  figures: Figures | null;
  isStale: boolean;
  isAwaitingPrices: boolean;
}

/** A value with its total P/L and today's P/L. */
export function ValueHeadline({
  isAwaitingPrices,
  ...profitProps
}: ValueHeadlineProps): ReactElement {
  const { currency, figures, isStale } = profitProps;
  const valueText = useFigureFormatter(currency).formatMoney(figures?.value);
  if (!figures && isAwaitingPrices) {
    return (
      <View accessible aria-label="Loading prices" style={styles.skeletons}>
        <Skeleton width={176} height={32} />
        <Skeleton width={144} height={15} />
        <Skeleton width={100} height={13} />
      </View>
    );
  }
  return (
    <View accessible style={styles.headline}>
      <AppText
        variant={valueText.length > MAX_LARGE_VALUE_LENGTH ? "heading" : "screenTitle"}
        tone={isStale ? "muted" : "default"}
        isNumeric
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {valueText}
      </AppText>
      <ProfitText {...profitProps} style={styles.profit} />
      <AppText variant="secondary" tone="muted">
        Today <ProfitText {...profitProps} isToday />
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: 2 },
  profit: { fontSize: 15, lineHeight: 20 },
  skeletons: { paddingTop: 5, paddingBottom: 2, gap: 7 },
});
