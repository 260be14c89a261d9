import type { ReactElement } from "react";
import { RelatedHeadlines } from "@/components/news/RelatedHeadlines";
import { TickerHoldingCard } from "@/components/portfolio/TickerHoldingCard";
import { AppText } from "@/components/ui/AppText";
import { Screen, ScreenContent } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { DISCLAIMER } from "@/constants/copy";
import { getDisplaySymbol } from "@/core/prices/getDisplaySymbol";
import { useQuoteSubscription } from "@/hooks/useQuote";
import { useTicker } from "@/hooks/useTicker";
import { PriceHeader } from "./PriceHeader";
import { TickerActions } from "./TickerActions";
import { WatchButton } from "./WatchButton";

interface TickerScreenProps {
  tickerId: string;
}

export function TickerScreen({ tickerId }: TickerScreenProps): ReactElement {
  useQuoteSubscription([tickerId]);
  const ticker = useTicker(tickerId);
  return (
    <Screen>
      <StackHeader title={getDisplaySymbol(tickerId)}>
        {ticker && <WatchButton ticker={ticker} />}
      </StackHeader>
      <ScreenContent>
        <PriceHeader tickerId={tickerId} ticker={ticker} isLoading />
        {ticker && (
          <>
            <TickerHoldingCard ticker={ticker} />
            <TickerActions ticker={ticker} />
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
