import type { ExpoConfig } from "expo/config";

const REASONS_BY_API_CATEGORY = {
  // CA92.1: the app's own defaults. 1C8F.1: the app group that the widgets read.
  UserDefaults: ["CA92.1", "1C8F.1"],
  FileTimestamp: ["C617.1", "0A2A.1", "3B52.1"],
  SystemBootTime: ["35F9.1"],
  DiskSpace: ["E174.1", "85F4.1"],
};

// The relay keeps a random device id with push tokens, symbols with alert rules, and Pro status.
const COLLECTED_DATA_TYPES = ["DeviceID", "OtherUserContent", "PurchaseHistory"];

export const PRIVACY_MANIFEST: NonNullable<ExpoConfig["ios"]>["privacyManifests"] = {
  NSPrivacyTracking: false,
  NSPrivacyTrackingDomains: [],
  NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API_CATEGORY).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
  NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
    NSPrivacyCollectedDataTypeLinked: false,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ["NSPrivacyCollectedDataTypePurposeAppFunctionality"],
  })),
};
