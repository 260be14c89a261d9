import { applyModifier, type LayOutView } from "./applyModifier";
import { alignBoxes, type Box, type Environment, type Size } from "./box";
import { layOutStack } from "./layOutStack";
import { LINE_HEIGHT_EM, layOutText } from "./layOutText";
import {
  convertToCssGradient,
  findModifier,
  flattenNodes,
  getChildNodes,
  type LayoutNode,
} from "./layoutNode";

const PROGRESS_BAR_HEIGHT = 4;
const ACCESSORY_BACKGROUND_COLOR = "#FFFFFF2E";

function overlayBoxes(boxes: Box[], alignment?: string): Box {
  const width = Math.max(0, ...boxes.map((box) => box.width));
  const height = Math.max(0, ...boxes.map((box) => box.height));
  return alignBoxes(boxes, { width, height }, alignment);
}

function getMaskImage(mask: LayoutNode): string | undefined {
  return flattenNodes(mask)
    .map((node) => convertToCssGradient(findModifier(node, "foregroundStyle")?.style))
    .find(Boolean);
}

function getRemainingFraction({ props }: LayoutNode, nowMs: number): number {
  const { lower = 0, upper = 0 } = props.timerInterval ?? {};
  return Math.max(0, Math.min(1, (upper - nowMs) / (upper - lower)));
}

function layOutView(node: LayoutNode, proposal: Size, environment: Environment): Box {
  const { color, fontSize, nowMs } = environment;
  const layOutChild = (child: LayoutNode, size: Size): Box => layOutNode(child, size, environment);
  const overlayChildren = (): Box =>
    overlayBoxes(
      getChildNodes(node).map((child) => layOutChild(child, proposal)),
      node.props.alignment,
    );
  const diameter = Math.min(proposal.width, proposal.height);
  switch (node.type) {
    case "TextView":
      return layOutText(node, proposal, environment);
    case "HStackView":
      return layOutStack(node, "width", proposal, layOutChild);
    case "VStackView":
      return layOutStack(node, "height", proposal, layOutChild);
    case "ZStackView":
      return overlayChildren();
    case "LinkView":
      return { ...overlayChildren(), url: node.props.destination };
    case "MaskView":
      return { ...overlayChildren(), style: { maskImage: getMaskImage(node) } };
    case "SlotView":
      return { width: 0, height: 0 };
    case "ChartView":
      return { ...proposal, content: { kind: "chart", chart: node.props } };
    case "RectangleView":
      return { ...proposal, style: { backgroundColor: color } };
    case "CapsuleView":
      return { ...proposal, style: { backgroundColor: color, borderRadius: diameter } };
    case "CircleView":
      return {
        width: diameter,
        height: diameter,
        style: { backgroundColor: color, borderRadius: diameter },
      };
    case "AccessoryWidgetBackgroundView":
      return {
        ...proposal,
        style: { backgroundColor: ACCESSORY_BACKGROUND_COLOR, borderRadius: diameter },
      };
    case "ImageView": {
      const length = fontSize * LINE_HEIGHT_EM;
      const content = { kind: "symbol", name: node.props.systemName ?? "", color } as const;
      return { width: length, height: length, baseline: fontSize, content };
    }
    case "ProgressView": {
      const content = {
        kind: "progress",
        fraction: getRemainingFraction(node, nowMs),
        color,
      } as const;
      return { width: proposal.width, height: PROGRESS_BAR_HEIGHT, content };
    }
    default:
      throw new Error(`the preview cannot lay out a node of type ${node.type}`);
  }
}

function layOutNode(node: LayoutNode, proposal: Size, environment: Environment): Box {
  const layOutBareView: LayOutView = (size, inherited) => layOutView(node, size, inherited);
  return (node.props.modifiers ?? []).reduce(applyModifier, layOutBareView)(proposal, environment);
}

/** Approximates SwiftUI's layout: a parent proposes a size, and each child chooses its own. */
export function layOutTree(root: LayoutNode, proposal: Size, nowMs: number): Box {
  return layOutNode(root, proposal, {
    nowMs,
    fontSize: 17,
    fontWeight: "regular",
    color: "#FFFFFF",
    lineLimit: Number.POSITIVE_INFINITY,
    minimumScaleFactor: 1,
    textAlignment: "leading",
  });
}
