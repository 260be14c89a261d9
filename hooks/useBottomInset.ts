import { BottomTabBarHeightContext } from "expo-router/js-tabs";
import { use } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SCREEN_MARGIN } from "@/constants/layout";

/** Returns the padding that keeps scrolled content clear of the tab bar or the home indicator. */
export function useBottomInset(): number {
  const tabBarHeight = use(BottomTabBarHeightContext);
  const insets = useSafeAreaInsets();
  return (tabBarHeight ?? insets.bottom) + SCREEN_MARGIN;
}
