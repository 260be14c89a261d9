import { cp, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { build } from "esbuild";

const RELAY_DIRECTORY = path.join(__dirname, "..");

/** The flags with which the relay is started. docs/relay.md repeats them for operators. */
export const NODE_FLAGS = [
  // Below a limit of 2048 MB, V8 lets the heap grow to twice the live data instead of four times.
  "--max-old-space-size=2000",
  // A batch of pushes then fits between two scavenges, so that few of its objects are copied.
  "--max-semi-space-size=32",
  // Pushes that await APNs look long-lived to V8, which would allocate all later ones in old space.
  "--no-allocation-site-pretenuring",
];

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
    // V8 keeps the source in memory, at two bytes a character if one comment is not Latin-1.
    minifyWhitespace: true,
    legalComments: "linked",
    sourcemap: true,
    metafile: true,
    // An optional binding that pg loads only on request.
    external: ["pg-native"],
  });
  await cp(path.join(RELAY_DIRECTORY, "migrations"), path.join(outputDirectory, "migrations"), {
    recursive: true,
  });
  const scripts = { start: `node ${NODE_FLAGS.join(" ")} main.js` };
  const manifest = { private: true, type: "commonjs", scripts };
  await writeFile(path.join(outputDirectory, "package.json"), JSON.stringify(manifest, null, 2));
  return Object.keys(metafile.inputs);
}
