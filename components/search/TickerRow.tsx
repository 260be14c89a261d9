import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Skeleton } from "@/components/ui/Skeleton";
import { Touchable } from "@/components/ui/Touchable";
import { LABEL_BY_KIND } from "@/constants/copy";
import { getDisplaySymbol } from "@/core/prices/getDisplaySymbol";
import type { Ticker } from "@/core/prices/ticker";
import { useAppTheme } from "@/hooks/useAppTheme";

const MONOGRAM_SIZE = 40;

interface TickerRowProps {
  ticker: Ticker;
  accessory?: ReactNode;
  /** Omits the inset of a card, for a list that is drawn directly on a sheet. */
  isFlush?: boolean;
  onPress: (ticker: Ticker) => void;
}

export function TickerRow({ ticker, accessory, isFlush, onPress }: TickerRowProps): ReactElement {
  const { colors } = useAppTheme();
  const symbol = getDisplaySymbol(ticker.id);
  const monogram = symbol
    .replace(/[^a-z0-9]/gi, "")
    .slice(0, 2)
    .toUpperCase();
  const distinctName = ticker.name !== symbol && ticker.name;
  const subtitle = [distinctName, ticker.exchange].filter(Boolean).join(" · ");
  return (
    <View style={[styles.row, isFlush && styles.flush]}>
      <Touchable
        aria-label={[symbol, subtitle, LABEL_BY_KIND[ticker.kind]].filter(Boolean).join(", ")}
        onPress={() => onPress(ticker)}
        style={styles.content}
      >
        <View style={[styles.monogram, { backgroundColor: colors.surfaceVariant }]}>
          <AppText variant="label" tone="muted" allowFontScaling={false}>
            {monogram}
          </AppText>
        </View>
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <AppText variant="title">{symbol}</AppText>
            <Badge label={LABEL_BY_KIND[ticker.kind]} />
          </View>
          {subtitle !== "" && (
            <AppText variant="secondary" tone="muted" numberOfLines={2}>
              {subtitle}
            </AppText>
          )}
        </View>
      </Touchable>
      {accessory}
    </View>
  );
}

export function TickerRowSkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Searching" style={styles.row}>
      <View style={styles.content}>
        <Skeleton width={MONOGRAM_SIZE} height={MONOGRAM_SIZE} radius={MONOGRAM_SIZE / 2} />
        <View style={styles.skeletonTexts}>
          <Skeleton width={70} height={14} />
          <Skeleton width={150} height={11} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingLeft: 14, paddingRight: 10, gap: 4 },
  flush: { paddingLeft: 2 },
  content: { flex: 1, flexDirection: "row", alignItems: "center", paddingVertical: 10, gap: 12 },
  monogram: {
    width: MONOGRAM_SIZE,
    height: MONOGRAM_SIZE,
    borderRadius: MONOGRAM_SIZE / 2,
    alignItems: "center",
    justifyContent: "center",
  },
  texts: { flex: 1, gap: 1 },
  skeletonTexts: { gap: 8 },
  titleRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 6 },
});
