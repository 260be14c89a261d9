import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { GradientCard } from "@/components/ui/GradientCard";
import { FIXED_ROLES } from "@/constants/palettes";
import { useIslandPreviewProps } from "@/hooks/useIslandPreviewProps";
import { IslandPill } from "./IslandPill";

/** The rotating pill, with a dot for each ticker in the rotation. */
export function IslandPreviewCard(): ReactElement {
  const activityProps = useIslandPreviewProps();
  const { tickers, featured } = activityProps;
  const dotIndexes = tickers.length > 1 ? [...tickers.keys()] : [];
  return (
    <GradientCard style={styles.card}>
      <IslandPill activityProps={activityProps} />
      <View style={styles.dots}>
        {dotIndexes.map((index) => (
          <View key={index} style={[styles.dot, index !== featured.index && styles.inactiveDot]} />
        ))}
      </View>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 38, paddingBottom: 18, gap: 14 },
  dots: { height: 6, flexDirection: "row", justifyContent: "center", gap: 5 },
  dot: { width: 6, height: 6, borderRadius: 3, backgroundColor: FIXED_ROLES.onGradient },
  inactiveDot: { opacity: 0.4 },
});
