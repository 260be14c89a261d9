import type { FontWeight } from "@/widgets/layoutGlobals";
import type { ChartProps } from "./layoutNode";

export interface Size {
  width: number;
  height: number;
}

/** The values that a SwiftUI view inherits from its ancestors. */
export interface Environment {
  nowMs: number;
  fontSize: number;
  fontWeight: FontWeight;
  color: string;
  lineLimit: number;
  minimumScaleFactor: number;
  textAlignment: string;
}

export type Content =
  | { kind: "text"; text: string; isTruncated: boolean; environment: Environment }
  | { kind: "symbol"; name: string; color: string }
  | { kind: "chart"; chart: ChartProps }
  | { kind: "progress"; fraction: number; color: string };

/** A view with its final size, and its position within its parent. */
export interface Box extends Size {
  x?: number;
  y?: number;
  /** The distance from the top to the first text baseline. */
  baseline?: number;
  children?: Box[];
  content?: Content;
  style?: {
    opacity?: number;
    backgroundColor?: string;
    borderRadius?: number;
    overflow?: "hidden";
    maskImage?: string;
  };
  url?: string;
}

/** Returns the offset that places content within `freeSpace`, such as "topLeading" on one axis. */
export function getAlignmentOffset(
  alignment: string | undefined,
  axis: keyof Size,
  freeSpace: number,
): number {
  const [start, end] = axis === "width" ? [/leading/i, /trailing/i] : [/top/, /bottom/];
  if (start.test(alignment ?? "")) return 0;
  return end.test(alignment ?? "") ? freeSpace : freeSpace / 2;
}

/** Returns a box of `size` with every child placed by `alignment`. */
export function alignBoxes(children: Box[], size: Size, alignment?: string): Box {
  return {
    ...size,
    children: children.map((child) => ({
      ...child,
      x: getAlignmentOffset(alignment, "width", size.width - child.width),
      y: getAlignmentOffset(alignment, "height", size.height - child.height),
    })),
  };
}
