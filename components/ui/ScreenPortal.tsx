import { useIsFocused } from "expo-router";
import { createContext, type PropsWithChildren, type ReactElement, use } from "react";
import { StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";

const IsCoveredContext = createContext(false);

/** Tells the portals of a screen whether another screen is in front of it. */
export function ScreenPortalScope({ children }: PropsWithChildren): ReactElement {
  return <IsCoveredContext value={!useIsFocused()}>{children}</IsCoveredContext>;
}

/**
 * Draws its children above the navigator. While a notification or a link has put another screen
 * in front, they stay mounted but hidden, so that typed text is still there afterwards.
 */
export function ScreenPortal({ children }: PropsWithChildren): ReactElement {
  const isCovered = use(IsCoveredContext);
  return (
    <Portal>
      <View style={[styles.layer, isCovered && styles.hidden]}>{children}</View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, pointerEvents: "box-none" },
  hidden: { display: "none" },
});
