import { isLayoutNode, type LayoutNode, type Modifier } from "./layoutNode";

type Props = Record<string, unknown>;
type View = (props: Props) => LayoutNode;
type Layout = (props: never, environment: never) => unknown;

function defineView(type: string, convertProps = (props: Props): Props => props): View {
  return (props) => ({ type, props: convertProps(props) });
}

function convertTimerInterval(props: Props): Props {
  const { lower, upper } = props.timerInterval as { lower: Date; upper: Date };
  return { ...props, timerInterval: { lower: lower.getTime(), upper: upper.getTime() } };
}

function convertTextProps({ children, ...props }: Props): Props {
  if (props.timerInterval) return convertTimerInterval(props);
  const parts = [children].flat();
  if (!parts.some(isLayoutNode)) return { ...props, text: parts.join("") };
  const toNode = (part: unknown): unknown =>
    isLayoutNode(part) ? part : { type: "TextView", props: { text: part } };
  return { ...props, children: parts.map(toNode) };
}

function convertImageProps({ size, color, modifiers = [], ...props }: Props): Props {
  const appearance = [MODIFIERS.font({ size }), MODIFIERS.foregroundStyle(color)];
  return { ...props, modifiers: [...(modifiers as Modifier[]), ...appearance] };
}

const VIEWS = {
  AccessoryWidgetBackground: defineView("AccessoryWidgetBackgroundView"),
  Capsule: defineView("CapsuleView"),
  Chart: defineView("ChartView"),
  Circle: defineView("CircleView"),
  HStack: defineView("HStackView"),
  Image: defineView("ImageView", convertImageProps),
  Link: defineView("LinkView"),
  Mask: Object.assign(defineView("MaskView"), {
    Content: defineView("SlotView", (props) => ({ ...props, name: "content" })),
  }),
  ProgressView: defineView("ProgressView", convertTimerInterval),
  Rectangle: defineView("RectangleView"),
  Spacer: defineView("SpacerView"),
  Text: defineView("TextView", convertTextProps),
  VStack: defineView("VStackView"),
  ZStack: defineView("ZStackView"),
};

function resolveStyle(style: unknown): unknown {
  return typeof style === "string" ? { type: "color", color: style } : style;
}

const MODIFIERS = {
  activityBackgroundTint: (color: string) => ({ $type: "activityBackgroundTint", color }),
  background: (style: unknown, shape: Props) => ({
    $type: "background",
    style: resolveStyle(style),
    ...shape,
  }),
  clipped: () => ({ $type: "clipped", clipped: true }),
  containerBackground: (style: unknown, container: string) => ({
    $type: "containerBackground",
    style: resolveStyle(style),
    container,
  }),
  font: (parameters: Props) => ({ $type: "font", ...parameters }),
  foregroundStyle: (style: unknown) => ({ $type: "foregroundStyle", style: resolveStyle(style) }),
  frame: (parameters: Props) => ({ $type: "frame", ...parameters }),
  labelsHidden: () => ({ $type: "labelsHidden" }),
  layoutPriority: (priority: number) => ({ $type: "layoutPriority", priority }),
  lineLimit: (limit: number) => ({ $type: "lineLimit", limit }),
  minimumScaleFactor: (factor: number) => ({ $type: "minimumScaleFactor", factor }),
  monospacedDigit: () => ({ $type: "monospacedDigit" }),
  multilineTextAlignment: (alignment: string) => ({ $type: "multilineTextAlignment", alignment }),
  opacity: (value: number) => ({ $type: "opacity", value }),
  padding: (parameters: Props) => ({ $type: "padding", ...parameters }),
  progressViewStyle: (style: string) => ({ $type: "progressViewStyle", style }),
  shapes: {
    roundedRectangle: (parameters: Props) => ({ shape: "roundedRectangle", ...parameters }),
  },
  tint: (style: unknown) => ({ $type: "tint", tint: resolveStyle(style) }),
  widgetURL: (url: string) => ({ $type: "widgetURL", url }),
};

const createNode = (view: View, props: Props): LayoutNode => view(props);

const GLOBALS = {
  ...VIEWS,
  ...MODIFIERS,
  _jsx: createNode,
  _jsxs: createNode,
  _jsxDEV: createNode,
  _jsxFileName: "widget",
};

const functionsByLayout = new Map<Layout, (props: object, environment: object) => unknown>();

/**
 * Runs a layout as the widget extension does. Babel has replaced `layout` with its source text,
 * which is evaluated with stand-ins for the extension's globals, because @expo/ui needs iOS.
 */
export function evaluateLayout<Result = LayoutNode>(
  layout: Layout,
  props: object,
  environment: object,
): Result {
  if (!functionsByLayout.has(layout)) {
    const bindGlobals = new Function(...Object.keys(GLOBALS), `return (${layout});`);
    functionsByLayout.set(layout, bindGlobals(...Object.values(GLOBALS)));
  }
  return functionsByLayout.get(layout)?.(props, environment) as Result;
}
