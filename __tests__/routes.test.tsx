import { readdirSync } from "node:fs";
import { screen } from "@testing-library/react-native";
import { loadSampleData } from "@/dev/sampleData/loadSampleData";
import { createTestRuntime } from "@/dev/testing/createTestRuntime";
import { renderApp } from "@/dev/testing/renderApp";

// expo-router's testing library replaces Reanimated with a mock that the reorderable list rejects.
jest.dontMock("react-native-reanimated");

const CASES_BY_FILE = {
  "(tabs)/index.tsx": ["/", "Island is off"],
  "(tabs)/portfolio.tsx": ["/portfolio", /Total value/],
  "(tabs)/news.tsx": ["/news", "My tickers"],
  "(tabs)/settings.tsx": ["/settings", "Reset all data"],
  "+not-found.tsx": ["/unknown", "This link leads nowhere"],
  "article.tsx": ["/article?url=http%3A%2F%2F127.0.0.1%3A1%2Fstory", /127\.0\.0\.1/],
  "paywall.tsx": ["/paywall", "Restore purchases"],
  "portfolio/[id].tsx": ["/portfolio/crypto%3ABTC", "BTC"],
  "portfolio/import.tsx": ["/portfolio/import", /Import/],
  "portfolio/manage.tsx": ["/portfolio/manage", /CSV/],
  "search.tsx": ["/search", "Popular"],
  "settings/alerts.tsx": ["/settings/alerts", /±3% in 15 min/],
  "settings/backup.tsx": ["/settings/backup", "Export and import"],
  "settings/disclaimer.tsx": ["/settings/disclaimer", /not investment advice/],
  "settings/feeds.tsx": ["/settings/feeds", "Manage feeds"],
  "settings/island.tsx": ["/settings/island", "Pill shows"],
  "settings/privacy.tsx": ["/settings/privacy", "Privacy"],
  "settings/sources.tsx": ["/settings/sources", /Coinbase/],
  "settings/widgets.tsx": ["/settings/widgets", "Widgets"],
  "ticker/[id].tsx": ["/ticker/crypto%3ABTC", "Bitcoin"],
};

it.each(Object.values(CASES_BY_FILE))("renders %s on iOS", async (path, expectedText) => {
  const runtime = await createTestRuntime();
  loadSampleData(runtime);
  await renderApp(runtime, path);

  expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
});

it("renders onboarding on the first launch", async () => {
  await renderApp(await createTestRuntime());

  expect(await screen.findByText("Skip")).toBeOnTheScreen();
});

it("has a case for every route file", () => {
  const routeFiles = readdirSync("app", { recursive: true }).filter(
    (name) => name.endsWith(".tsx") && !name.endsWith("_layout.tsx"),
  );
  expect(routeFiles.sort()).toEqual(
    ["(onboarding)/welcome.tsx", ...Object.keys(CASES_BY_FILE)].sort(),
  );
});
