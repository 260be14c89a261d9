import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { useAppTheme } from "@/hooks/useAppTheme";

const DOT_SIZE = 8;
const CURRENT_DOT_WIDTH = 22;

interface DotProps {
  isCurrent: boolean;
}

function Dot({ isCurrent }: DotProps): ReactElement {
  const { colors } = useAppTheme();
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(isCurrent ? CURRENT_DOT_WIDTH : DOT_SIZE, { duration: 200 }),
  }));
  const backgroundColor = isCurrent ? colors.primary : colors.switchTrack;
  return <Animated.View style={[styles.dot, { backgroundColor }, widthStyle]} />;
}

interface PageIndicatorProps {
  pageCount: number;
  pageIndex: number;
}

export function PageIndicator({ pageCount, pageIndex }: PageIndicatorProps): ReactElement {
  const indexes = Array.from({ length: pageCount }, (_, index) => index);
  return (
    <View
      accessible
      role="img"
      aria-label={`Page ${pageIndex + 1} of ${pageCount}`}
      style={styles.dots}
    >
      {indexes.map((index) => (
        <Dot key={index} isCurrent={index === pageIndex} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: "row", justifyContent: "center", gap: 6 },
  dot: { height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
});
