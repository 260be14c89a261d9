import path from "node:path";
import { buildRelay, NODE_FLAGS } from "@/relay/build/buildRelay";

const outputDirectory = path.join(__dirname, "..", "dist");

buildRelay(outputDirectory).then(() => {
  const entryPath = path.join(outputDirectory, "main.js");
  console.log(`Built the relay. Start it with: node ${NODE_FLAGS.join(" ")} ${entryPath}`);
});
