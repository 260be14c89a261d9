import path from "node:path";
import { buildRelay, HEAP_LIMIT_FLAG } from "@/relay/build/buildRelay";

const outputDirectory = path.join(__dirname, "..", "dist");

buildRelay(outputDirectory).then(() => {
  const entryPath = path.join(outputDirectory, "main.js");
  console.log(`Built the relay. Start it with: node ${HEAP_LIMIT_FLAG} ${entryPath}`);
});
