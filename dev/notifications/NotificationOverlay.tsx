import { type ReactElement, useEffect } from "react";
import { StyleSheet, useColorScheme, View } from "react-native";
import { ThemeProvider } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { buildTheme } from "@/constants/theme";
import type { DevEnvironmentProps } from "@/dev/devEnvironment";
import { NotificationCard } from "./NotificationCard";
import { PermissionPrompt } from "./PermissionPrompt";

// The overlay is mounted outside the app's providers.
const LIGHT_THEME = buildTheme("blue", "light");
const DARK_THEME = buildTheme("blue", "dark");

const BANNER_DURATION_MS = 7000;
/** The list fits between the Lock Screen's widgets and its Live Activity. */
const LOCK_SCREEN_LIST = { top: 310, maxCount: 2 };

/** What iOS draws for notifications: the banner, the Lock Screen list and the permission prompt. */
export function NotificationOverlay({ environment }: DevEnvironmentProps): ReactElement {
  const { state } = environment.services.push;
  const { banner, notifications, answerPrompt } = useStore(state);
  const isLocked = useStore(environment.phone.state, ({ screen }) => screen === "lock");
  const isDark = useColorScheme() === "dark";
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!banner) return;
    const timer = setTimeout(() => state.setState({ banner: null }), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [banner, state]);

  const banners = banner ? [banner] : [];
  const visibleNotifications = isLocked
    ? notifications.slice(0, LOCK_SCREEN_LIST.maxCount)
    : banners;
  return (
    <ThemeProvider theme={isDark ? DARK_THEME : LIGHT_THEME}>
      <View style={[styles.list, { top: isLocked ? LOCK_SCREEN_LIST.top : insets.top }]}>
        {visibleNotifications.map((notification) => (
          <NotificationCard
            key={notification.id}
            environment={environment}
            notification={notification}
          />
        ))}
      </View>
      {answerPrompt && <PermissionPrompt onAnswer={answerPrompt} />}
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  list: { position: "absolute", left: 11, right: 11, gap: 8 },
});
