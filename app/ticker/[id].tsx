import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { TickerNotFound } from "@/components/ticker/TickerNotFound";
import { TickerScreen } from "@/components/ticker/TickerScreen";
import { tickerIdSchema } from "@/core/prices/ticker";

export default function TickerRoute(): ReactElement {
  const { data: tickerId } = tickerIdSchema.safeParse(useLocalSearchParams().id);
  return tickerId ? <TickerScreen key={tickerId} tickerId={tickerId} /> : <TickerNotFound />;
}
