import { test as base, expect } from "@playwright/test";
import { DEFAULT_PHONE_MODEL } from "@/dev/phone/phoneModels";
import { Preview } from "./preview";

export { expect };

/** Each test gets a reset development server, and fails on an uncaught error in the page. */
export const test = base.extend<{ modelId: string; preview: Preview }>({
  modelId: [DEFAULT_PHONE_MODEL.id, { option: true }],
  preview: async ({ page, modelId }, runTest) => {
    const pageErrors: Error[] = [];
    page.on("pageerror", (error) => pageErrors.push(error));
    const preview = new Preview(page, modelId);
    await preview.sendControl("reset");
    await runTest(preview);
    expect(pageErrors).toEqual([]);
  },
});
