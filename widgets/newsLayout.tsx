import type { WidgetEnvironment } from "expo-widgets";
import type { ReactElement } from "react";
import type { NewsWidgetProps, WidgetHeadline } from "../core/widgets/widgetProps";
import type { FontWeight, LayoutGlobals } from "./layoutGlobals";

declare const { HStack, Image, Link, Rectangle, Spacer, Text, VStack }: LayoutGlobals;
declare const { containerBackground, font, foregroundStyle, frame, layoutPriority }: LayoutGlobals;
declare const { lineLimit, multilineTextAlignment, widgetURL }: LayoutGlobals;

export function NewsLayout(props: NewsWidgetProps, environment: WidgetEnvironment): ReactElement {
  "widget";
  const family = environment.widgetFamily;
  const isLarge = family === "systemLarge";
  const isAccessory = family === "accessoryRectangular";
  const isFullColor = environment.widgetRenderingMode === "fullColor";
  const colors = props.palette[isFullColor ? (environment.colorScheme ?? "light") : "monochrome"];
  const latest = props.headlines[0];
  // Small and Lock Screen widgets have one tap target, so they show one headline.
  const showsLatestOnly = isAccessory || family === "systemSmall";

  const fill = frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: "leading" });
  const root = [
    fill,
    containerBackground(
      {
        type: "linearGradient",
        colors: colors.background,
        startPoint: { x: 0, y: -0.7 },
        endPoint: { x: 0, y: 0.7 },
      },
      "widget",
    ),
    widgetURL(showsLatestOnly && latest ? latest.url : props.url),
  ];
  const renderText = (
    text: string,
    size: number,
    weight: FontWeight,
    color: string,
    maxLines = 1,
  ) => (
    <Text
      modifiers={[
        font({ size, weight }),
        foregroundStyle(color),
        lineLimit(maxLines),
        multilineTextAlignment("leading"),
      ]}
    >
      {text}
    </Text>
  );
  const renderByline = (headline: WidgetHeadline, size: number) => (
    <HStack spacing={5}>
      {renderText(headline.source, size, "semibold", colors.accent)}
      <HStack modifiers={[layoutPriority(1)]}>
        {renderText(headline.time, size, "regular", colors.secondary)}
      </HStack>
    </HStack>
  );

  if (!latest) {
    return (
      <VStack alignment="leading" spacing={2} modifiers={root}>
        {!isAccessory && <Image systemName="newspaper" size={22} color={colors.accent} />}
        {!isAccessory && <Spacer />}
        {renderText("No news yet", 15, "semibold", colors.text)}
        {renderText("Tap to load stories", 13, "regular", colors.secondary)}
      </VStack>
    );
  }

  if (isAccessory) {
    return (
      <VStack alignment="leading" spacing={1} modifiers={root}>
        {renderByline(latest, 11)}
        {renderText(latest.title, 13, "semibold", colors.text, 3)}
      </VStack>
    );
  }
  if (showsLatestOnly) {
    return (
      <VStack alignment="leading" spacing={0} modifiers={root}>
        {renderText(latest.title, 16, "semibold", colors.text, 5)}
        <Spacer minLength={4} />
        {renderByline(latest, 11)}
      </VStack>
    );
  }

  const rule = [foregroundStyle(colors.separator), frame({ height: 0.5 })];
  const rowFrame = frame({
    maxWidth: Infinity,
    maxHeight: isLarge ? 102 : 42,
    alignment: "leading",
  });
  const rows = props.headlines.map((headline, index) => [
    isLarge && index > 0 && <Rectangle key={`${headline.title} rule`} modifiers={rule} />,
    <Link key={headline.title} destination={headline.url}>
      <VStack alignment="leading" spacing={isLarge ? 4 : 1} modifiers={[rowFrame]}>
        {renderByline(headline, isLarge ? 12 : 11)}
        {renderText(headline.title, isLarge ? 17 : 14, "semibold", colors.text, isLarge ? 3 : 1)}
      </VStack>
    </Link>,
  ]);
  return (
    <VStack alignment="leading" spacing={0} modifiers={root}>
      {isLarge && renderText("Latest news", 15, "bold", colors.accent)}
      {rows}
      <Spacer minLength={0} />
    </VStack>
  );
}
