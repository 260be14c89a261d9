import type { LiveActivityLayout } from "expo-widgets";
import type { ActivityProps } from "@/core/island/activityProps";
import { IslandLayout } from "@/widgets/islandLayout";
import { alignBoxes, type Box, type Size } from "./swiftui/box";
import { evaluateLayout } from "./swiftui/evaluateLayout";
import { layOutTree } from "./swiftui/layOutTree";
import { isLayoutNode, type LayoutNode } from "./swiftui/layoutNode";

// Sizes in points on a 393 pt screen, from Apple's Human Interface Guidelines.
export const CUTOUT_SIZE = { width: 125.33, height: 36.67 };
export const MINIMAL_SIZE = { width: 45, height: CUTOUT_SIZE.height };
export const MAX_BANNER_SIZE = { width: 371, height: 160 };
export const SMALL_BANNER_SIZE = { width: 152, height: 69.5 };

const COMPACT_WIDTH = 230;
const COMPACT_MARGIN = 8;
const EXPANDED_MARGIN = { horizontal: 22, top: 15, bottom: 15 };
const MIN_EXPANDED_HEIGHT = 84;

/** The 52 pt on each side of the cutout, less the island's own margin. */
export const COMPACT_REGION_SIZE = {
  width: (COMPACT_WIDTH - CUTOUT_SIZE.width) / 2 - COMPACT_MARGIN,
  height: CUTOUT_SIZE.height,
};

export interface DisplayedActivity {
  props: ActivityProps;
  isStale: boolean;
  isExpanded: boolean;
}

export type ActivityRegions = Record<keyof LiveActivityLayout, unknown>;

export function evaluateActivity({
  props,
  isStale,
}: Omit<DisplayedActivity, "isExpanded">): ActivityRegions {
  return evaluateLayout<ActivityRegions>(IslandLayout, props, { isStale });
}

export function layOutRegion(region: unknown, proposal: Size, nowMs: number): Box {
  const node: LayoutNode = isLayoutNode(region) ? region : { type: "ZStackView", props: {} };
  return layOutTree(node, proposal, nowMs);
}

/** Places a leading and a trailing region at the two ends of a row of `size`. */
function layOutRow(leading: Box, trailing: Box, size: Size, position: Pick<Box, "x" | "y">): Box {
  const children = [
    alignBoxes([leading], size, "leading"),
    alignBoxes([trailing], size, "trailing"),
  ];
  return { ...size, ...position, children };
}

export function layOutCompactIsland(regions: ActivityRegions, nowMs: number): Box {
  const { height } = CUTOUT_SIZE;
  const row = layOutRow(
    layOutRegion(regions.compactLeading, COMPACT_REGION_SIZE, nowMs),
    layOutRegion(regions.compactTrailing, COMPACT_REGION_SIZE, nowMs),
    { width: COMPACT_WIDTH - 2 * COMPACT_MARGIN, height },
    { x: COMPACT_MARGIN, y: 0 },
  );
  return { width: COMPACT_WIDTH, height, children: [row] };
}

export function layOutExpandedIsland(
  regions: ActivityRegions,
  nowMs: number,
  islandWidth = MAX_BANNER_SIZE.width,
): Box {
  const { horizontal, top, bottom } = EXPANDED_MARGIN;
  const width = islandWidth - 2 * horizontal;
  const sideSize = { width: (width - CUTOUT_SIZE.width) / 2, height: CUTOUT_SIZE.height - top };
  const row = layOutRow(
    layOutRegion(regions.expandedLeading, { ...sideSize, height: CUTOUT_SIZE.height }, nowMs),
    layOutRegion(regions.expandedTrailing, { ...sideSize, height: CUTOUT_SIZE.height }, nowMs),
    { width, height: sideSize.height },
    { x: horizontal, y: top },
  );
  const bodyTop = CUTOUT_SIZE.height + 4;
  const body = layOutRegion(
    regions.expandedBottom,
    { width, height: MAX_BANNER_SIZE.height },
    nowMs,
  );
  return {
    width: islandWidth,
    height: Math.max(MIN_EXPANDED_HEIGHT, bodyTop + body.height + bottom),
    children: [row, { ...body, x: horizontal, y: bodyTop }],
  };
}
