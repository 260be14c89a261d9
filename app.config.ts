import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";

const config: ExpoConfig = {
  name: "Skerry",
  slug: "skerry",
  version,
  scheme: "skerry",
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  platforms: ["ios"],
  ios: { bundleIdentifier: process.env.IOS_BUNDLE_ID ?? "app.skerry" },
  plugins: ["expo-router"],
};

export default config;
