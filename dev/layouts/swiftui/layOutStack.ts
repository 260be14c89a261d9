import { type Box, getAlignmentOffset, type Size } from "./box";
import { findModifier, getChildNodes, type LayoutNode } from "./layoutNode";

const DEFAULT_SPACING = 8;
const UNBOUNDED_LENGTH = 10_000;

type LayOutChild = (child: LayoutNode, proposal: Size) => Box;

interface StackItem {
  layOut(length: number): Box;
  priority: number;
  minLength: number;
  flexibility: number;
  box: Box;
}

function createItem(
  child: LayoutNode,
  axis: keyof Size,
  proposal: Size,
  layOutChild: LayOutChild,
): StackItem {
  const isSpacer = child.type === "SpacerView";
  const spacerLength = child.props.minLength ?? DEFAULT_SPACING;
  const layOut = (length: number): Box =>
    isSpacer
      ? { width: 0, height: 0, [axis]: Math.max(spacerLength, length) }
      : layOutChild(child, { ...proposal, [axis]: length });
  const box = layOut(0);
  return {
    layOut,
    priority: isSpacer ? -UNBOUNDED_LENGTH : (findModifier(child, "layoutPriority")?.priority ?? 0),
    minLength: box[axis],
    flexibility: layOut(UNBOUNDED_LENGTH)[axis] - box[axis],
    box,
  };
}

/**
 * SwiftUI serves children by descending priority and then by ascending flexibility, offering each
 * an equal share of what is left after the minimum lengths of lower priorities.
 */
function distributeLength(items: StackItem[], axis: keyof Size, totalLength: number): void {
  const queue = [...items].sort((a, b) => b.priority - a.priority || a.flexibility - b.flexibility);
  let remainingLength = totalLength;
  queue.forEach((item, index) => {
    const pending = queue.slice(index);
    const lowerItems = pending.filter(({ priority }) => priority < item.priority);
    const reservedLength = lowerItems.reduce((sum, { minLength }) => sum + minLength, 0);
    const share = (remainingLength - reservedLength) / (pending.length - lowerItems.length);
    item.box = item.layOut(Math.max(0, share));
    remainingLength -= item.box[axis];
  });
}

/** Lays out an HStack, whose `axis` is "width", or a VStack, whose `axis` is "height". */
export function layOutStack(
  node: LayoutNode,
  axis: keyof Size,
  proposal: Size,
  layOutChild: LayOutChild,
): Box {
  const { alignment, spacing = DEFAULT_SPACING } = node.props;
  const crossAxis = axis === "width" ? "height" : "width";
  const items = getChildNodes(node).map((child) => createItem(child, axis, proposal, layOutChild));
  distributeLength(items, axis, proposal[axis] - spacing * (items.length - 1));

  const boxes = items.map(({ box }) => box);
  const crossLength = Math.max(0, ...boxes.map((box) => box[crossAxis]));
  const getBaseline = (box: Box): number => box.baseline ?? box.height;
  const baseline = Math.max(0, ...boxes.map(getBaseline));
  let offset = 0;
  const children = boxes.map((box) => {
    const crossOffset =
      alignment === "firstTextBaseline"
        ? baseline - getBaseline(box)
        : getAlignmentOffset(alignment, crossAxis, crossLength - box[crossAxis]);
    const position =
      axis === "width" ? { x: offset, y: crossOffset } : { x: crossOffset, y: offset };
    offset += box[axis] + spacing;
    return { ...box, ...position };
  });
  const length = Math.max(0, offset - spacing);
  return axis === "width"
    ? { width: length, height: crossLength, children }
    : { width: crossLength, height: length, children };
}
