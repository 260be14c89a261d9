import type { FontWeight } from "@/widgets/layoutGlobals";

export type ShapeStyle =
  | { type: "color"; color: string }
  | {
      type: "linearGradient";
      colors: string[];
      startPoint: { y: number };
      endPoint: { y: number };
    };

export interface FrameParameters {
  width?: number;
  height?: number;
  minWidth?: number;
  maxWidth?: number;
  maxHeight?: number;
  alignment?: string;
}

export type PaddingParameters = Partial<
  Record<"all" | "horizontal" | "vertical" | "top" | "bottom" | "leading" | "trailing", number>
>;

/** The modifiers that the layouts use, as @expo/ui serializes them. */
export type Modifier =
  | ({ $type: "frame" } & FrameParameters)
  | ({ $type: "padding" } & PaddingParameters)
  | { $type: "font"; size: number; weight?: FontWeight }
  | { $type: "foregroundStyle" | "containerBackground"; style: ShapeStyle }
  | { $type: "background"; style: ShapeStyle; cornerRadius?: number }
  | { $type: "tint"; tint: ShapeStyle }
  | { $type: "activityBackgroundTint"; color: string }
  | { $type: "opacity"; value: number }
  | { $type: "lineLimit"; limit: number }
  | { $type: "minimumScaleFactor"; factor: number }
  | { $type: "multilineTextAlignment"; alignment: string }
  | { $type: "layoutPriority"; priority: number }
  | { $type: "widgetURL"; url: string }
  | { $type: "clipped" | "labelsHidden" | "monospacedDigit" | "progressViewStyle" };

export interface TimerInterval {
  lower: number;
  upper: number;
}

export interface ChartProps {
  type?: "line" | "area";
  data?: { x: number; y: number }[];
  referenceLines?: { x: string; y: number; color: string }[];
  lineStyle?: { color: string; width: number };
  areaStyle?: { color: string };
  ruleStyle?: { lineWidth: number; dashArray: number[] };
}

/** An element of the tree that the extension's JavaScript hands to SwiftUI. */
export interface LayoutNode {
  type: string;
  props: ChartProps & {
    children?: unknown;
    modifiers?: Modifier[];
    alignment?: string;
    spacing?: number;
    minLength?: number;
    text?: string;
    timerInterval?: TimerInterval;
    systemName?: string;
    destination?: string;
  };
}

export function isLayoutNode(value: unknown): value is LayoutNode {
  return typeof value === "object" && value !== null && "type" in value && "props" in value;
}

export function getChildNodes(node: LayoutNode): LayoutNode[] {
  return [node.props.children].flat(Number.POSITIVE_INFINITY).filter(isLayoutNode);
}

/** Returns `node` and all its descendants, parents first. */
export function flattenNodes(node: LayoutNode): LayoutNode[] {
  return [node, ...getChildNodes(node).flatMap(flattenNodes)];
}

export function findModifier<Type extends Modifier["$type"]>(
  node: LayoutNode,
  type: Type,
): (Modifier & { $type: Type }) | undefined {
  return node.props.modifiers?.find(
    (modifier): modifier is Modifier & { $type: Type } => modifier.$type === type,
  );
}

export function findWidgetUrl(node: LayoutNode): string | undefined {
  return flattenNodes(node)
    .map((descendant) => findModifier(descendant, "widgetURL")?.url)
    .find(Boolean);
}

export function getStyleColor(style: ShapeStyle): string | undefined {
  return style.type === "color" ? style.color : undefined;
}

/** Converts a vertical gradient of two colors. Any other style gives undefined. */
export function convertToCssGradient(style: ShapeStyle | undefined): string | undefined {
  if (style?.type !== "linearGradient") return undefined;
  const { colors, startPoint, endPoint } = style;
  return `linear-gradient(${colors[0]} ${startPoint.y * 100}%, ${colors[1]} ${endPoint.y * 100}%)`;
}
