import { defineConfig } from "@playwright/test";
import { PHONE_MODELS } from "@/dev/phone/phoneModels";
import baseConfig from "../../playwright.config";

const COLOR_SCHEMES = ["light", "dark"] as const;

export default defineConfig<{ modelId: string }>({
  ...baseConfig,
  testDir: ".",
  testMatch: "*.scenes.ts",
  outputDir: "../../test-results",
  projects: PHONE_MODELS.flatMap((model) =>
    COLOR_SCHEMES.map((colorScheme) => ({
      name: `${model.width}-${colorScheme}`,
      use: {
        modelId: model.id,
        colorScheme,
        deviceScaleFactor: 2,
        // Keeps a price's tint and other animations from being captured halfway.
        contextOptions: { reducedMotion: "reduce" },
      },
    })),
  ),
});
