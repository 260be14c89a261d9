import { type ReactElement, useEffect } from "react";
import type { DimensionValue } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { useAppTheme } from "@/hooks/useAppTheme";

interface SkeletonProps {
  width: DimensionValue;
  height: number;
  radius?: number;
}

/** A pulsing block in the position of content that is loading. */
export function Skeleton({ width, height, radius = 7 }: SkeletonProps): ReactElement {
  const { colors } = useAppTheme();
  const opacity = useSharedValue(0.5);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.28, { duration: 800 }), -1, true)),
    [opacity],
  );
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const shape = { width, height, borderRadius: radius, backgroundColor: colors.switchTrack };
  return <Animated.View style={[shape, pulseStyle]} />;
}
