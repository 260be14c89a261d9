import path from "node:path";
import { buildRelay } from "@/relay/build/buildRelay";

const outputDirectory = path.join(__dirname, "..", "dist");

buildRelay(outputDirectory).then(() => {
  console.log(`Built the relay. Start it with: node ${path.join(outputDirectory, "main.js")}`);
});
