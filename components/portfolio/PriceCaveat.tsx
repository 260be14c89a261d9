import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import type { CurrencyGroup } from "@/core/portfolio/currencyGroup";
import { formatCount } from "@/core/portfolio/formatFigures";
import { useLocale } from "@/hooks/useRuntime";

interface PriceCaveatProps extends Pick<CurrencyGroup, "unpricedCount" | "staleCount"> {
  isAwaitingPrices: boolean;
}

/** Says so when a total lacks a price or uses a stale one. */
export function PriceCaveat({
  unpricedCount,
  staleCount,
  isAwaitingPrices,
}: PriceCaveatProps): ReactElement | null {
  const locale = useLocale();
  const caveats = [
    unpricedCount > 0 &&
      `Leaves out ${formatCount(unpricedCount, "holding", locale)} with no price`,
    staleCount > 0 && `Uses ${formatCount(staleCount, "out-of-date price", locale)}`,
  ].filter(Boolean);
  if (caveats.length === 0) return null;
  const tone = isAwaitingPrices ? "muted" : "warning";
  return (
    <View style={styles.caveat}>
      <Icon name={isAwaitingPrices ? "sync" : "alert-circle-outline"} size={16} tone={tone} />
      <AppText variant="secondary" tone={tone} style={styles.text}>
        {isAwaitingPrices ? "Updating prices…" : caveats.join(" · ")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  caveat: { flexDirection: "row", alignItems: "center", gap: 6 },
  text: { flex: 1 },
});
