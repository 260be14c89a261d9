// Generates the Xcode project and asserts on the settings that the product depends on.
import assert from "node:assert/strict";
import { existsSync, readFileSync } from "node:fs";
import plist from "@expo/plist";
import { runExpo } from "./runExpo";

const WIDGET_NAMES = ["TickerWidget", "WatchlistWidget", "ChartWidget", "NewsWidget"];
const WIDGETS_WITH_SYMBOL_PICKER = ["TickerWidget", "ChartWidget"];
const APP_GROUPS_KEY = "com.apple.security.application-groups";

const readText = (path: string): string => readFileSync(`ios/${path}`, "utf8");
const readPlist = (path: string): Record<string, unknown> => plist.parse(readText(path));

function checkInfoPlist(): void {
  const info = readPlist("Skerry/Info.plist");
  const requiredFlags = [
    "NSSupportsLiveActivities",
    "NSSupportsLiveActivitiesFrequentUpdates",
    "ExpoWidgets_EnablePushNotifications",
    "RCTAsyncStorageExcludeFromBackup",
  ];
  for (const key of requiredFlags) assert.equal(info[key], true, `Info.plist must set ${key}`);
  for (const key of ["NSFaceIDUsageDescription", "BGTaskSchedulerPermittedIdentifiers"]) {
    assert.ok(info[key], `Info.plist must have ${key}`);
  }
}

function checkEntitlements(): void {
  const app = readPlist("Skerry/Skerry.entitlements");
  const extension = readPlist("ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements");
  const requiredKeys = [
    "aps-environment",
    "com.apple.developer.usernotifications.time-sensitive",
    APP_GROUPS_KEY,
  ];
  for (const key of requiredKeys) assert.ok(app[key], `the app's entitlements must have ${key}`);
  assert.deepEqual(extension[APP_GROUPS_KEY], app[APP_GROUPS_KEY]);
}

function checkWidgetTarget(): void {
  assert.match(readText("Skerry.xcodeproj/project.pbxproj"), /ExpoWidgetsTarget\.appex/);
  const widgetBundle = readText("ExpoWidgetsTarget/index.swift");
  for (const name of [...WIDGET_NAMES, "WidgetLiveActivity"]) {
    assert.ok(widgetBundle.includes(`${name}()`), `the widget bundle must list ${name}`);
  }
  for (const name of WIDGETS_WITH_SYMBOL_PICKER) {
    const source = readText(`ExpoWidgetsTarget/${name}.swift`);
    assert.ok(source.includes(`${name}SymbolOptionsProvider`), `${name} must have a symbol picker`);
  }
}

function checkResources(): void {
  assert.equal(readPlist("Skerry/PrivacyInfo.xcprivacy").NSPrivacyTracking, false);
  assert.ok(existsSync("ios/Skerry/silence.wav"), "the app must bundle silence.wav");
}

runExpo(["prebuild", "--platform", "ios", "--no-install", "--clean"]);
checkInfoPlist();
checkEntitlements();
checkWidgetTarget();
checkResources();
console.log("The iOS project has its widget target, entitlements and flags.");
