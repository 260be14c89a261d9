// Exports the production iOS bundle and checks the project files that it holds.
import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { exportIosBundle } from "./exportIosBundle";

const EXCLUDED_PATH_PATTERN = /^\/?(dev|relay|e2e|benchmarks)\/|\/__tests__\//;

// Node and browsers have these, so no test would notice that Hermes on iOS may lack them.
const UNSUPPORTED_API_PATTERN =
  /\.(formatToParts|toSorted|groupBy|fromAsync)\(|Intl\.(?!NumberFormat|DateTimeFormat|Collator)\w+\(|notation: "compact"|\b(Buffer|document|window|navigator)\.\w+\(|\bcrypto\.(randomUUID|getRandomValues|subtle)/;

const sourceMap: { sources: string[]; sourcesContent: string[] } = JSON.parse(
  readFileSync(`${exportIosBundle()}.map`, "utf8"),
);
const projectFiles = sourceMap.sources
  .map((path, index) => ({ path, text: sourceMap.sourcesContent[index] ?? "" }))
  .filter(({ path }) => /\.tsx?$/.test(path) && !path.includes("node_modules/"));

assert.ok(
  projectFiles.some(({ path }) => /^\/?services\/ios\/createIosServices\.ts$/.test(path)),
  "source paths must be relative to the project root",
);
for (const { path, text } of projectFiles) {
  assert.doesNotMatch(path, EXCLUDED_PATH_PATTERN, `the bundle must not hold ${path}`);
  const unsupportedApi = UNSUPPORTED_API_PATTERN.exec(text)?.[0];
  assert.equal(unsupportedApi, undefined, `${path} uses ${unsupportedApi}, which Hermes may lack`);
}
console.log(`The iOS bundle holds ${projectFiles.length} project files and none from dev/.`);
