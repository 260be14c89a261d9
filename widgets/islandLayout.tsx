import type { LiveActivityEnvironment, LiveActivityLayout } from "expo-widgets";
import type { ReactElement } from "react";
import type { ActivityProps, ActivityTicker, TickerStatus } from "../core/island/activityProps";
import type { FontWeight, LayoutGlobals } from "./layoutGlobals";

declare const { Chart, HStack, Image, Mask, ProgressView, Rectangle, Spacer }: LayoutGlobals;
declare const { Text, VStack, ZStack, activityBackgroundTint, background, clipped }: LayoutGlobals;
declare const { font, foregroundStyle, frame, labelsHidden, layoutPriority }: LayoutGlobals;
declare const { lineLimit, minimumScaleFactor, monospacedDigit, opacity, padding }: LayoutGlobals;
declare const { progressViewStyle, shapes, tint, widgetURL }: LayoutGlobals;

export function IslandLayout(
  props: ActivityProps,
  environment: LiveActivityEnvironment,
): LiveActivityLayout {
  "widget";
  // A Live Activity is not told its color scheme, so it is always dark.
  const colors = { text: "#F1F3F8", secondary: "#98A1B3", accent: "#A3C9FF", warning: "#FFC861" };
  const colorByDirection = { up: "#3DDC84", down: "#FF7A73", flat: colors.secondary };
  const { featured, pillMode } = props;
  const others = props.tickers.filter((_, index) => index !== featured.index);
  const link = widgetURL(props.url);
  const fillWidth = frame({ maxWidth: Infinity, alignment: "leading" });
  const card = [fillWidth, padding({ all: 14 }), activityBackgroundTint("#10141B"), link];

  const isDimmed = ({ status }: ActivityTicker): boolean =>
    status === "stale" || (environment.isStale === true && status !== "closed");
  const getDimming = (ticker: ActivityTicker) => opacity(isDimmed(ticker) ? 0.55 : 1);
  const getChangeColor = (ticker: ActivityTicker): string =>
    isDimmed(ticker) ? colors.text : colorByDirection[ticker.direction];
  const getTextStyle = (size: number, weight: FontWeight, color: string, maxLines = 1) => [
    font({ size, weight }),
    monospacedDigit(),
    foregroundStyle(color),
    lineLimit(maxLines),
  ];
  const renderText = (text: string, size: number, weight: FontWeight, color = colors.text) => (
    <Text modifiers={getTextStyle(size, weight, color).concat(minimumScaleFactor(0.5))}>
      {text}
    </Text>
  );
  const renderCaption = (text: string, size: number, color = colors.secondary) => (
    <Text modifiers={getTextStyle(size, "regular", color).concat(layoutPriority(-1))}>{text}</Text>
  );
  const renderNoteIcon = (status: TickerStatus) =>
    (status === "closed" || status === "delayed") && (
      <Image
        systemName={status === "closed" ? "moon.fill" : "clock"}
        size={8}
        color={colors.secondary}
      />
    );
  const renderBadge = (text: string, size: number, color: string) => {
    const fill = background(`${color}2B`, shapes.roundedRectangle({ cornerRadius: size * 0.6 }));
    const inset = padding({ horizontal: size * 0.6, vertical: size * 0.25 });
    return <HStack modifiers={[inset, fill]}>{renderText(text, size, "semibold", color)}</HStack>;
  };

  // A takeover that outlives its stale date yields to the dimmed prices.
  if (props.news && !environment.isStale) {
    const { title, source } = props.news;
    const bolt = <Image systemName="bolt.fill" size={15} color={colorByDirection.down} />;
    const inset = [padding({ horizontal: 4 }), link];
    const badge = renderBadge("Breaking", 12, colorByDirection.down);
    const renderHeadline = (size: number) => (
      <Text modifiers={getTextStyle(size, "semibold", colors.text, 3)}>{title}</Text>
    );
    return {
      compactLeading: <HStack modifiers={inset}>{bolt}</HStack>,
      compactTrailing: <HStack modifiers={inset}>{renderText("News", 14, "semibold")}</HStack>,
      minimal: <HStack modifiers={inset}>{bolt}</HStack>,
      expandedLeading: badge,
      expandedTrailing: renderText(source, 13, "regular", colors.secondary),
      expandedBottom: <HStack modifiers={[fillWidth, link]}>{renderHeadline(17)}</HStack>,
      banner: (
        <VStack alignment="leading" spacing={8} modifiers={card}>
          <HStack spacing={8}>
            {badge}
            {renderCaption(source, 13)}
          </HStack>
          {renderHeadline(17)}
        </VStack>
      ),
      bannerSmall: (
        <HStack spacing={6} modifiers={[padding({ all: 8 }), link]}>
          {bolt}
          {renderHeadline(13)}
        </HStack>
      ),
    };
  }

  const hasPrice = featured.status !== "noPrice";
  const isFeaturedStale = hasPrice && isDimmed(featured);
  const isClosed = featured.status === "closed";
  const changeColor = getChangeColor(featured);
  const dimming = getDimming(featured);
  const updatedAt = new Date(featured.updatedAt);

  // iOS drives the bar and the age, so both stay true when no update arrives.
  const renderFreshnessBar = (width: number) =>
    hasPrice && (
      <ProgressView
        timerInterval={{ lower: updatedAt, upper: new Date(featured.staleAt) }}
        modifiers={[
          progressViewStyle("linear"),
          labelsHidden(),
          tint(colors.accent),
          frame({ width, height: 4, alignment: "top" }),
          clipped(),
        ]}
      />
    );
  const ageInterval = { lower: updatedAt, upper: new Date(featured.updatedAt + 86_400_000) };

  function renderStatus(stalePrefix: string): ReactElement {
    if (!hasPrice) return renderCaption("Waiting for a price", 11);
    if (isFeaturedStale || environment.isStale) {
      return (
        <HStack spacing={4}>
          <Image systemName="icloud.slash" size={11} color={colors.warning} />
          {renderCaption(`${stalePrefix} ${featured.time}`, 11, colors.warning)}
        </HStack>
      );
    }
    if (isClosed) return renderCaption("Market closed", 11);
    return (
      <Text
        modifiers={getTextStyle(11, "regular", colors.secondary).concat(minimumScaleFactor(0.8))}
      >
        {featured.status === "delayed" ? "Delayed · updated " : "Updated "}
        <Text timerInterval={ageInterval} countsDown={false} /> ago
      </Text>
    );
  }

  function renderSparkline(): ReactElement {
    const data = featured.points.map((y, index) => ({
      x: index / (featured.points.length - 1),
      y,
    }));
    // The invisible rule gives both charts the same y-domain.
    const top = { x: "top", y: 100, color: "#00000000" };
    const baseline = { x: "open", y: featured.baseline, color: `${colors.secondary}80` };
    const colorStops = ["#00000059", "#00000000"];
    const fade = foregroundStyle({
      type: "linearGradient",
      colors: colorStops,
      startPoint: { x: 0, y: 0 },
      endPoint: { x: 0, y: 1 },
    });
    const chart = {
      data,
      showGrid: false,
      animate: false,
      ruleStyle: { lineWidth: 1, dashArray: [2, 3] },
    };
    return (
      <ZStack modifiers={[frame({ minWidth: 48, maxWidth: 132 }), frame({ height: 24 })]}>
        <Mask>
          <Chart {...chart} type="area" referenceLines={[top]} areaStyle={{ color: changeColor }} />
          <Mask.Content>
            <Rectangle modifiers={[fade]} />
          </Mask.Content>
        </Mask>
        <Chart
          {...chart}
          referenceLines={[top, baseline]}
          lineStyle={{ color: changeColor, width: 1.5, pointSize: 0 }}
        />
      </ZStack>
    );
  }

  function renderColumn(ticker: ActivityTicker, index: number): ReactElement {
    return (
      <VStack
        key={index}
        alignment="leading"
        spacing={0}
        modifiers={[fillWidth, getDimming(ticker)]}
      >
        <HStack spacing={3}>
          {renderText(ticker.symbol, 12, "semibold")}
          {renderNoteIcon(ticker.status)}
        </HStack>
        {renderText(ticker.price, 12, "regular")}
        {renderText(ticker.time ?? ticker.change, 12, "semibold", getChangeColor(ticker))}
      </VStack>
    );
  }

  const renderLegend = (status: TickerStatus, label: string) =>
    others.some((ticker) => ticker.status === status) && (
      <HStack spacing={3} modifiers={[layoutPriority(1)]}>
        {renderNoteIcon(status)}
        {renderCaption(label, 11)}
      </HStack>
    );
  const renderHeading = (showsName: boolean) => (
    <HStack alignment="firstTextBaseline" spacing={5} modifiers={[dimming]}>
      {renderText(featured.symbol, 15, "bold")}
      {showsName && featured.name !== featured.symbol && renderCaption(featured.name, 13)}
    </HStack>
  );
  const changeBadge = hasPrice && (
    <HStack modifiers={[dimming]}>{renderBadge(featured.change, 13, changeColor)}</HStack>
  );
  const details = (
    <VStack alignment="leading" spacing={6}>
      <HStack spacing={0} modifiers={[dimming]}>
        <HStack modifiers={[layoutPriority(1)]}>{renderText(featured.price, 28, "bold")}</HStack>
        <Spacer minLength={16} />
        {featured.points.length > 0 && renderSparkline()}
      </HStack>
      {others.length > 0 && <HStack spacing={6}>{others.map(renderColumn)}</HStack>}
      <HStack spacing={8}>
        <HStack modifiers={[fillWidth]}>{renderStatus("Not live · last price")}</HStack>
        {renderLegend("closed", "Closed")}
        {renderLegend("delayed", "Delayed")}
      </HStack>
    </VStack>
  );

  const compactPrice = { text: featured.compactPrice, color: colors.text };
  const compactChange = { text: featured.compactChange, color: changeColor };
  const firstLine = pillMode === "change" ? compactChange : compactPrice;
  const lastTime = isFeaturedStale && { text: featured.time, color: colors.text };
  const secondLine = lastTime || (hasPrice && pillMode === "priceChange" && compactChange);
  const minimalLine = lastTime || (pillMode === "price" ? compactPrice : compactChange);

  return {
    compactLeading: (
      <VStack alignment="leading" spacing={1} modifiers={[padding({ leading: 2 }), dimming, link]}>
        {renderText(featured.compactSymbol, 14, "semibold")}
        <HStack spacing={3}>
          {isClosed ? renderText("Closed", 10, "medium", colors.secondary) : renderFreshnessBar(26)}
          {!isClosed && renderNoteIcon(featured.status)}
        </HStack>
      </VStack>
    ),
    compactTrailing: (
      <VStack
        alignment="trailing"
        spacing={0}
        modifiers={[padding({ trailing: 2 }), dimming, link]}
      >
        {renderText(firstLine.text, secondLine ? 12 : 14, "semibold", firstLine.color)}
        {secondLine && renderText(secondLine.text, 11, "semibold", secondLine.color)}
      </VStack>
    ),
    minimal: (
      <VStack spacing={0} modifiers={[padding({ horizontal: 3 }), dimming, link]}>
        {renderText(featured.compactSymbol, 10, "bold")}
        {renderText(minimalLine.text, 9, "semibold", minimalLine.color)}
        {isClosed ? renderNoteIcon("closed") : renderFreshnessBar(16)}
      </VStack>
    ),
    // About 12 characters fit beside the camera.
    expandedLeading: renderHeading(featured.symbol.length + featured.name.length <= 12),
    expandedTrailing: changeBadge,
    expandedBottom: <VStack modifiers={[link]}>{details}</VStack>,
    banner: (
      <VStack alignment="leading" spacing={1} modifiers={card}>
        <HStack spacing={8}>
          <HStack modifiers={[fillWidth]}>{renderHeading(true)}</HStack>
          {changeBadge}
        </HStack>
        {details}
      </VStack>
    ),
    bannerSmall: (
      <VStack alignment="leading" spacing={0} modifiers={[fillWidth, padding({ all: 8 }), link]}>
        <HStack spacing={6} modifiers={[dimming]}>
          {renderText(featured.compactSymbol, 13, "bold")}
          {renderText(featured.compactChange, 13, "semibold", changeColor)}
        </HStack>
        <HStack modifiers={[dimming]}>{renderText(featured.price, 20, "bold")}</HStack>
        {renderStatus("Not live ·")}
      </VStack>
    ),
  };
}
