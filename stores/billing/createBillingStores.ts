import { type Entitlement, entitlementSchema, FREE_ENTITLEMENT } from "@/core/billing/entitlement";
import type { PersistedStore, Persistence } from "@/stores/persistence/createPersistence";

interface BillingStores {
  /** The App Store's last answer, stored so that Pro applies at launch and offline. */
  entitlement: PersistedStore<Entitlement>;
}

export function createBillingStores(persistence: Persistence): BillingStores {
  return {
    entitlement: persistence.createPersistedStore({
      key: "entitlement",
      version: 1,
      schema: entitlementSchema,
      initialState: FREE_ENTITLEMENT,
      isCache: true,
      isKeptOnReset: true,
    }),
  };
}
