import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { buildRelay } from "@/relay/build/buildRelay";

it("bundles no React Native package and nothing from dev/", async () => {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), "skerry-relay-"));
  const inputPaths = await buildRelay(outputDirectory);
  await rm(outputDirectory, { recursive: true });

  expect(inputPaths).toContain("relay/main.ts");
  expect(inputPaths.filter((file) => /^dev\/|node_modules\/@?(react|expo)/.test(file))).toEqual([]);
});
