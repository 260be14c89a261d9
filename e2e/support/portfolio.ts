import type { Preview } from "./preview";

/** Picks a file with the content `text` on the import screen. */
export async function chooseCsvFile(preview: Preview, text: string) {
  const fileChooser = preview.page.waitForEvent("filechooser");
  await preview.getButton(/^Choose (a|another) file$/).click();
  const file = { name: "holdings.csv", mimeType: "text/csv", buffer: Buffer.from(text) };
  await (await fileChooser).setFiles(file);
}
