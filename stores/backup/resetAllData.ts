import { prepareIslandForReset } from "../island/prepareIslandForReset";
import type { Runtime } from "../runtime";

/** Erases the user's data and returns to onboarding. Pro and today's free usage remain. */
export async function resetAllData(runtime: Runtime): Promise<void> {
  const { persistence, stores } = runtime;
  prepareIslandForReset(runtime);
  try {
    await persistence.resetStores();
  } catch {
    stores.toast.showToast({
      text: "Couldn't reset. Free up some storage and try again.",
      tone: "error",
    });
    return;
  }
  // Otherwise the next save would put the quotes of erased tickers back in the cache.
  stores.quotes.setState({ quotesById: {} });
}
