import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import {
  type ComponentType,
  createContext,
  Fragment,
  type PropsWithChildren,
  type ReactElement,
  use,
  useMemo,
} from "react";
import { StyleSheet, useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { PaperProvider } from "react-native-paper";
import { useStore } from "zustand";
import { buildTheme } from "@/constants/theme";
import { useStores } from "@/hooks/useRuntime";
import { ToastHost } from "./ToastHost";

export type AppHost = ComponentType<PropsWithChildren>;

export const AppHostContext = createContext<AppHost>(Fragment);

export function AppProviders({ children }: PropsWithChildren): ReactElement {
  const Host = use(AppHostContext);
  const colorScheme = useColorScheme() === "dark" ? "dark" : "light";
  const colorTheme = useStore(useStores().preferences, (state) => state.colorTheme);
  const theme = useMemo(() => buildTheme(colorTheme, colorScheme), [colorTheme, colorScheme]);
  const navigationTheme = useMemo(() => {
    const baseTheme = theme.dark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: theme.colors.background } };
  }, [theme]);

  return (
    <Host>
      <GestureHandlerRootView style={styles.root}>
        <ThemeProvider value={navigationTheme}>
          <PaperProvider theme={theme}>{children}</PaperProvider>
        </ThemeProvider>
        <ToastHost theme={theme} />
        <StatusBar style="auto" />
      </GestureHandlerRootView>
    </Host>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
