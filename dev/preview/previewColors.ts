import { useColorScheme } from "react-native";

const COLORS = {
  light: {
    page: "#DCE0E8",
    panel: "#FFFFFF",
    control: "#EBEEF4",
    selected: "#1660A6",
    onSelected: "#FFFFFF",
    text: "#12161D",
    mutedText: "#5B6575",
  },
  dark: {
    page: "#22262F",
    panel: "#14171E",
    control: "#272D3A",
    selected: "#A3C9FF",
    onSelected: "#06305A",
    text: "#F1F3F8",
    mutedText: "#98A1B3",
  },
};

export function usePreviewColors(): typeof COLORS.light {
  return COLORS[useColorScheme() === "dark" ? "dark" : "light"];
}
