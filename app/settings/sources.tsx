import type { ReactElement } from "react";
import { type InfoItem, InfoList } from "@/components/settings/InfoList";
import { Screen, ScreenContent } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { StackHeader } from "@/components/ui/StackHeader";
import { BUILT_IN_FEEDS } from "@/core/news/builtInFeeds";

const SOURCES: InfoItem[] = [
  {
    icon: "currency-btc",
    title: "Coinbase Exchange",
    text: "Crypto prices, streamed live in US dollars.",
  },
  {
    icon: "chart-line",
    title: "Yahoo Finance",
    text: "Stocks, indices, commodities and currencies, refreshed about every 10 seconds during regular trading hours.",
  },
  {
    icon: "rss",
    title: "Public RSS feeds",
    text: `News from ${BUILT_IN_FEEDS.map((feed) => feed.title).join(", ")} and any feed you add.`,
  },
];

const PRICE_LABELS: InfoItem[] = [
  {
    icon: "swap-vertical",
    title: "Daily change",
    text: "Measured from midnight in your time zone, so it can differ from your broker's figure.",
  },
  {
    icon: "clock-outline",
    title: "Delayed",
    text: "Some exchanges publish their prices 10 to 20 minutes late.",
  },
  {
    icon: "weather-night",
    title: "Closed",
    text: "The market isn't trading, so you see its last price.",
  },
  {
    icon: "circle-opacity",
    title: "Dimmed prices",
    text: "No fresh price has arrived for 30 seconds. Skerry keeps the last one and never estimates.",
  },
];

export default function DataSourcesScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Data sources" />
      <ScreenContent>
        <Section
          title="Where it comes from"
          footnote="Skerry is not affiliated with or endorsed by these providers."
        >
          <InfoList items={SOURCES} />
        </Section>
        <Section title="Reading a price">
          <InfoList items={PRICE_LABELS} />
        </Section>
      </ScreenContent>
    </Screen>
  );
}
