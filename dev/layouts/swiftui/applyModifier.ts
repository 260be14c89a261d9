import { alignBoxes, type Box, type Environment, type Size } from "./box";
import {
  type FrameParameters,
  getStyleColor,
  type Modifier,
  type PaddingParameters,
} from "./layoutNode";

export type LayOutView = (proposal: Size, environment: Environment) => Box;

function clamp(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(max, value));
}

function layOutFrame(
  frame: FrameParameters,
  proposal: Size,
  layOutChild: (size: Size) => Box,
): Box {
  const width =
    frame.width ?? clamp(proposal.width, frame.minWidth ?? 0, frame.maxWidth ?? Infinity);
  const height = frame.height ?? Math.min(proposal.height, frame.maxHeight ?? Infinity);
  const child = layOutChild({ width, height });
  // A frame with a maximum takes the proposal, but is no smaller than its content.
  const size = {
    width: frame.width ?? Math.max(child.width, frame.maxWidth ? width : (frame.minWidth ?? 0)),
    height: frame.height ?? Math.max(child.height, frame.maxHeight ? height : 0),
  };
  return alignBoxes([child], size, frame.alignment);
}

function layOutPadding(
  padding: PaddingParameters,
  proposal: Size,
  layOutChild: (size: Size) => Box,
): Box {
  const { all = 0, horizontal = all, vertical = all } = padding;
  const {
    top = vertical,
    bottom = vertical,
    leading = horizontal,
    trailing = horizontal,
  } = padding;
  const child = layOutChild({
    width: Math.max(0, proposal.width - leading - trailing),
    height: Math.max(0, proposal.height - top - bottom),
  });
  return {
    width: child.width + leading + trailing,
    height: child.height + top + bottom,
    children: [{ ...child, x: leading, y: top }],
  };
}

function getEnvironmentChange(modifier: Modifier): Partial<Environment> {
  switch (modifier.$type) {
    case "font":
      return { fontSize: modifier.size, fontWeight: modifier.weight ?? "regular" };
    case "foregroundStyle":
      return { color: getStyleColor(modifier.style) };
    case "tint":
      return { color: getStyleColor(modifier.tint) };
    case "lineLimit":
      return { lineLimit: modifier.limit };
    case "minimumScaleFactor":
      return { minimumScaleFactor: modifier.factor };
    case "multilineTextAlignment":
      return { textAlignment: modifier.alignment };
    default:
      return {};
  }
}

/** Returns the layout function of a view wrapped in `modifier`. */
export function applyModifier(layOutView: LayOutView, modifier: Modifier): LayOutView {
  return (proposal, environment) => {
    const layOutChild = (size: Size): Box => layOutView(size, environment);
    const wrapInStyle = (style: Box["style"]): Box => {
      const child = layOutChild(proposal);
      return { width: child.width, height: child.height, style, children: [child] };
    };
    switch (modifier.$type) {
      case "frame":
        return layOutFrame(modifier, proposal, layOutChild);
      case "padding":
        return layOutPadding(modifier, proposal, layOutChild);
      case "opacity":
        return wrapInStyle({ opacity: modifier.value });
      case "clipped":
        return wrapInStyle({ overflow: "hidden" });
      case "background":
        return wrapInStyle({
          backgroundColor: getStyleColor(modifier.style),
          borderRadius: modifier.cornerRadius,
        });
      default:
        return layOutView(proposal, { ...environment, ...getEnvironmentChange(modifier) });
    }
  };
}
