import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import type { CurrencyGroup } from "@/core/portfolio/currencyGroup";
import { useFigureFormatter } from "@/hooks/usePortfolio";
import { getCurrencyName } from "./getCurrencyName";
import { PriceCaveat } from "./PriceCaveat";
import { ProfitText } from "./ProfitText";

interface CurrencyHeaderProps {
  group: CurrencyGroup;
  isAwaitingPrices: boolean;
}

/** The totals of a currency that the total card does not show. */
export function CurrencyHeader({ group, isAwaitingPrices }: CurrencyHeaderProps): ReactElement {
  const { currency, total, unpricedCount, staleCount, valuations } = group;
  const formatter = useFigureFormatter(currency);
  return (
    <View accessible role="heading" style={styles.header}>
      <View style={styles.totals}>
        <AppText variant="label" tone="muted" isNumeric>
          {getCurrencyName(currency)}
          {total && ` · ${formatter.formatMoney(total.value)}`}
        </AppText>
        {total && valuations.length > 1 && (
          <ProfitText
            currency={currency}
            figures={total}
            isStale={staleCount === valuations.length - unpricedCount}
          />
        )}
      </View>
      <PriceCaveat
        unpricedCount={unpricedCount}
        staleCount={staleCount}
        isAwaitingPrices={isAwaitingPrices}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: 4, paddingTop: 20, paddingBottom: 10, gap: 4 },
  totals: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: 8 },
});
