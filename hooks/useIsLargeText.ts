import { useWindowDimensions } from "react-native";
import { LARGE_FONT_SCALE } from "@/constants/layout";

export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
