import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import vm from "node:vm";

const PROJECT_ROOT = path.resolve(__dirname, "../..");
const BUILD_SCRIPT = path.join(PROJECT_ROOT, "node_modules/expo-widgets/scripts/build-bundle.mjs");

/** The node types that expo-widgets' ViewRenderer.swift draws. Any other is silently empty. */
export const RENDERED_VIEWS = [
  "AccessoryWidgetBackgroundView",
  "BackgroundView",
  "Button",
  "CapsuleView",
  "ChartView",
  "CircleView",
  "DividerView",
  "EllipseView",
  "GaugeView",
  "HStackView",
  "ImageView",
  "LabelView",
  "LinkView",
  "MaskView",
  "OverlayView",
  "ProgressView",
  "RectangleView",
  "RoundedRectangleView",
  "SlotView",
  "SpacerView",
  "TextView",
  "UnevenRoundedRectangleView",
  "VStackView",
  "ZStackView",
  "react.fragment",
];

/** Builds the JavaScript that the widget extension ships, and returns its render function. */
export function loadExtensionRuntime() {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), "skerry-widgets-"));
  const bundlePath = path.join(outputDirectory, "ExpoWidgets.bundle");
  const context = vm.createContext({});
  try {
    execFileSync(process.execPath, [BUILD_SCRIPT, PROJECT_ROOT, "ios", bundlePath], {
      env: { ...process.env, NODE_ENV: "production", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
      stdio: "pipe",
    });
    vm.runInContext(readFileSync(bundlePath, "utf8"), context);
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
  return (layout, props, environment) => {
    context.__expoWidgetLayout = vm.runInContext(`(${layout})`, context);
    return context.__expoWidgetRender(props, environment);
  };
}
