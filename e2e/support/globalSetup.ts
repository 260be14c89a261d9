import { waitForPreview } from "@/dev/server/waitForPreview";
import { PREVIEW_URL } from "./addresses";

/** Builds the bundle first, so that the build does not count against a test's timeout. */
export default function buildPreview() {
  return waitForPreview(PREVIEW_URL);
}
