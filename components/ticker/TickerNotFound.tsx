import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen, ScreenContent } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";

interface TickerNotFoundProps {
  /** Omitted when the link holds no valid ticker id. */
  symbol?: string;
}

export function TickerNotFound({ symbol }: TickerNotFoundProps): ReactElement {
  const router = useRouter();
  return (
    <Screen>
      <StackHeader />
      <ScreenContent>
        <EmptyState
          icon="magnify-close"
          title="Ticker not found"
          message={`${symbol ?? "This ticker"} isn't listed. It may be delisted, or the link may be mistyped.`}
        >
          <Button
            icon="magnify"
            label="Search tickers"
            onPress={() => router.dismissTo("/search")}
          />
        </EmptyState>
      </ScreenContent>
    </Screen>
  );
}
