import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { ThemeProvider } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";
import { useStore } from "zustand";
import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, TAB_BAR_HEIGHT } from "@/constants/layout";
import type { AppTheme } from "@/constants/theme";
import { useAppTheme } from "@/hooks/useAppTheme";
import { useStores } from "@/hooks/useRuntime";
import type { ToastMessage } from "@/stores/shell/toastStore";

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;

const ICON_BY_TONE: Record<NonNullable<ToastMessage["tone"]>, IconName> = {
  success: "check-circle",
  info: "information",
  error: "alert-circle",
};

function MessageToast({ text, tone = "info", action }: ToastMessage): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View role="status" style={[styles.toast, { backgroundColor: colors.inverseSurface }]}>
      <Icon name={ICON_BY_TONE[tone]} size={19} color={colors.inverseOnSurface} />
      <AppText weight="medium" style={[styles.text, { color: colors.inverseOnSurface }]}>
        {text}
      </AppText>
      {action && (
        <Touchable
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
          style={styles.action}
        >
          <AppText variant="title" style={{ color: colors.inversePrimary }}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  message: ({ props, isVisible }: ToastConfigParams<ToastMessage>) =>
    isVisible && <MessageToast {...props} />,
};

interface ToastHostProps {
  theme: AppTheme;
}

/** Mounted beside PaperProvider, so that toasts appear above its sheets and dialogs. */
export function ToastHost({ theme }: ToastHostProps): ReactElement {
  const insets = useSafeAreaInsets();
  const message = useStore(useStores().toast, (state) => state.message);

  useEffect(() => {
    if (!message) return;
    const isLong = message.action || message.tone === "error";
    const visibilityTime = isLong ? LONG_DURATION_MS : SHORT_DURATION_MS;
    Toast.show({ type: "message", props: message, visibilityTime });
    AccessibilityInfo.announceForAccessibility(message.text);
  }, [message]);

  return (
    <ThemeProvider theme={theme}>
      <Toast
        config={TOAST_CONFIG}
        position="bottom"
        bottomOffset={insets.bottom + TAB_BAR_HEIGHT + 12}
      />
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  toast: {
    minHeight: 48,
    marginHorizontal: SCREEN_MARGIN,
    borderRadius: 24,
    paddingLeft: 16,
    paddingRight: 18,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
  },
  text: { flexShrink: 1, fontSize: 15, paddingVertical: 10 },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center", paddingLeft: 10 },
});
