import type { WidgetFamily, WidgetRenderingMode } from "expo-widgets";
import type { WidgetName, WidgetSnapshot } from "@/core/widgets/widgetProps";
import { NewsLayout } from "@/widgets/newsLayout";
import { PLACEHOLDERS } from "@/widgets/placeholders";
import { TickerLayout } from "@/widgets/tickerLayout";
import { WatchlistLayout } from "@/widgets/watchlistLayout";
import { alignBoxes, type Box, type Size } from "./swiftui/box";
import { layOutTree } from "./swiftui/layOutTree";
import type { LayoutNode } from "./swiftui/layoutNode";

export const LAYOUT_BY_WIDGET = {
  TickerWidget: TickerLayout,
  ChartWidget: TickerLayout,
  WatchlistWidget: WatchlistLayout,
  NewsWidget: NewsLayout,
};

export interface WidgetAppearance {
  colorScheme: "light" | "dark";
  widgetRenderingMode: WidgetRenderingMode;
  showsContainerBackground: boolean;
}

export const APPEARANCES = {
  Light: { colorScheme: "light", widgetRenderingMode: "fullColor", showsContainerBackground: true },
  Dark: { colorScheme: "dark", widgetRenderingMode: "fullColor", showsContainerBackground: true },
  Tinted: { colorScheme: "dark", widgetRenderingMode: "accented", showsContainerBackground: true },
  StandBy: {
    colorScheme: "dark",
    widgetRenderingMode: "fullColor",
    showsContainerBackground: false,
  },
  "Lock Screen": {
    colorScheme: "dark",
    widgetRenderingMode: "vibrant",
    showsContainerBackground: false,
  },
} satisfies Record<string, WidgetAppearance>;

export type AppearanceName = keyof typeof APPEARANCES;

// Sizes in points on a 393 pt screen, from Apple's Human Interface Guidelines.
const SIZE_BY_FAMILY: Partial<Record<WidgetFamily, Size>> = {
  systemSmall: { width: 158, height: 158 },
  systemMedium: { width: 338, height: 158 },
  systemLarge: { width: 338, height: 354 },
  accessoryCircular: { width: 72, height: 72 },
  accessoryRectangular: { width: 160, height: 72 },
  accessoryInline: { width: 234, height: 26 },
};
const CONTENT_MARGIN = 16;

function isAccessoryFamily(family: WidgetFamily): boolean {
  return family.startsWith("accessory");
}

/** Returns the props of the timeline entry that WidgetKit shows at `nowMs`. */
export function getCurrentProps(
  snapshot: WidgetSnapshot | null,
  name: WidgetName,
  nowMs: number,
): object {
  const entries = snapshot?.timelines[name] ?? [];
  const entry = entries.filter(({ displayAt }) => displayAt <= nowMs).at(-1) ?? entries[0];
  return entry?.props ?? PLACEHOLDERS[name];
}

export function layOutWidget(root: LayoutNode, family: WidgetFamily, nowMs: number): Box {
  const size = SIZE_BY_FAMILY[family];
  if (!size) throw new Error(`the preview has no size for family ${family}`);
  const margins = isAccessoryFamily(family) ? 0 : 2 * CONTENT_MARGIN;
  const contentSize = { width: size.width - margins, height: size.height - margins };
  return alignBoxes([layOutTree(root, contentSize, nowMs)], size);
}
