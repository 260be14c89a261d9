// Exports the production iOS bundle and fails if it holds a development or server file.
import assert from "node:assert/strict";
import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";
import { runExpo } from "./runExpo";

const OUTPUT_DIRECTORY = "dist/ios";
const EXCLUDED_SOURCE_PATTERN = /^\/?(dev|relay|e2e|benchmarks)\/|\/__tests__\//;

runExpo(["export", "--platform", "ios", "--source-maps", "--output-dir", OUTPUT_DIRECTORY]);

const bundleDirectory = path.join(OUTPUT_DIRECTORY, "_expo/static/js/ios");
const sourceMapName = readdirSync(bundleDirectory).find((name) => name.endsWith(".map"));
assert.ok(sourceMapName, `${bundleDirectory} must hold a source map`);
const sourceMapPath = path.join(bundleDirectory, sourceMapName);
const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, "utf8"));
const projectSources = sources.filter((source) => !source.includes("node_modules/"));

// The exclusion below relies on source paths being relative to the project root.
assert.ok(
  projectSources.some((source) => /^\/?services\/ios\/createIosServices\.ts$/.test(source)),
);
assert.deepEqual(
  projectSources.filter((source) => EXCLUDED_SOURCE_PATTERN.test(source)),
  [],
);

const sizeMb = statSync(sourceMapPath.replace(/\.map$/, "")).size / 1e6;
console.log(`The iOS bundle is ${sizeMb.toFixed(1)} MB and holds no development file.`);
