import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { MISSING_VALUE } from "@/core/format/formatNumber";
import { formatPrice } from "@/core/format/formatPrice";
import { useAppTheme } from "@/hooks/useAppTheme";
import { type DisplayQuote, useQuote } from "@/hooks/useQuote";
import { useLocale } from "@/hooks/useRuntime";

const THUMB_SIZE = 14;

interface DayRangeCardProps {
  tickerId: string;
}

/** Returns where the price lies between the day's low (0) and high (100). */
function getRangePercent({ price, dayLow, dayHigh }: DisplayQuote): number | null {
  if (dayLow === null || dayHigh === null) return null;
  return dayHigh > dayLow ? ((price - dayLow) / (dayHigh - dayLow)) * 100 : 50;
}

export function DayRangeCard({ tickerId }: DayRangeCardProps): ReactElement {
  const { colors } = useAppTheme();
  const locale = useLocale();
  const quote = useQuote(tickerId);
  const [lowText, highText, openText] = [quote?.dayLow, quote?.dayHigh, quote?.dayOpen].map(
    (price) =>
      price ? formatPrice(price, { locale, precision: quote?.precision }) : MISSING_VALUE,
  );
  const percent = quote ? getRangePercent(quote) : null;
  const backgroundColor = quote?.stale ? colors.outline : colors.primary;
  return (
    <Card
      accessible
      aria-label={`Day range ${lowText} to ${highText}. Price at midnight ${openText}`}
      style={styles.card}
    >
      <View style={styles.row}>
        <AppText variant="secondary" tone="muted">
          Day range
        </AppText>
        <AppText variant="secondary" tone="muted" style={styles.dayOpen}>
          Price at midnight{" "}
          <AppText variant="label" isNumeric>
            {openText}
          </AppText>
        </AppText>
      </View>
      <View style={[styles.track, { backgroundColor: colors.surfaceVariant }]}>
        {percent !== null && (
          <View style={[styles.fill, { backgroundColor, width: `${percent}%` }]}>
            <View style={[styles.thumb, { backgroundColor, borderColor: colors.surface }]} />
          </View>
        )}
      </View>
      <View style={styles.row}>
        <AppText variant="secondary" isNumeric>
          {lowText}
        </AppText>
        <AppText variant="secondary" isNumeric>
          {highText}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 13, gap: 9 },
  row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: 12 },
  dayOpen: { flexShrink: 1 },
  track: { height: 4, borderRadius: 2 },
  fill: { height: 4, borderRadius: 2 },
  thumb: {
    position: "absolute",
    top: 2 - THUMB_SIZE / 2,
    right: -THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    borderWidth: 2,
  },
});
