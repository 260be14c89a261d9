import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { CreateAlertButton } from "@/components/alerts/CreateAlertButton";
import { AddHoldingButton } from "@/components/portfolio/AddHoldingButton";
import type { Ticker } from "@/core/prices/ticker";
import { useIsLargeText } from "@/hooks/useIsLargeText";

interface TickerActionsProps {
  ticker: Ticker;
}

export function TickerActions({ ticker }: TickerActionsProps): ReactElement {
  const isStacked = useIsLargeText();
  const actionStyle = !isStacked && styles.column;
  return (
    <View style={[styles.actions, !isStacked && styles.row]}>
      <View style={actionStyle}>
        <AddHoldingButton ticker={ticker} />
      </View>
      <View style={actionStyle}>
        <CreateAlertButton ticker={ticker} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: 10 },
  row: { flexDirection: "row" },
  column: { flex: 1 },
});
