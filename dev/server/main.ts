import { getDevConfig } from "./getDevConfig";
import { startBackend } from "./startBackend";
import { startExpo } from "./startExpo";
import { waitForPreview } from "./waitForPreview";

async function runDevServer(): Promise<void> {
  const config = getDevConfig(process.env);
  await startBackend(config);

  // The backend runs in this process, so exiting stops it.
  const expo = startExpo(config, process.argv.slice(2));
  expo.on("exit", (exitCode) => process.exit(exitCode ?? 0));
  process.on("exit", () => expo.kill());
  process.on("SIGINT", () => process.exit());
  process.on("SIGTERM", () => process.exit());

  const previewUrl = `http://${config.host}:${config.previewPort}`;
  console.log("Building the preview. The first build takes a minute or two.");
  await waitForPreview(previewUrl);
  console.log(`Skerry is running at ${previewUrl} (Ctrl-C stops it)`);
}

runDevServer().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
