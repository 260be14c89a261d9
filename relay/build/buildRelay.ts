import { cp, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { build } from "esbuild";

const RELAY_DIRECTORY = path.join(__dirname, "..");

/** Below a limit of 2048 MB, V8 lets the heap grow to twice the live data instead of four times. */
export const HEAP_LIMIT_FLAG = "--max-old-space-size=2000";

/** Writes a directory that runs with Node alone. Returns the paths of the bundled files. */
export async function buildRelay(
  outputDirectory: string,
  entryPoint = path.join(RELAY_DIRECTORY, "main.ts"),
): Promise<string[]> {
  await rm(outputDirectory, { recursive: true, force: true });
  const { metafile } = await build({
    absWorkingDir: path.join(RELAY_DIRECTORY, ".."),
    entryPoints: { main: entryPoint },
    outdir: outputDirectory,
    bundle: true,
    platform: "node",
    target: "node20",
    sourcemap: true,
    metafile: true,
    // An optional binding that pg loads only on request.
    external: ["pg-native"],
  });
  await cp(path.join(RELAY_DIRECTORY, "migrations"), path.join(outputDirectory, "migrations"), {
    recursive: true,
  });
  const scripts = { start: `node ${HEAP_LIMIT_FLAG} main.js` };
  const manifest = { private: true, type: "commonjs", scripts };
  await writeFile(path.join(outputDirectory, "package.json"), JSON.stringify(manifest, null, 2));
  return Object.keys(metafile.inputs);
}
