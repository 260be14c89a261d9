import type { WidgetEnvironment } from "expo-widgets";
import type { ReactElement } from "react";
import type {
  SymbolConfiguration,
  TickerWidgetProps,
  WidgetTicker,
} from "../core/widgets/widgetProps";
import type { FontWeight, LayoutGlobals } from "./layoutGlobals";

declare const { AccessoryWidgetBackground, Chart, HStack, Image, Mask, Rectangle }: LayoutGlobals;
declare const { Spacer, Text, VStack, ZStack, background, containerBackground }: LayoutGlobals;
declare const { font, foregroundStyle, frame, layoutPriority, lineLimit }: LayoutGlobals;
declare const { minimumScaleFactor, monospacedDigit, opacity, padding }: LayoutGlobals;
declare const { shapes, widgetURL }: LayoutGlobals;

/** The Single Ticker and Chart widgets, which differ by `props.showsChart`. */
export function TickerLayout(
  props: TickerWidgetProps,
  environment: WidgetEnvironment<SymbolConfiguration>,
): ReactElement {
  "widget";
  const family = environment.widgetFamily;
  const isFullColor = environment.widgetRenderingMode === "fullColor";
  const colors = props.palette[isFullColor ? (environment.colorScheme ?? "light") : "monochrome"];
  const pickedId = environment.configuration?.symbol ?? "";
  const isPicked = pickedId.includes(":");
  const tickerJson = props.tickerJsonById[isPicked ? pickedId : props.firstTickerId];
  const selection: WidgetTicker | undefined = tickerJson && JSON.parse(tickerJson);

  const createGradient = (stops: string[], startY: number, endY: number) =>
    ({
      type: "linearGradient",
      colors: stops,
      startPoint: { x: 0, y: startY },
      endPoint: { x: 0, y: endY },
    }) as const;
  const root = [
    containerBackground(createGradient(colors.background, -0.7, 0.7), "widget"),
    widgetURL(selection?.url ?? props.url),
  ];
  const fill = frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: "leading" });
  const renderText = (text: string, size: number, weight: FontWeight, color = colors.text) => {
    const style = [font({ size, weight }), monospacedDigit(), foregroundStyle(color), lineLimit(1)];
    return (
      <Text modifiers={style.concat(minimumScaleFactor(weight === "regular" ? 0.85 : 0.5))}>
        {text}
      </Text>
    );
  };
  const renderColumn = (rows: (ReactElement | false)[], spacing = 0) => (
    <VStack alignment="leading" spacing={spacing} modifiers={[fill].concat(root)}>
      {rows}
    </VStack>
  );
  const renderCircle = (rows: (ReactElement | false)[]) => (
    <ZStack modifiers={root}>
      <AccessoryWidgetBackground />
      <VStack spacing={0} modifiers={[padding({ horizontal: 9 })]}>
        {rows}
      </VStack>
    </ZStack>
  );

  if (!selection) {
    const isRemoved = props.firstTickerId !== "";
    const icon = (
      <Image
        systemName={isRemoved ? "questionmark.circle" : "plus.circle"}
        size={22}
        color={colors.accent}
      />
    );
    const title = isRemoved ? "Not in watchlist" : "No tickers yet";
    const advice = isRemoved ? "Edit this widget" : "Tap to add one";
    const lines = [
      renderText(title, 15, "semibold"),
      renderText(advice, 13, "regular", colors.secondary),
    ];
    if (family === "accessoryInline") return <Text modifiers={root}>{title}</Text>;
    if (family === "accessoryCircular") return renderCircle([icon]);
    if (family === "accessoryRectangular") return renderColumn(lines);
    return renderColumn([icon, <Spacer key="gap" />].concat(lines), 2);
  }

  const ticker = selection;
  const changeColors = ticker.isDimmed ? colors.dimmedChange : colors.byDirection[ticker.direction];
  const renderDimmable = (view: ReactElement) => (
    <HStack modifiers={[opacity(ticker.isDimmed ? 0.6 : 1)]}>{view}</HStack>
  );
  const renderPrice = (size: number) => renderDimmable(renderText(ticker.price, size, "bold"));
  const renderChange = (size: number) =>
    renderText(ticker.change, size, "semibold", changeColors.text);
  const renderRow = (leading: ReactElement, trailing: ReactElement) => (
    <HStack spacing={0}>
      {leading}
      <Spacer minLength={6} />
      <HStack modifiers={[layoutPriority(1)]}>{trailing}</HStack>
    </HStack>
  );
  const symbol = renderText(ticker.symbol, 16, "bold");
  const name = renderText(ticker.name, 13, "regular", colors.secondary);
  const captionText = ticker.note ? `${ticker.note} · ${ticker.caption}` : ticker.caption;
  const caption = renderText(captionText, 11, "regular", colors.secondary);
  const badgeFill = background(
    changeColors.container,
    shapes.roundedRectangle({ cornerRadius: 8 }),
  );
  const badge = renderDimmable(
    <HStack modifiers={[padding({ horizontal: 8, vertical: 3 }), badgeFill]}>
      {renderChange(13)}
    </HStack>,
  );

  function renderChart(): ReactElement {
    if (ticker.points.length === 0) return <Spacer minLength={0} />;
    const data = ticker.points.map((y, index) => ({ x: index / (ticker.points.length - 1), y }));
    const chart = {
      data,
      showGrid: false,
      animate: false,
      ruleStyle: { lineWidth: 1, dashArray: [2, 3] },
    };
    // The invisible rule gives both charts the same y-domain.
    const top = { x: "top", y: 100, color: "#00000000" };
    const rules = [
      top,
      { x: "open", y: ticker.baseline, color: `${colors.secondary.slice(0, 7)}80` },
    ];
    const fade = foregroundStyle(createGradient(["#0000004D", "#00000000"], 0, 1));
    const color = changeColors.text;
    return renderDimmable(
      <ZStack modifiers={[padding({ vertical: 4 })]}>
        <Mask>
          <Chart {...chart} type="area" referenceLines={[top]} areaStyle={{ color }} />
          <Mask.Content>
            <Rectangle modifiers={[fade]} />
          </Mask.Content>
        </Mask>
        <Chart {...chart} referenceLines={rules} lineStyle={{ color, width: 1.8, pointSize: 0 }} />
      </ZStack>,
    );
  }

  if (family === "accessoryInline") {
    // An inline widget cannot dim, so it always states the time.
    const time = ticker.time && ` · ${ticker.time}`;
    return <Text modifiers={root}>{`${ticker.compactSymbol} ${ticker.compactPrice}${time}`}</Text>;
  }
  if (family === "accessoryCircular") {
    return renderCircle([
      renderText(ticker.compactSymbol, 13, "bold"),
      renderDimmable(renderText(ticker.compactChange, 14, "semibold")),
      renderText(
        ticker.note === "Closed" && !ticker.isDimmed ? ticker.note : ticker.time,
        10,
        "regular",
        colors.secondary,
      ),
    ]);
  }
  if (family === "accessoryRectangular") {
    const heading = renderText(ticker.compactSymbol, 14, "bold");
    return props.showsChart
      ? renderColumn([
          renderRow(heading, renderPrice(14)),
          renderChart(),
          renderRow(caption, renderDimmable(renderChange(11))),
        ])
      : renderColumn([
          renderRow(heading, renderDimmable(renderChange(14))),
          renderPrice(24),
          caption,
        ]);
  }

  const summary = [
    symbol,
    name,
    <Spacer key="gap" minLength={0} />,
    ticker.updatedAt > 0 && badge,
    renderPrice(26),
    caption,
  ];
  const statistics = ticker.statistics.map(({ label, value }) => ({
    label: renderText(label, 13, "regular", colors.secondary),
    value: renderDimmable(renderText(value, 15, "semibold")),
  }));

  if (family === "systemSmall" && props.showsChart) {
    return renderColumn(
      [
        renderRow(symbol, renderDimmable(renderChange(13))),
        renderChart(),
        renderPrice(22),
        caption,
      ],
      1,
    );
  }
  if (family === "systemSmall") return renderColumn(summary, 2);
  if (family === "systemMedium") {
    const rule = (
      <Rectangle modifiers={[foregroundStyle(colors.separator), frame({ height: 1 })]} />
    );
    const table = statistics.map(({ label, value }, index) => [
      index > 0 && rule,
      renderRow(label, value),
    ]);
    return (
      <HStack spacing={22} modifiers={root}>
        <VStack alignment="leading" spacing={2} modifiers={[fill]}>
          {summary}
        </VStack>
        <VStack spacing={11} modifiers={[fill]}>
          {props.showsChart ? renderChart() : table}
        </VStack>
      </HStack>
    );
  }
  const columns = statistics.map(({ label, value }, index) => (
    <VStack
      key={ticker.statistics[index]?.label}
      alignment="leading"
      spacing={1}
      modifiers={[frame({ maxWidth: Infinity, alignment: "leading" })]}
    >
      {label}
      {value}
    </VStack>
  ));
  return (
    <VStack alignment="leading" spacing={2} modifiers={root}>
      {renderRow(symbol, badge)}
      {renderRow(name, caption)}
      {renderPrice(36)}
      {renderChart()}
      <HStack spacing={10} modifiers={[padding({ top: 8 })]}>
        {columns}
      </HStack>
    </VStack>
  );
}
