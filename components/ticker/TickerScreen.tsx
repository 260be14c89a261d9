import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { CreateAlertButton } from "@/components/alerts/CreateAlertButton";
import { RelatedHeadlines } from "@/components/news/RelatedHeadlines";
import { AddHoldingButton } from "@/components/portfolio/AddHoldingButton";
import { TickerHoldingCard } from "@/components/portfolio/TickerHoldingCard";
import { AppText } from "@/components/ui/AppText";
import { EqualColumns } from "@/components/ui/EqualColumns";
import { Screen, ScreenContent } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { DISCLAIMER } from "@/constants/copy";
import { getDisplaySymbol } from "@/core/prices/getDisplaySymbol";
import { useQuoteSubscription } from "@/hooks/useQuote";
import { useStores } from "@/hooks/useRuntime";
import { useTicker } from "@/hooks/useTicker";
import { getCandleEntry } from "@/stores/chart/chartStore";
import { DayRangeCard } from "./DayRangeCard";
import { PriceHeader } from "./PriceHeader";
import { TickerChart } from "./TickerChart";
import { TickerNotFound } from "./TickerNotFound";
import { WatchButton } from "./WatchButton";

interface TickerScreenProps {
  tickerId: string;
}

export function TickerScreen({ tickerId }: TickerScreenProps): ReactElement {
  useQuoteSubscription([tickerId]);
  const ticker = useTicker(tickerId);
  const isUnlisted = useStore(
    useStores().chart,
    (state) => getCandleEntry(state, { tickerId, interval: state.interval }).status === "notFound",
  );
  // A delisted ticker in the watchlist keeps its screen, from which it can be removed.
  if (isUnlisted && !ticker) return <TickerNotFound symbol={getDisplaySymbol(tickerId)} />;
  return (
    <Screen>
      <StackHeader title={getDisplaySymbol(tickerId)}>
        {ticker && <WatchButton ticker={ticker} />}
      </StackHeader>
      <ScreenContent contentContainerStyle={styles.content}>
        <PriceHeader tickerId={tickerId} ticker={ticker} />
        <TickerChart tickerId={tickerId} />
        <DayRangeCard tickerId={tickerId} />
        {ticker && (
          <>
            <TickerHoldingCard ticker={ticker} />
            <EqualColumns>
              <AddHoldingButton ticker={ticker} />
              <CreateAlertButton ticker={ticker} />
            </EqualColumns>
            <RelatedHeadlines ticker={ticker} />
          </>
        )}
        <AppText variant="caption" tone="muted" isCentered>
          {DISCLAIMER}
        </AppText>
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Tighter than other screens, so that the actions fit above the home indicator at 852 pt.
  content: { paddingTop: 0, gap: 12 },
});
