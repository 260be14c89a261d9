import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { AppText } from "@/components/ui/AppText";
import { BASE_ROLES, FIXED_ROLES, PALETTES } from "@/constants/palettes";
import type { ActivityProps } from "@/core/island/activityProps";
import { STALE_AFTER_MS } from "@/core/prices/quote";
import { SECOND_MS } from "@/core/time/clock";
import { useNowMs } from "@/hooks/useNowMs";

// The island is dark whatever the app's theme.
const COLORS = BASE_ROLES.dark;
const COLOR_BY_DIRECTION = { up: COLORS.gain, down: COLORS.loss, flat: COLORS.onSurfaceVariant };

interface PillTextProps {
  text: string;
  fontSize: number;
  color?: string;
}

function PillText({ text, fontSize, color = COLORS.onSurface }: PillTextProps): ReactElement {
  const style = { color, fontSize, lineHeight: Math.round(fontSize * 1.2) };
  return (
    <AppText variant="title" isNumeric allowFontScaling={false} numberOfLines={1} style={style}>
      {text}
    </AppText>
  );
}

function FreshnessBar({ staleAt }: { staleAt: number }): ReactElement {
  const fraction = Math.min(Math.max((staleAt - useNowMs(SECOND_MS)) / STALE_AFTER_MS, 0), 1);
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
    </View>
  );
}

function getTrailingLines({
  featured,
  pillMode,
}: ActivityProps): Omit<PillTextProps, "fontSize">[] {
  const isStale = featured.status === "stale";
  const price = { text: featured.compactPrice };
  const change = {
    text: featured.compactChange,
    color: isStale ? undefined : COLOR_BY_DIRECTION[featured.direction],
  };
  const firstLine = pillMode === "change" ? change : price;
  if (isStale) return [firstLine, { text: featured.time }];
  return pillMode === "priceChange" && featured.status !== "noPrice"
    ? [price, change]
    : [firstLine];
}

interface IslandPillProps {
  activityProps: ActivityProps;
}

/** An enlarged picture of the compact island. The island itself is drawn by widgets/islandLayout. */
export function IslandPill({ activityProps }: IslandPillProps): ReactElement {
  const { symbol, compactSymbol, status, staleAt } = activityProps.featured;
  const lines = getTrailingLines(activityProps);
  return (
    <View
      accessible
      role="img"
      aria-label={`Island preview: ${symbol}, ${lines.map((line) => line.text).join(", ")}`}
      style={styles.pill}
    >
      <View style={styles.camera} />
      <Animated.View key={symbol} entering={FadeIn.duration(220)}>
        <View style={[styles.content, status === "stale" && styles.dimmed]}>
          <View style={styles.leading}>
            <PillText text={compactSymbol} fontSize={17} />
            {status === "closed" && (
              <PillText text="Closed" fontSize={12} color={COLORS.onSurfaceVariant} />
            )}
            {status !== "closed" && status !== "noPrice" && <FreshnessBar staleAt={staleAt} />}
          </View>
          <View style={styles.trailing}>
            {lines.map((line) => (
              <PillText key={line.text} {...line} fontSize={lines.length > 1 ? 14 : 17} />
            ))}
          </View>
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    width: 300,
    maxWidth: "100%",
    height: 48,
    borderRadius: 24,
    alignSelf: "center",
    justifyContent: "center",
    backgroundColor: FIXED_ROLES.island,
  },
  camera: {
    position: "absolute",
    right: 104,
    width: 14,
    height: 14,
    borderRadius: 7,
    backgroundColor: COLORS.surface,
  },
  content: {
    paddingHorizontal: 17,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
  dimmed: { opacity: 0.55 },
  leading: { gap: 2 },
  trailing: { alignItems: "flex-end" },
  track: { width: 32, height: 3, borderRadius: 2, backgroundColor: COLORS.switchTrack },
  fill: { height: 3, borderRadius: 2, backgroundColor: PALETTES.blue.dark.primary },
});
