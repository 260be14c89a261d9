import path from "node:path";
import type { Locator } from "@playwright/test";
import { test } from "../support/fixtures";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../screenshots");
const TRANSITION_MS = 450;

/** A scene brings the app into one or more states and captures each under a name. */
export const scene = test.extend<{ capture: (name: string, target?: Locator) => Promise<void> }>({
  capture: async ({ preview }, runScene, { project }) => {
    await runScene(async (name, target = preview.phone) => {
      await preview.page.waitForTimeout(TRANSITION_MS);
      await target.screenshot({
        path: path.join(OUTPUT_DIRECTORY, project.name, `${name}.png`),
      });
    });
  },
});
