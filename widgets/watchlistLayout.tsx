import type { WidgetEnvironment } from "expo-widgets";
import type { ReactElement } from "react";
import type { WatchlistWidgetProps, WidgetTicker } from "../core/widgets/widgetProps";
import type { FontWeight, LayoutGlobals } from "./layoutGlobals";

declare const { Chart, HStack, Image, Link, Mask, Rectangle, Spacer, Text }: LayoutGlobals;
declare const { VStack, ZStack, background, containerBackground, font }: LayoutGlobals;
declare const { foregroundStyle, frame, layoutPriority, lineLimit }: LayoutGlobals;
declare const { minimumScaleFactor, monospacedDigit, opacity, padding }: LayoutGlobals;
declare const { shapes, widgetURL }: LayoutGlobals;

export function WatchlistLayout(
  props: WatchlistWidgetProps,
  environment: WidgetEnvironment,
): ReactElement {
  "widget";
  const family = environment.widgetFamily;
  const isLarge = family === "systemLarge";
  const isAccessory = family === "accessoryRectangular";
  const isFullColor = environment.widgetRenderingMode === "fullColor";
  const colors = props.palette[isFullColor ? (environment.colorScheme ?? "light") : "monochrome"];
  const tickers = props.tickers.slice(0, isLarge ? 6 : 3);

  const createGradient = (stops: string[], startY: number, endY: number) =>
    ({
      type: "linearGradient",
      colors: stops,
      startPoint: { x: 0, y: startY },
      endPoint: { x: 0, y: endY },
    }) as const;
  const root = [
    frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: "leading" }),
    containerBackground(createGradient(colors.background, -0.7, 0.7), "widget"),
    widgetURL(props.url),
  ];
  const renderText = (text: string, size: number, weight: FontWeight, color = colors.text) => {
    const style = [font({ size, weight }), monospacedDigit(), foregroundStyle(color), lineLimit(1)];
    return (
      <Text modifiers={style.concat(minimumScaleFactor(weight === "regular" ? 1 : 0.6))}>
        {text}
      </Text>
    );
  };

  if (tickers.length === 0) {
    return (
      <VStack alignment="leading" spacing={2} modifiers={root}>
        {!isAccessory && <Image systemName="plus.circle" size={22} color={colors.accent} />}
        {!isAccessory && <Spacer />}
        {renderText("No tickers yet", 15, "semibold")}
        {renderText("Tap to add one", 13, "regular", colors.secondary)}
      </VStack>
    );
  }

  const getChangeColors = (ticker: WidgetTicker) =>
    ticker.isDimmed ? colors.dimmedChange : colors.byDirection[ticker.direction];
  const getDimming = (ticker: WidgetTicker) => opacity(ticker.isDimmed ? 0.6 : 1);
  const renderChange = (ticker: WidgetTicker, size: number) =>
    renderText(ticker.compactChange, size, "semibold", getChangeColors(ticker).text);

  function renderSparkline(ticker: WidgetTicker): ReactElement {
    const color = getChangeColors(ticker).text;
    // Every second point, ending with the last, is enough at this width.
    const points = ticker.points.filter((_, index, all) => (all.length - index) % 2 === 1);
    const data = points.map((y, index) => ({ x: index / (points.length - 1), y }));
    const chart = {
      data,
      showGrid: false,
      animate: false,
      ruleStyle: { lineWidth: 1, dashArray: [2, 2] },
    };
    // The invisible rule gives both charts the same y-domain.
    const top = { x: "top", y: 100, color: "#00000000" };
    const baseline = { x: "open", y: ticker.baseline, color: `${colors.secondary.slice(0, 7)}80` };
    const fade = foregroundStyle(createGradient(["#0000004D", "#00000000"], 0, 1));
    return (
      <ZStack modifiers={[frame({ width: 56, height: isLarge ? 26 : 22 })]}>
        <Mask>
          <Chart {...chart} type="area" referenceLines={[top]} areaStyle={{ color }} />
          <Mask.Content>
            <Rectangle modifiers={[fade]} />
          </Mask.Content>
        </Mask>
        <Chart
          {...chart}
          referenceLines={[top, baseline]}
          lineStyle={{ color, width: 1.4, pointSize: 0 }}
        />
      </ZStack>
    );
  }

  function renderAccessoryRow(ticker: WidgetTicker): ReactElement {
    return (
      <HStack key={ticker.id} spacing={4} modifiers={[getDimming(ticker)]}>
        {renderText(ticker.compactSymbol, 13, "bold")}
        <Spacer minLength={0} />
        {renderText(ticker.compactPrice, 12, "medium")}
        <HStack modifiers={[frame({ width: 48, alignment: "trailing" })]}>
          {renderChange(ticker, 12)}
        </HStack>
      </HStack>
    );
  }

  function renderSmallRow(ticker: WidgetTicker): ReactElement {
    return (
      <HStack key={ticker.id} spacing={3} modifiers={[frame({ maxHeight: 37 })]}>
        <VStack alignment="leading" spacing={0}>
          {renderText(ticker.compactSymbol, 14, "bold")}
          {ticker.note !== "" && renderText(ticker.note, 10, "regular", colors.secondary)}
        </VStack>
        <Spacer minLength={0} />
        <VStack alignment="trailing" spacing={0} modifiers={[getDimming(ticker)]}>
          {renderText(ticker.price, 14, "medium")}
          {renderChange(ticker, 11)}
        </VStack>
      </HStack>
    );
  }

  function renderWideRow(ticker: WidgetTicker): ReactElement {
    const showsName = isLarge && ticker.name !== ticker.symbol;
    const detail = ticker.note || (showsName ? ticker.name : "");
    const badgeFill = background(
      getChangeColors(ticker).container,
      shapes.roundedRectangle({ cornerRadius: 7 }),
    );
    const badge = [padding({ horizontal: 4 }), frame({ width: 60, height: 23 }), badgeFill];
    return (
      <Link key={ticker.id} destination={ticker.url}>
        <HStack spacing={8} modifiers={[frame({ maxHeight: isLarge ? 50 : 37 })]}>
          <VStack
            alignment="leading"
            spacing={0}
            modifiers={[frame({ maxWidth: Infinity, alignment: "leading" })]}
          >
            {renderText(ticker.compactSymbol, 15, "bold")}
            {detail !== "" && renderText(detail, 11, "regular", colors.secondary)}
          </VStack>
          <HStack spacing={7} modifiers={[getDimming(ticker), layoutPriority(1)]}>
            {ticker.points.length > 2 && renderSparkline(ticker)}
            <HStack modifiers={[frame({ width: 86, alignment: "trailing" })]}>
              {renderText(ticker.price, 15, "medium")}
            </HStack>
            <HStack modifiers={badge}>{renderChange(ticker, 13)}</HStack>
          </HStack>
        </HStack>
      </Link>
    );
  }

  // The caption gives the oldest price shown, so that it overstates no row.
  const oldest = tickers
    .filter(({ updatedAt }) => updatedAt > 0)
    .sort((a, b) => a.updatedAt - b.updatedAt)[0];
  const caption = renderText(
    oldest?.caption ?? "No prices yet",
    isAccessory ? 10 : 11,
    "regular",
    colors.secondary,
  );

  if (isAccessory) {
    return (
      <VStack alignment="leading" spacing={0} modifiers={root}>
        {tickers.map(renderAccessoryRow)}
        {caption}
      </VStack>
    );
  }
  if (isLarge) {
    const rule = [foregroundStyle(colors.separator), frame({ height: 0.5 })];
    return (
      <VStack spacing={0} modifiers={root}>
        <HStack alignment="firstTextBaseline" modifiers={[padding({ bottom: 4 })]}>
          {renderText("Watchlist", 15, "bold", colors.accent)}
          <Spacer />
          {caption}
        </HStack>
        {tickers.map((ticker, index) => [
          index > 0 && <Rectangle key={`${ticker.id} rule`} modifiers={rule} />,
          renderWideRow(ticker),
        ])}
        <Spacer minLength={0} />
      </VStack>
    );
  }
  return (
    <VStack alignment="leading" spacing={0} modifiers={root}>
      {tickers.map(family === "systemSmall" ? renderSmallRow : renderWideRow)}
      <Spacer minLength={2} />
      {caption}
    </VStack>
  );
}
