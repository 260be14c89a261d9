import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { CandleChart } from "@/components/chart/CandleChart";
import { ChartMessage, ChartSkeleton } from "@/components/chart/ChartPlaceholder";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { TONE_BY_DIRECTION } from "@/constants/tones";
import { getDirection } from "@/core/format/formatChange";
import { getQuoteFormat } from "@/core/format/formatPrice";
import { CANDLE_INTERVALS, type CandleInterval } from "@/core/prices/candle";
import { getDisplaySymbol } from "@/core/prices/getDisplaySymbol";
import { useCandles } from "@/hooks/useCandles";
import { useIsOnline, useQuote } from "@/hooks/useQuote";
import { useRuntime } from "@/hooks/useRuntime";

const INTERVAL_OPTIONS = CANDLE_INTERVALS.map((value) => ({ value, label: value }));

const NAME_BY_INTERVAL: Record<CandleInterval, string> = {
  "1m": "1-minute",
  "5m": "5-minute",
  "15m": "15-minute",
  "1h": "1-hour",
};

interface TickerChartProps {
  tickerId: string;
}

export function TickerChart({ tickerId }: TickerChartProps): ReactElement {
  const { services, stores } = useRuntime();
  const { locale, getTzOffsetMin } = services.device;
  const interval = useStore(stores.chart, (state) => state.interval);
  const { status, completedCandles, lastCandle, retryLoad } = useCandles({ tickerId, interval });
  const quote = useQuote(tickerId);
  const isOnline = useIsOnline();
  const [width, setWidth] = useState(0);
  const candlesName = `${NAME_BY_INTERVAL[interval]} candles`;

  function renderChart(): ReactElement {
    if (completedCandles && lastCandle && width > 0) {
      const isLive = quote && !quote.stale && status !== "failed";
      return (
        <CandleChart
          key={interval}
          label={`${getDisplaySymbol(tickerId)} chart, ${candlesName}`}
          completedCandles={completedCandles}
          lastCandle={lastCandle}
          width={width}
          priceFormat={quote ? getQuoteFormat(quote, locale) : { locale }}
          lastPriceTone={isLive ? TONE_BY_DIRECTION[getDirection(quote.changePct)] : "muted"}
          getTzOffsetMin={getTzOffsetMin}
        />
      );
    }
    if (status === "loading" || lastCandle) return <ChartSkeleton />;
    if (status === "failed") return <ChartFailure isOnline={isOnline} onRetry={retryLoad} />;
    return (
      <ChartMessage
        icon="chart-box-outline"
        tone="muted"
        title="No chart data"
        message={`There are no recent ${candlesName} for this ticker. Try another interval.`}
      />
    );
  }

  return (
    <View style={styles.section} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      {renderChart()}
      <SegmentedControl
        label="Candle interval"
        options={INTERVAL_OPTIONS}
        value={interval}
        onChange={stores.chart.selectInterval}
      />
      {status === "failed" && lastCandle && (
        <Banner
          icon="history"
          text="The chart is out of date"
          detail="Try again"
          onPress={retryLoad}
        />
      )}
    </View>
  );
}

interface ChartFailureProps {
  isOnline: boolean;
  onRetry: () => void;
}

function ChartFailure({ isOnline, onRetry }: ChartFailureProps): ReactElement {
  return (
    <ChartMessage
      icon={isOnline ? "alert-circle-outline" : "cloud-off-outline"}
      tone="warning"
      title={isOnline ? "Couldn't load the chart" : "You're offline"}
      message={
        isOnline
          ? "The price source isn't answering right now."
          : "The chart loads when you reconnect."
      }
    >
      <Button isCompact mode="tonal" label="Try again" onPress={onRetry} />
    </ChartMessage>
  );
}

const styles = StyleSheet.create({
  section: { gap: 12 },
});
