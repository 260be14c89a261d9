import type { InfoItem } from "./InfoList";

interface RelayItem extends InfoItem {
  /** The paths in `registrationSchema` that the item discloses. */
  fields: string[];
}

export const RELAY_ITEMS: RelayItem[] = [
  {
    icon: "identifier",
    title: "A random ID",
    text: "Made on this phone and not tied to you, with a counter that orders its updates.",
    fields: ["deviceId", "revision"],
  },
  {
    icon: "send-outline",
    title: "Push tokens",
    text: "The addresses Apple issues for your notifications and running island, and which Apple push service they belong to.",
    fields: ["pushToken", "activityId", "activityToken", "apnsEnvironment"],
  },
  {
    icon: "format-list-bulleted",
    title: "Island tickers",
    text: "The symbols you put on the island, in order.",
    fields: ["symbols"],
  },
  {
    icon: "bell-outline",
    title: "Alerts",
    text: "The symbol, percentage and minutes of each alert that is on.",
    fields: ["alerts.symbol", "alerts.thresholdPct", "alerts.windowMin"],
  },
  {
    icon: "tune-variant",
    title: "Island settings",
    text: "What the pill shows, how fast it rotates, your breaking news choices, which built-in feeds are on, and whether you write 1.5 or 1,5.",
    fields: [
      "islandSettings.pillMode",
      "islandSettings.rotateSec",
      "islandSettings.newsTakeover",
      "islandSettings.newsNotify",
      "islandSettings.newsFeedIds",
      "islandSettings.decimalSeparator",
    ],
  },
  {
    icon: "clock-outline",
    title: "Time zone offset",
    text: "To measure the daily change from your midnight.",
    fields: ["tzOffsetMin"],
  },
  {
    icon: "timer-sand",
    title: "Your plan",
    text: "Whether you have Pro and, if not, the island time you have left today.",
    fields: ["isPro", "freeSecondsLeft"],
  },
];

export const LOCAL_ITEMS: InfoItem[] = [
  {
    icon: "chart-donut",
    title: "Your holdings",
    text: "Quantities, costs, dates and notes are never uploaded, not even to your iCloud backup. They leave only in a file that you export.",
  },
];

export const THIRD_PARTY_ITEMS: InfoItem[] = [
  {
    icon: "chart-line",
    title: "Coinbase and Yahoo Finance",
    text: "They see your IP address and the symbols you watch, open or hold, never the amounts. Yahoo Finance also sees what you type in Search.",
  },
  {
    icon: "newspaper-variant-outline",
    title: "News publishers",
    text: "They see your IP address when Skerry fetches their feed. A story you open is their web page, which may have its own ads and trackers.",
  },
  {
    icon: "apple",
    title: "Apple",
    text: "Apple delivers island updates and alerts, so their symbols, prices and headlines pass through its push service. What your widgets show can be in your iCloud backup. Apple also handles your subscription: Skerry never sees your name or card.",
  },
];
