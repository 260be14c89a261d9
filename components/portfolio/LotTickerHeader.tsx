import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { getTickerSubtitle } from "@/constants/copy";
import { getDisplaySymbol } from "@/core/prices/getDisplaySymbol";
import type { Ticker } from "@/core/prices/ticker";

interface LotTickerHeaderProps {
  ticker: Ticker;
  onChangeTicker?: () => void;
}

export function LotTickerHeader({ ticker, onChangeTicker }: LotTickerHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View accessible style={styles.texts}>
        <AppText variant="title">{getDisplaySymbol(ticker.id)}</AppText>
        <AppText variant="secondary" tone="muted" numberOfLines={2}>
          {getTickerSubtitle(ticker)}
        </AppText>
      </View>
      {onChangeTicker && (
        <Button
          mode="text"
          label="Change"
          accessibilityLabel="Change ticker"
          onPress={onChangeTicker}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: 12 },
  texts: { flex: 1 },
});
