import { useRouter } from "expo-router";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { AppText } from "@/components/ui/AppText";
import { Banner } from "@/components/ui/Banner";
import { Card } from "@/components/ui/Card";
import { GradientCard } from "@/components/ui/GradientCard";
import { Sparkline } from "@/components/ui/Sparkline";
import { TONE_BY_DIRECTION, type Tone } from "@/constants/tones";
import { formatChangePercent, getDirection } from "@/core/format/formatChange";
import { MISSING_VALUE } from "@/core/format/formatNumber";
import { formatQuotePrice } from "@/core/format/formatPrice";
import { formatCompactSymbol } from "@/core/island/formatCompact";
import { getDisplaySymbol } from "@/core/prices/getDisplaySymbol";
import { type DisplayQuote, useQuote } from "@/hooks/useQuote";
import { useLocale, useStores } from "@/hooks/useRuntime";

const ROW_COUNT = 3;
const CHART_HEIGHT = 56;
// Like a real widget, a sample has a fixed size and one line for each text.
const FIXED_TEXT = {
  allowFontScaling: false,
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  isNumeric: true,
};

interface SampleProps {
  tickerId: string;
}

interface SampleFigures {
  quote: DisplayQuote | undefined;
  symbol: string;
  price: string;
  change: string;
  tone: Tone;
}

function useSampleFigures(tickerId: string): SampleFigures {
  const locale = useLocale();
  const quote = useQuote(tickerId);
  const changePct = quote?.changePct ?? null;
  return {
    quote,
    symbol: formatCompactSymbol(getDisplaySymbol(tickerId)),
    price: quote ? formatQuotePrice(quote, locale) : MISSING_VALUE,
    change: formatChangePercent(changePct, locale),
    tone: quote?.stale ? "muted" : TONE_BY_DIRECTION[getDirection(changePct)],
  };
}

function ChartSample({ tickerId }: SampleProps): ReactElement {
  const { quote, symbol, price, change, tone } = useSampleFigures(tickerId);
  const [chartWidth, setChartWidth] = useState(0);
  return (
    <Card style={styles.sample}>
      <View style={styles.row}>
        <AppText {...FIXED_TEXT} variant="title">
          {symbol}
        </AppText>
        <AppText {...FIXED_TEXT} variant="label" tone={tone}>
          {change}
        </AppText>
      </View>
      <View
        style={styles.chart}
        onLayout={(event) => setChartWidth(event.nativeEvent.layout.width)}
      >
        <Sparkline
          values={quote?.sparkline ?? []}
          baseline={quote?.dayOpen ?? null}
          tone={tone}
          width={chartWidth}
          height={CHART_HEIGHT}
        />
      </View>
      <AppText {...FIXED_TEXT} variant="title" weight="bold">
        {price}
      </AppText>
    </Card>
  );
}

function RowSample({ tickerId }: SampleProps): ReactElement {
  const { symbol, change, tone } = useSampleFigures(tickerId);
  return (
    <View style={[styles.row, styles.listRow]}>
      <AppText {...FIXED_TEXT} variant="label" weight="bold">
        {symbol}
      </AppText>
      <AppText {...FIXED_TEXT} variant="label" tone={tone}>
        {change}
      </AppText>
    </View>
  );
}

/** An illustration of two widgets with the user's own tickers. */
export function WidgetSamples(): ReactElement {
  const router = useRouter();
  const items = useStore(useStores().watchlist, (state) => state.items);
  const tickerIds = items.slice(0, ROW_COUNT).map((item) => item.ticker.id);
  const [firstTickerId] = tickerIds;
  if (!firstTickerId) {
    return (
      <Banner
        icon="plus-circle-outline"
        tone="primary"
        text="Widgets show your watchlist. Add a ticker to fill them."
        onPress={() => router.push("/search")}
      />
    );
  }
  return (
    <GradientCard aria-hidden style={styles.backdrop}>
      <ChartSample tickerId={firstTickerId} />
      <Card style={styles.sample}>
        <AppText {...FIXED_TEXT} variant="label" tone="primary">
          Watchlist
        </AppText>
        <View style={styles.list}>
          {tickerIds.map((tickerId) => (
            <RowSample key={tickerId} tickerId={tickerId} />
          ))}
        </View>
      </Card>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  backdrop: { flexDirection: "row", justifyContent: "center", gap: 14 },
  sample: { flex: 1, maxWidth: 158, height: 148, padding: 14, justifyContent: "space-between" },
  row: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", gap: 4 },
  chart: { height: CHART_HEIGHT },
  list: { flex: 1, paddingTop: 6 },
  listRow: { height: 33 },
});
