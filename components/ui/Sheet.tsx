import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useEffect,
  useState,
} from "react";
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";
import { SCREEN_MARGIN, SECTION_GAP } from "@/constants/layout";
import { MAX_OVERLAY_TITLE_SCALE } from "@/constants/typography";
import { useAppTheme } from "@/hooks/useAppTheme";
import { AppText } from "./AppText";
import { CircleButton } from "./CircleButton";
import { ConfirmDialog } from "./ConfirmDialog";
import { ScreenPortal } from "./ScreenPortal";

const ENTRY_OFFSET = 320;
const CLOSE_DRAG_DISTANCE = 90;

interface SheetProps extends PropsWithChildren {
  title: string;
  /** Stays above the keyboard while the content scrolls. */
  footer?: ReactNode;
  /** Closing asks first. */
  hasUnsavedChanges?: boolean;
  onClose: () => void;
}

/** A bottom sheet for forms and choices. Visible while it is mounted. */
export function Sheet({
  title,
  footer,
  hasUnsavedChanges,
  onClose,
  children,
}: SheetProps): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const offsetY = useSharedValue(ENTRY_OFFSET);
  const requestClose = (): void => (hasUnsavedChanges ? setIsConfirmingDiscard(true) : onClose());

  useEffect(() => offsetY.set(withTiming(0, { duration: 220 })), [offsetY]);

  const dragGesture = usePanGesture({
    activeOffsetY: 8,
    onUpdate: (event) => offsetY.set(Math.max(0, event.translationY)),
    onDeactivate: () => {
      if (offsetY.get() > CLOSE_DRAG_DISTANCE) scheduleOnRN(requestClose);
      offsetY.set(withTiming(0));
    },
  });
  const sheetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  return (
    <ScreenPortal>
      <Pressable
        aria-hidden
        onPress={requestClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + 8 }]}
      >
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={requestClose}
          style={[
            styles.sheet,
            { backgroundColor: colors.surface, paddingBottom: insets.bottom + 12 },
            sheetStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View>
              <View style={[styles.handle, { backgroundColor: colors.switchTrack }]} />
              <View style={styles.header}>
                <AppText
                  role="heading"
                  variant="heading"
                  maxFontSizeMultiplier={MAX_OVERLAY_TITLE_SCALE}
                  numberOfLines={2}
                  style={styles.title}
                >
                  {title}
                </AppText>
                <CircleButton
                  icon="close"
                  label="Close"
                  size={34}
                  tone="muted"
                  onPress={requestClose}
                />
              </View>
            </View>
          </GestureDetector>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
      {isConfirmingDiscard && (
        <ConfirmDialog
          title="Discard changes?"
          message="What you entered hasn't been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={onClose}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </ScreenPortal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  sheet: { flexShrink: 1, borderTopLeftRadius: 28, borderTopRightRadius: 28 },
  handle: { alignSelf: "center", width: 36, height: 5, borderRadius: 3, marginTop: 8 },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SCREEN_MARGIN,
    paddingRight: SCREEN_MARGIN - 5,
    paddingVertical: 4,
  },
  title: { flex: 1 },
  content: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 6, gap: SECTION_GAP },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 12, gap: 8 },
});
