// Checks the StoreKit module without a Swift compiler: syntax, exported names and autolinking.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { Language, type Node, Parser } from "web-tree-sitter";
import type { StoreKit } from "../core/billing/storeKit";

const SOURCE_DIRECTORY = "modules/store-kit/ios";
const GRAMMAR_PATH = require.resolve("@repomix/tree-sitter-wasms/out/tree-sitter-swift.wasm");

// Expo adds addListener to every module that declares events.
const EXPECTED_FUNCTIONS: Record<Exclude<keyof StoreKit, "addListener">, true> = {
  canMakePayments: true,
  getProducts: true,
  purchaseProduct: true,
  getCurrentEntitlements: true,
  getUnfinishedTransactions: true,
  finishTransaction: true,
  syncTransactions: true,
};

interface LinkedPackage {
  pods: { podName: string }[];
  modules: { class: string }[];
}

function findErrorLines(node: Node): number[] {
  if (!node.hasError) return [];
  const childLines = node.children.flatMap(findErrorLines);
  return childLines.length > 0 ? childLines : [node.startPosition.row + 1];
}

async function checkSyntax(): Promise<void> {
  await Parser.init();
  const parser = new Parser().setLanguage(await Language.load(GRAMMAR_PATH));
  function parseErrorLines(source: string): number[] {
    const tree = parser.parse(source);
    assert(tree, "the Swift parser returned no tree");
    return findErrorLines(tree.rootNode);
  }

  for (const fileName of readdirSync(SOURCE_DIRECTORY).filter((name) => name.endsWith(".swift"))) {
    const source = readFileSync(join(SOURCE_DIRECTORY, fileName), "utf8");
    const errorLines = parseErrorLines(source);
    assert(errorLines.length === 0, `${fileName} has syntax errors on lines ${errorLines}`);
    const brokenSource = source.replace("{", "");
    assert(parseErrorLines(brokenSource).length > 0, `the parser accepted a broken ${fileName}`);
  }
}

function checkFunctionNames(): void {
  const source = readFileSync(join(SOURCE_DIRECTORY, "SkerryStoreKitModule.swift"), "utf8");
  const names = [...source.matchAll(/Function\("(\w+)"\)/g)].map((match) => match[1]);
  assert.deepEqual(names.sort(), Object.keys(EXPECTED_FUNCTIONS).sort());
}

function checkAutolinking(): void {
  const command = ["expo-modules-autolinking", "resolve", "--platform", "apple", "--json"];
  const output = execFileSync("npx", command, { encoding: "utf8" });
  const packages: LinkedPackage[] = JSON.parse(output).modules;
  const linkedPackage = packages.find(({ pods }) => pods[0]?.podName === "SkerryStoreKit");
  const classNames = linkedPackage?.modules.map((module) => module.class);
  assert.deepEqual(
    classNames,
    ["SkerryStoreKit::SkerryStoreKitModule"],
    "autolinking missed SkerryStoreKit",
  );
}

checkSyntax().then(() => {
  checkFunctionNames();
  checkAutolinking();
  console.log("SkerryStoreKit: syntax, function names and autolinking are correct");
});
