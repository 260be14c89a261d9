import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { useStore } from "zustand";
import { AppText } from "@/components/ui/AppText";
import { ChangePill } from "@/components/ui/ChangePill";
import { MarketBadge } from "@/components/ui/MarketBadge";
import { PriceText } from "@/components/ui/PriceText";
import { Skeleton } from "@/components/ui/Skeleton";
import { Sparkline } from "@/components/ui/Sparkline";
import { Touchable } from "@/components/ui/Touchable";
import { getTickerSubtitle } from "@/constants/copy";
import { SCREEN_MARGIN } from "@/constants/layout";
import { getTickerPath } from "@/core/deepLinks";
import { getDisplaySymbol } from "@/core/prices/getDisplaySymbol";
import { useAppTheme } from "@/hooks/useAppTheme";
import { useIsLargeText } from "@/hooks/useIsLargeText";
import { useQuote } from "@/hooks/useQuote";
import { useLocale, useStores } from "@/hooks/useRuntime";
import { isPriceInterrupted } from "@/stores/quotes/getOutage";
import type { WatchItem } from "@/stores/watchlist/watchlistStore";
import { InterruptionLabel } from "./InterruptionLabel";
import { IslandToggle } from "./IslandToggle";
import { getRowText } from "./rowText";

export const LONG_PRESS_MS = 300;

const SPARKLINE_SIZE = { width: 60, height: 30 };
/** A longer price is set in smaller type, so that the sparklines stay in one column. */
const MAX_FULL_SIZE_DIGIT_COUNT = 8;

interface WatchlistRowProps
  extends Pick<ViewProps, "accessibilityActions" | "onAccessibilityAction"> {
  item: WatchItem;
  /** The end of a swipe must not count as a tap. */
  isSwiped: boolean;
  onLongPress: () => void;
}

export function WatchlistRow({
  item,
  isSwiped,
  onLongPress,
  ...actions
}: WatchlistRowProps): ReactElement {
  const { ticker, onIsland } = item;
  const router = useRouter();
  const { colors } = useAppTheme();
  const { preferences, quotes } = useStores();
  const isLargeText = useIsLargeText();
  const quote = useQuote(ticker.id);
  const isInterrupted = useStore(quotes, (state) => isPriceInterrupted(ticker.id, state));
  const isLoading = !quote && !isInterrupted;
  const isPercent = useStore(preferences, (state) => state.changeDisplay === "percent");
  const text = getRowText(quote, isPercent, useLocale());
  const isLongPrice = text.price.replace(/\D/g, "").length > MAX_FULL_SIZE_DIGIT_COUNT;
  const symbol = getDisplaySymbol(ticker.id);
  const subtitle = getTickerSubtitle(ticker);

  return (
    <View
      testID={`watchlist-row-${ticker.id}`}
      style={[styles.row, { backgroundColor: colors.background }]}
    >
      <IslandToggle tickerId={ticker.id} onIsland={onIsland} />
      <Touchable
        {...actions}
        aria-label={`${symbol}, ${subtitle}, ${text.spokenValue}`}
        onPress={() => router.push(getTickerPath(ticker.id))}
        disabled={isSwiped}
        onLongPress={onLongPress}
        delayLongPress={LONG_PRESS_MS}
        style={styles.content}
      >
        <View style={styles.names}>
          <View style={[styles.titleRow, isLargeText && styles.wrapped]}>
            <AppText variant="title" numberOfLines={1} style={styles.symbol}>
              {symbol}
            </AppText>
            <MarketBadge quote={quote} />
          </View>
          {isInterrupted ? (
            <InterruptionLabel updatedAt={quote?.staleSince ?? null} />
          ) : (
            <AppText variant="secondary" tone="muted" numberOfLines={1}>
              {subtitle}
            </AppText>
          )}
        </View>
        {!isLargeText && isLoading && <Skeleton {...SPARKLINE_SIZE} />}
        {!isLargeText && quote && (
          <Sparkline
            {...SPARKLINE_SIZE}
            values={quote.sparkline}
            baseline={quote.dayOpen}
            tone={text.tone}
          />
        )}
      </Touchable>
      <Touchable
        aria-label={`Show change ${isPercent ? "as a value" : "in percent"}`}
        onPress={preferences.toggleChangeDisplay}
        disabled={isSwiped}
        onLongPress={onLongPress}
        delayLongPress={LONG_PRESS_MS}
        style={styles.figures}
      >
        {isLoading ? (
          <>
            <Skeleton width={84} height={18} />
            <Skeleton width={68} height={23} />
          </>
        ) : (
          <>
            <PriceText
              price={quote?.price ?? Number.NaN}
              variant="title"
              tone={quote?.stale === false ? "default" : "muted"}
              style={isLongPrice && styles.longPrice}
            >
              {text.price}
            </PriceText>
            <ChangePill text={text.change} tone={text.tone} />
          </>
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 68, flexDirection: "row" },
  content: { flex: 1, flexDirection: "row", alignItems: "center", paddingVertical: 10, gap: 8 },
  names: { flex: 1, gap: 2 },
  titleRow: { flexDirection: "row", alignItems: "center", columnGap: 5 },
  wrapped: { flexWrap: "wrap" },
  symbol: { flexShrink: 1 },
  longPrice: { fontSize: 14, letterSpacing: -0.2 },
  figures: {
    minWidth: 130,
    maxWidth: "52%",
    alignItems: "flex-end",
    justifyContent: "center",
    paddingLeft: 8,
    paddingRight: SCREEN_MARGIN,
    paddingVertical: 10,
    gap: 3,
  },
});
