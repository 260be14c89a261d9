import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { MarketBadge } from "@/components/ui/MarketBadge";
import { PriceText } from "@/components/ui/PriceText";
import { Skeleton } from "@/components/ui/Skeleton";
import { LABEL_BY_KIND } from "@/constants/copy";
import { TONE_BY_DIRECTION } from "@/constants/tones";
import { formatChangePercent, formatChangeValue, getDirection } from "@/core/format/formatChange";
import { MISSING_VALUE } from "@/core/format/formatNumber";
import { formatQuotePrice, getQuoteFormat } from "@/core/format/formatPrice";
import { REQUEST_TIMEOUT_MS } from "@/core/http/fetchWithTimeout";
import type { Ticker } from "@/core/prices/ticker";
import { SECOND_MS } from "@/core/time/clock";
import { useNowMs } from "@/hooks/useNowMs";
import { type DisplayQuote, useIsOnline, useQuote } from "@/hooks/useQuote";
import { useLocale } from "@/hooks/useRuntime";
import { useUpdatedLabel } from "@/hooks/useUpdatedLabel";

interface PriceHeaderProps {
  tickerId: string;
  ticker: Ticker | undefined;
}

export function PriceHeader({ tickerId, ticker }: PriceHeaderProps): ReactElement {
  const quote = useQuote(tickerId);
  return (
    <View style={styles.header}>
      <View style={styles.nameRow}>
        {ticker && (
          <>
            <AppText tone="muted" numberOfLines={3} style={styles.name}>
              {ticker.name}
            </AppText>
            <Badge label={LABEL_BY_KIND[ticker.kind]} />
          </>
        )}
      </View>
      {quote ? <PriceLines quote={quote} /> : <MissingPrice />}
    </View>
  );
}

function UpdatedBadge({ updatedAt }: { updatedAt: number }): ReactElement {
  return <Badge tone="warning" label={useUpdatedLabel(updatedAt)} />;
}

function PriceLines({ quote }: { quote: DisplayQuote }): ReactElement {
  const locale = useLocale();
  const { price, dayOpen, changePct, stale } = quote;
  const changeValue = formatChangeValue(price, dayOpen, getQuoteFormat(quote, locale));
  const changeTone = stale ? "muted" : TONE_BY_DIRECTION[getDirection(changePct)];
  return (
    <>
      <PriceText price={price} variant="hero" tone={stale ? "muted" : "default"}>
        {formatQuotePrice(quote, locale)}
      </PriceText>
      <View style={styles.changeRow}>
        <AppText tone="muted" isNumeric style={styles.change}>
          <AppText weight="semibold" tone={changeTone} isNumeric style={styles.change}>
            {changePct === null
              ? MISSING_VALUE
              : `${changeValue} (${formatChangePercent(changePct, locale)})`}
          </AppText>{" "}
          since midnight
        </AppText>
        <MarketBadge quote={quote} />
        {quote.staleSince !== null && <UpdatedBadge updatedAt={quote.staleSince} />}
      </View>
    </>
  );
}

function MissingPrice(): ReactElement {
  const isOnline = useIsOnline();
  const nowMs = useNowMs(SECOND_MS);
  const [shownAt] = useState(nowMs);
  if (isOnline && nowMs - shownAt <= REQUEST_TIMEOUT_MS) {
    return (
      <View accessible aria-label="Loading price" style={styles.skeleton}>
        <Skeleton width={210} height={36} radius={10} />
        <Skeleton width={240} height={14} />
      </View>
    );
  }
  return (
    <>
      <AppText variant="hero" tone="muted">
        {MISSING_VALUE}
      </AppText>
      <AppText tone="muted">Price unavailable</AppText>
    </>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: "flex-start" },
  nameRow: { minHeight: 22, maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: 6 },
  changeRow: {
    maxWidth: "100%",
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 6,
  },
  change: { flexShrink: 1, fontSize: 15 },
  name: { flexShrink: 1, fontSize: 15, lineHeight: 20 },
  skeleton: { height: 70, justifyContent: "space-evenly" },
});
