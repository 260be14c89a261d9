import type { Runtime } from "@/stores/runtime";
import { loadAlertsSamples } from "./loadAlertsSamples";
import { loadNewsSamples } from "./loadNewsSamples";
import { loadPortfolioSamples } from "./loadPortfolioSamples";
import { loadWatchlistSamples } from "./loadWatchlistSamples";

export function loadSampleData(runtime: Runtime): void {
  runtime.stores.onboarding.setState({ isComplete: true });
  loadWatchlistSamples(runtime);
  loadAlertsSamples(runtime);
  loadPortfolioSamples(runtime);
  loadNewsSamples(runtime);
}
