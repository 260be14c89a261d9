import "tsx/cjs";
import type { ExpoConfig } from "expo/config";
import { BASE_ROLES } from "./constants/palettes";
import { URL_SCHEME } from "./core/deepLinks";
import { version } from "./package.json";
import { PRIVACY_MANIFEST } from "./services/ios/privacyManifest";
import { WIDGET_PLUGIN_OPTIONS } from "./widgets/pluginOptions";

const { env } = process;

const config: ExpoConfig = {
  name: "Skerry",
  slug: "skerry",
  version,
  scheme: URL_SCHEME,
  platforms: ["ios"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier: env.IOS_BUNDLE_ID ?? "app.skerry",
    appleTeamId: env.APPLE_TEAM_ID,
    buildNumber: env.IOS_BUILD_NUMBER ?? "1",
    deploymentTarget: "18.0",
    supportsTablet: false,
    icon: {
      light: "./assets/images/ios-light.png",
      dark: "./assets/images/ios-dark.png",
      tinted: "./assets/images/ios-tinted.png",
    },
    config: { usesNonExemptEncryption: false },
    entitlements: { "com.apple.developer.usernotifications.time-sensitive": true },
    infoPlist: {
      // Holdings are in AsyncStorage and must not reach iCloud.
      RCTAsyncStorageExcludeFromBackup: true,
      // Feeds that users add, and their articles, are often plain HTTP.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
    },
    privacyManifests: PRIVACY_MANIFEST,
  },
  plugins: [
    "expo-router",
    "expo-background-task",
    "expo-localization",
    [
      "expo-local-authentication",
      { faceIDPermission: "Skerry uses Face ID to unlock your holdings." },
    ],
    ["expo-notifications", { sounds: ["./assets/sounds/silence.wav"] }],
    [
      "expo-splash-screen",
      {
        image: "./assets/images/splash-light.png",
        imageWidth: 200,
        backgroundColor: BASE_ROLES.light.background,
        dark: {
          image: "./assets/images/splash-dark.png",
          backgroundColor: BASE_ROLES.dark.background,
        },
      },
    ],
    ["expo-widgets", WIDGET_PLUGIN_OPTIONS],
  ],
  extra: {
    relayUrl: env.RELAY_URL ?? "http://127.0.0.1:8080",
    coinbaseUrl: env.COINBASE_URL,
    coinbaseWebSocketUrl: env.COINBASE_WEB_SOCKET_URL,
    yahooUrl: env.YAHOO_URL,
  },
};

export default config;
