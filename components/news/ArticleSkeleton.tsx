import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Skeleton } from "@/components/ui/Skeleton";
import { useAppTheme } from "@/hooks/useAppTheme";

const LINE_WIDTHS = ["100%", "96%", "99%", "92%", "98%", "56%"] as const;

/** Covers the web view, which is blank and white until its page starts to draw. */
export function ArticleSkeleton(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.page, { backgroundColor: colors.background }]}
    >
      <Skeleton width={110} height={13} />
      <View style={styles.headline}>
        <Skeleton width="100%" height={26} />
        <Skeleton width="70%" height={26} />
      </View>
      {LINE_WIDTHS.map((width) => (
        <Skeleton key={width} width={width} height={14} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { paddingHorizontal: 20, paddingTop: 28, gap: 15 },
  headline: { gap: 9, marginBottom: 14 },
});
