import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { TONE_BY_DIRECTION } from "@/constants/tones";
import { formatChangePercent, getDirection } from "@/core/format/formatChange";
import { getDisplaySymbol } from "@/core/prices/getDisplaySymbol";
import { useAppTheme } from "@/hooks/useAppTheme";
import { useQuote } from "@/hooks/useQuote";
import { useLocale } from "@/hooks/useRuntime";

interface TickerTagProps {
  tickerId: string;
}

/** A ticker that a headline mentions, with its daily change. */
export function TickerTag({ tickerId }: TickerTagProps): ReactElement {
  const { colors } = useAppTheme();
  const locale = useLocale();
  const quote = useQuote(tickerId);
  return (
    <View style={[styles.tag, { backgroundColor: colors.surfaceVariant }]}>
      <AppText variant="label" tone="muted" style={styles.text}>
        {getDisplaySymbol(tickerId)}
      </AppText>
      {quote && quote.changePct !== null && (
        <AppText
          variant="label"
          tone={quote.stale ? "muted" : TONE_BY_DIRECTION[getDirection(quote.changePct)]}
          isNumeric
          style={styles.text}
        >
          {formatChangePercent(quote.changePct, locale)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { flexDirection: "row", gap: 4, borderRadius: 8, paddingHorizontal: 8, paddingVertical: 3 },
  text: { fontSize: 12 },
});
