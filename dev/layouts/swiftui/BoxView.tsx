import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ComponentProps, ReactElement } from "react";
import { Pressable, StyleSheet, Text, type TextStyle, View } from "react-native";
import { FONT_FAMILIES } from "@/constants/typography";
import type { Box, Content, Environment } from "./box";
import { ChartView } from "./ChartView";
import { LINE_HEIGHT_EM } from "./layOutText";
import { LETTER_SPACING_EM } from "./measureText";

const ICON_BY_SF_SYMBOL: Record<string, ComponentProps<typeof MaterialCommunityIcons>["name"]> = {
  "bolt.fill": "lightning-bolt",
  clock: "clock-outline",
  "icloud.slash": "cloud-off-outline",
  "moon.fill": "moon-waning-crescent",
  newspaper: "newspaper-variant-outline",
  "plus.circle": "plus-circle-outline",
  "questionmark.circle": "help-circle-outline",
};

interface BoxViewProps {
  box: Box;
  onOpenUrl(url: string): void;
}

function getTextStyle({ fontSize, fontWeight, color, textAlignment }: Environment): TextStyle {
  return {
    color,
    fontSize,
    fontFamily: FONT_FAMILIES[fontWeight],
    letterSpacing: fontSize * LETTER_SPACING_EM,
    lineHeight: fontSize * LINE_HEIGHT_EM,
    textAlign: textAlignment === "center" ? "center" : "left",
  };
}

function renderContent(content: Content, { width, height }: Box): ReactElement {
  switch (content.kind) {
    case "text":
      return <Text style={[styles.text, getTextStyle(content.environment)]}>{content.text}</Text>;
    case "symbol":
      return (
        <MaterialCommunityIcons
          name={ICON_BY_SF_SYMBOL[content.name]}
          size={height}
          color={content.color}
          aria-hidden
        />
      );
    case "chart":
      return <ChartView chart={content.chart} width={width} height={height} />;
    case "progress":
      return (
        <View
          role="progressbar"
          aria-valuenow={Math.round(content.fraction * 100)}
          style={[styles.track, { height }]}
        >
          <View
            style={{ height, width: width * content.fraction, backgroundColor: content.color }}
          />
        </View>
      );
  }
}

/** Draws a laid-out view and its descendants. */
export function BoxView({ box, onOpenUrl }: BoxViewProps): ReactElement {
  const { x, y, width, height, url } = box;
  const style = [styles.box, { left: x, top: y, width, height }, box.style];
  const children = box.children?.map((child, index) => (
    // biome-ignore lint/suspicious/noArrayIndexKey: boxes have no identity and no state.
    <BoxView key={index} box={child} onOpenUrl={onOpenUrl} />
  ));
  if (url) {
    return (
      <Pressable role="link" style={style} onPress={() => onOpenUrl(url)}>
        {children}
      </Pressable>
    );
  }
  return <View style={style}>{box.content ? renderContent(box.content, box) : children}</View>;
}

const styles = StyleSheet.create({
  box: { position: "absolute" },
  // Lines are already broken, so the browser must not break them again.
  text: { fontVariant: ["tabular-nums"], userSelect: "none", whiteSpace: "pre" } as TextStyle,
  track: { borderRadius: 2, overflow: "hidden", backgroundColor: "#78788052" },
});
