// Renders the app icons and splash images from icon.svg: npx tsx dev/brand/renderIcons.ts
import { readFile } from "node:fs/promises";
import path from "node:path";
import { chromium } from "@playwright/test";
import which from "which";

const IMAGE_DIRECTORY = path.resolve(__dirname, "../../assets/images");
const SIZE_PX = 1024;

// App Store Connect rejects a default icon with an alpha channel. iOS draws its own background
// behind the dark icon, and maps the luminance of the tinted icon to the user's color.
const VARIANTS = [
  { name: "ios-light", isOpaque: true },
  { name: "ios-dark", isOpaque: false },
  { name: "ios-tinted", isOpaque: true },
  { name: "splash-light", isOpaque: false },
  { name: "splash-dark", isOpaque: false },
];

async function renderIcons(): Promise<void> {
  const source = await readFile(path.join(IMAGE_DIRECTORY, "icon.svg"), "utf8");
  const executablePath = process.env.CHROMIUM_PATH ?? which.sync("chromium");
  const browser = await chromium.launch({ executablePath });
  const page = await browser.newPage({ viewport: { width: SIZE_PX, height: SIZE_PX } });
  await page.setContent(`<body style="margin: 0">${source}</body>`);
  for (const { name, isOpaque } of VARIANTS) {
    await page
      .locator("svg")
      .evaluate((svg, className) => svg.setAttribute("class", className), name);
    const outputPath = path.join(IMAGE_DIRECTORY, `${name}.png`);
    await page.screenshot({ path: outputPath, omitBackground: !isOpaque });
  }
  await browser.close();
}

renderIcons();
