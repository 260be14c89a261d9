import assert from "node:assert/strict";
import { readdirSync } from "node:fs";
import path from "node:path";
import { runExpo } from "./runExpo";

const OUTPUT_DIRECTORY = "dist/ios";

/** Exports the production bundle and returns its path. Its source map is at `<path>.map`. */
export function exportIosBundle(): string {
  runExpo(["export", "--platform", "ios", "--source-maps", "--output-dir", OUTPUT_DIRECTORY]);
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, "_expo/static/js/ios");
  const bundleName = readdirSync(bundleDirectory).find((name) => name.endsWith(".hbc"));
  assert.ok(bundleName, `${bundleDirectory} must hold a Hermes bundle`);
  return path.join(bundleDirectory, bundleName);
}
