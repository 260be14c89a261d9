import { expect, type Locator, type Page } from "@playwright/test";
import type { Fault, FaultTarget, ServerState } from "@/dev/protocol";
import { getSampleTicker } from "@/dev/sampleData/getSampleTicker";
import { CONTROL_URL } from "./addresses";

interface OpenOptions {
  path?: string;
  /** The watchlist. The first six tickers are on the island. */
  tickerIds?: string[];
  /** Version 1 states of the app's persisted stores, by key. */
  stores?: Record<string, unknown>;
  /** JSON values in the simulated phone's own storage, by key. */
  systemStorage?: Record<string, unknown>;
  isFirstLaunch?: boolean;
  hasSampleData?: boolean;
  modelId?: string;
}

function buildStorageEntries(options: OpenOptions) {
  const { tickerIds = [], isFirstLaunch, modelId } = options;
  const items = tickerIds.map((tickerId, index) => ({
    ticker: getSampleTicker(tickerId),
    onIsland: index < 6,
    addedAt: 0,
  }));
  const stores = {
    onboarding: { isComplete: !isFirstLaunch },
    watchlist: { items },
    ...options.stores,
  };
  const systemValues = { phone: { version: 0, state: { modelId } }, ...options.systemStorage };
  return [
    ...Object.entries(stores).map(([key, state]) => [`app:${key}`, { version: 1, state }]),
    ...Object.entries(systemValues).map(([key, value]) => [`system:${key}`, value]),
  ].map(([key, value]) => [key, JSON.stringify(value)]);
}

/** Drives the browser preview and the development server behind it. */
export class Preview {
  /** The app alone. */
  readonly app: Locator;
  /** The app with the island, the Lock Screen and system prompts. */
  readonly phone: Locator;
  readonly island: Locator;
  readonly controlPanel: Locator;

  constructor(
    readonly page: Page,
    private readonly defaultModelId: string,
  ) {
    this.app = page.getByTestId("app");
    this.phone = page.getByTestId("phone");
    this.island = page.getByTestId("island");
    this.controlPanel = page.getByTestId("control-panel");
  }

  /** Installs the app with the given data and launches it. A later reload keeps the app's changes. */
  async openApp(options: OpenOptions = {}) {
    await this.page.addInitScript(
      (entries) => {
        if (window !== window.top || localStorage.length > 0) return;
        for (const [key, value] of entries) localStorage.setItem(key, value);
      },
      buildStorageEntries({ modelId: this.defaultModelId, ...options }),
    );
    await this.page.goto(options.path ?? "/");
    await expect(this.app.getByRole("button").first()).toBeAttached();
    if (options.hasSampleData) await this.pressControl("Load sample data");
  }

  getButton(name: string | RegExp) {
    return this.app.getByRole("button", { name, exact: true }).filter({ visible: true });
  }

  getText(text: string | RegExp) {
    return this.app.getByText(text, { exact: true }).filter({ visible: true });
  }

  getWatchlistRow(tickerId: string) {
    return this.app.getByTestId(`watchlist-row-${tickerId}`);
  }

  openTab(name: "Watchlist" | "Portfolio" | "News" | "Settings") {
    return this.app.getByRole("tab", { name }).click();
  }

  pressControl(name: string) {
    return this.controlPanel.getByRole("button", { name, exact: true }).click();
  }

  /** Leaves the app or returns to it. */
  showScreen(name: "Skerry" | "Home Screen" | "Lock Screen") {
    return this.pressControl(`Screen: ${name}`);
  }

  async sendControl(path: string, data: object = {}): Promise<ServerState> {
    const response = await this.page.request.post(`${CONTROL_URL}/control/${path}`, { data });
    await expect(response).toBeOK();
    return response.json();
  }

  async advanceClock(durationMs: number) {
    await this.sendControl("advance-clock", { durationMs });
  }

  async getNowMs() {
    const { clockOffsetMs } = await this.sendControl("advance-clock", { durationMs: 0 });
    return Date.now() + clockOffsetMs;
  }

  async setFault(target: FaultTarget, fault: Fault) {
    await this.sendControl("fault", { target, fault });
  }

  async setAirplaneMode(isOn: boolean) {
    await this.sendControl("airplane-mode", { isOn });
  }

  async setPrice(tickerId: string, price: number) {
    await this.sendControl("set-price", { tickerId, price });
  }
}
