import { Stack, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { TickerNotFound } from "@/components/ticker/TickerNotFound";
import { TickerScreen } from "@/components/ticker/TickerScreen";
import { tickerIdSchema } from "@/core/prices/ticker";

// From iOS 26 on, a swipe anywhere goes back by default, which would compete with the chart.
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export default function TickerRoute(): ReactElement {
  const { data: tickerId } = tickerIdSchema.safeParse(useLocalSearchParams().id);
  return (
    <>
      <Stack.Screen options={SCREEN_OPTIONS} />
      {tickerId ? <TickerScreen key={tickerId} tickerId={tickerId} /> : <TickerNotFound />}
    </>
  );
}
