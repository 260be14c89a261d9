import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { OptionMenu } from "@/components/ui/OptionMenu";
import { getAllocation } from "@/core/portfolio/allocation";
import type { CurrencyGroup } from "@/core/portfolio/currencyGroup";
import { useIsLargeText } from "@/hooks/useIsLargeText";
import { useStores } from "@/hooks/useRuntime";
import { AllocationRing } from "./AllocationRing";
import { PriceCaveat } from "./PriceCaveat";
import { ValueHeadline } from "./ValueHeadline";

interface TotalCardProps {
  group: CurrencyGroup;
  /** The currencies that the card can switch to, including that of `group`. */
  currencies: string[];
  isAwaitingPrices: boolean;
}

function getTotalLabel(currency: string | null): string {
  return currency ? `Total value · ${currency}` : "Total value";
}

export function TotalCard({ group, currencies, isAwaitingPrices }: TotalCardProps): ReactElement {
  const { portfolioPreferences } = useStores();
  const isLargeText = useIsLargeText();
  const { currency, total, unpricedCount, staleCount, valuations } = group;
  return (
    <Card testID="portfolio-total" style={styles.card}>
      <View style={[styles.columns, !isLargeText && styles.row]}>
        <View style={!isLargeText && styles.texts}>
          {currencies.length > 1 ? (
            <View style={[styles.menu, !isLargeText && styles.compactMenu]}>
              <OptionMenu
                title="Show"
                options={currencies.map((value) => ({ value, label: getTotalLabel(value) }))}
                value={currency}
                onChange={(leadingCurrency) => portfolioPreferences.setState({ leadingCurrency })}
              />
            </View>
          ) : (
            <AppText variant="secondary" tone="muted">
              {getTotalLabel(currency)}
            </AppText>
          )}
          <ValueHeadline
            currency={currency}
            figures={total}
            isStale={staleCount === valuations.length - unpricedCount}
            isAwaitingPrices={isAwaitingPrices}
          />
        </View>
        <AllocationRing slices={getAllocation(group)} />
      </View>
      {(total || !isAwaitingPrices) && (
        <PriceCaveat
          unpricedCount={unpricedCount}
          staleCount={staleCount}
          isAwaitingPrices={isAwaitingPrices}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 18, gap: 12 },
  columns: { gap: 10 },
  row: { flexDirection: "row", alignItems: "center" },
  texts: { flex: 1 },
  menu: { alignSelf: "flex-start", zIndex: 1 },
  // The menu keeps its 44 pt target and takes the height of a text line.
  compactMenu: { marginVertical: -13 },
});
