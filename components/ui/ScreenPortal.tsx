import { useIsFocused } from "expo-router";
import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
  use,
  useEffect,
  useState,
} from "react";
import { StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";

const IsCoveredContext = createContext(false);
const SetPortalCountContext = createContext<Dispatch<SetStateAction<number>>>(() => {});

interface LayerProps extends PropsWithChildren {
  isHidden?: boolean;
}

/**
 * Hides its children from VoiceOver while one of them has a portal open. `aria-modal` is not
 * enough, because iOS applies it only to the siblings of the modal view.
 */
function Layer({ isHidden, children }: LayerProps): ReactElement {
  const [portalCount, setPortalCount] = useState(0);
  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={portalCount > 0}
      style={[styles.layer, isHidden && styles.hidden]}
    >
      <SetPortalCountContext value={setPortalCount}>{children}</SetPortalCountContext>
    </View>
  );
}

/** Tells the portals of a screen whether another screen is in front of it. */
export function ScreenPortalScope({ children }: PropsWithChildren): ReactElement {
  return (
    <IsCoveredContext value={!useIsFocused()}>
      <Layer>{children}</Layer>
    </IsCoveredContext>
  );
}

/**
 * Draws its children above the navigator. While a notification or a link has put another screen
 * in front, they stay mounted but hidden, so that typed text is still there afterwards.
 */
export function ScreenPortal({ children }: PropsWithChildren): ReactElement {
  const isCovered = use(IsCoveredContext);
  const setPortalCount = use(SetPortalCountContext);

  useEffect(() => {
    setPortalCount((count) => count + 1);
    return () => setPortalCount((count) => count - 1);
  }, [setPortalCount]);

  return (
    <Portal>
      <Layer isHidden={isCovered}>{children}</Layer>
    </Portal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, pointerEvents: "box-none" },
  hidden: { display: "none" },
});
