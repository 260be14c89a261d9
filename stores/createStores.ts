import { createAlertsStores } from "./alerts/createAlertsStores";
import { createBillingStores } from "./billing/createBillingStores";
import { createChartStore } from "./chart/chartStore";
import { createIslandStores } from "./island/createIslandStores";
import { createNewsStores } from "./news/createNewsStores";
import type { Persistence } from "./persistence/createPersistence";
import { createPortfolioStores } from "./portfolio/createPortfolioStores";
import { createPreferencesStore } from "./preferences/preferencesStore";
import { createQuoteCacheStore } from "./quotes/quoteCacheStore";
import { createQuotesStore } from "./quotes/quotesStore";
import { createRecentSearchesStore } from "./search/recentSearchesStore";
import { createStartupStore } from "./shell/startupStore";
import { createToastStore } from "./shell/toastStore";
import { createWatchlistStore } from "./watchlist/watchlistStore";

export type Stores = ReturnType<typeof createStores>;

export function createStores(persistence: Persistence) {
  return {
    preferences: createPreferencesStore(persistence),
    watchlist: createWatchlistStore(persistence),
    recentSearches: createRecentSearchesStore(persistence),
    quotes: createQuotesStore(),
    quoteCache: createQuoteCacheStore(persistence),
    chart: createChartStore(),
    startup: createStartupStore(),
    toast: createToastStore(),
    ...createAlertsStores(persistence),
    ...createBillingStores(persistence),
    ...createIslandStores(persistence),
    ...createPortfolioStores(persistence),
    ...createNewsStores(persistence),
  };
}
