import { firstValueFrom, Subject, skip } from "rxjs";
import { createStore, type StoreApi } from "zustand/vanilla";
import { findPlanId, PLAN_IDS, type PlanId, PRODUCT_ID_BY_PLAN } from "@/core/billing/plan";
import type { StoreKit, StoreKitProduct, StoreKitTransaction } from "@/core/billing/storeKit";
import { DAY_MS } from "@/core/time/clock";
import type { SimulatedPhone } from "@/dev/phone/simulatedPhone";
import type { KeyValueStorage } from "@/services/keyValueStorage";
import { observeStore } from "@/stores/observeStore";

const ACCOUNT_KEY = "fakeAppStore.account";
const IS_SYNCED_KEY = "fakeAppStore.isSynced";

const PRICE_BY_PLAN: Record<PlanId, number> = { weekly: 1.99, monthly: 4.99, yearly: 29.99 };
const DAYS_BY_PLAN: Record<PlanId, number> = { weekly: 7, monthly: 30, yearly: 365 };

export const STORE_BEHAVIORS = [
  "normal",
  "slow",
  "cancelled",
  "pending",
  "refused",
  "unverified",
  "restricted",
  "offline",
] as const;

export type StoreBehavior = (typeof STORE_BEHAVIORS)[number];

interface FakeStoreKitState {
  /** While it is "slow", calls to the App Store wait until it changes. */
  behavior: StoreBehavior;
  /** The purchase that waits for approval. */
  pendingPlanId: PlanId | null;
  unfinishedTransactions: StoreKitTransaction[];
}

/** The customer's record at the App Store. Null before the first purchase. */
type Account = { planId: PlanId; startedAt: number; hasTrial: boolean; endsAt?: number } | null;

export interface FakeStoreKit extends StoreKit {
  state: StoreApi<FakeStoreKitState>;
  /** Subscribes outside the app, as an approved Ask to Buy request does. */
  grantSubscription(planId: PlanId): Promise<void>;
  /** Turns renewal off. The subscription lasts until the end of its period. */
  cancelRenewal(): Promise<void>;
  refundSubscription(): Promise<void>;
}

/**
 * The account outlives a reinstall, and the phone's copy of it in `appStorage` does not. StoreKit
 * normally downloads that copy by itself; this fake is the case that needs Restore purchases.
 */
export function createFakeStoreKit(
  phone: Pick<SimulatedPhone, "clock" | "state" | "systemStorage">,
  appStorage: KeyValueStorage,
): FakeStoreKit {
  const state = createStore<FakeStoreKitState>(() => ({
    behavior: "normal",
    pendingPlanId: null,
    unfinishedTransactions: [],
  }));
  const updates$ = new Subject<void>();

  async function readAccount(): Promise<Account> {
    return JSON.parse((await phone.systemStorage.getItem(ACCOUNT_KEY)) ?? "null");
  }

  async function writeAccount(account: Account): Promise<void> {
    await phone.systemStorage.setItem(ACCOUNT_KEY, JSON.stringify(account));
    await appStorage.setItem(IS_SYNCED_KEY, "true");
  }

  function buildCurrentTransaction(account: NonNullable<Account>): StoreKitTransaction {
    const periodMs = DAYS_BY_PLAN[account.planId] * DAY_MS;
    const renewalCount = Math.floor((phone.clock.getNowMs() - account.startedAt) / periodMs);
    return {
      id: `${account.startedAt}-${renewalCount}`,
      productId: PRODUCT_ID_BY_PLAN[account.planId],
      isVerified: true,
      isFreeTrial: account.hasTrial && renewalCount === 0,
      expiresAt: account.startedAt + (renewalCount + 1) * periodMs,
      willAutoRenew: account.endsAt === undefined,
    };
  }

  async function startSubscription(planId: PlanId): Promise<StoreKitTransaction> {
    const hasTrial = planId === "weekly" && (await readAccount()) === null;
    const account = { planId, hasTrial, startedAt: phone.clock.getNowMs() };
    await writeAccount(account);
    const transaction = buildCurrentTransaction(account);
    state.setState({ pendingPlanId: null, unfinishedTransactions: [transaction] });
    return transaction;
  }

  async function endSubscription(timing: "now" | "periodEnd"): Promise<void> {
    const account = await readAccount();
    if (!account) return;
    const periodEndAt = account.endsAt ?? buildCurrentTransaction(account).expiresAt;
    await writeAccount({ ...account, endsAt: timing === "now" ? 0 : periodEndAt });
    updates$.next();
  }

  /** Resolves to how the App Store answers a request. */
  async function waitForAppStore(): Promise<StoreBehavior> {
    if (state.getState().behavior === "slow") {
      await firstValueFrom(observeStore(state, (current) => current.behavior).pipe(skip(1)));
    }
    return phone.state.getState().isAirplaneMode ? "offline" : state.getState().behavior;
  }

  return {
    state,
    canMakePayments: () => state.getState().behavior !== "restricted",
    getUnfinishedTransactions: async () => state.getState().unfinishedTransactions,
    cancelRenewal: () => endSubscription("periodEnd"),
    refundSubscription: () => endSubscription("now"),

    async getProducts(productIds) {
      if ((await waitForAppStore()) === "offline") throw new Error("StoreKitError.networkError");
      const isEligibleForIntroOffer = (await readAccount()) === null;
      const products = PLAN_IDS.map((planId) => buildProduct(planId, isEligibleForIntroOffer));
      return products.filter((product) => productIds.includes(product.id));
    },

    async purchaseProduct(productId) {
      const behavior = await waitForAppStore();
      const planId = findPlanId(productId);
      if (!planId || behavior === "refused") throw new Error(`purchase of ${productId} refused`);
      switch (behavior) {
        case "offline":
          return { status: "networkError" };
        case "cancelled":
          return { status: "userCancelled" };
        case "pending":
          state.setState({ pendingPlanId: planId });
          return { status: "pending" };
        case "unverified": {
          const transaction = { id: "0", productId, isVerified: false, isFreeTrial: false };
          return { status: "success", transaction };
        }
        default:
          return { status: "success", transaction: await startSubscription(planId) };
      }
    },

    async getCurrentEntitlements() {
      const account = await readAccount();
      if (!account || !(await appStorage.getItem(IS_SYNCED_KEY))) return [];
      const hasEnded = phone.clock.getNowMs() >= (account.endsAt ?? Number.POSITIVE_INFINITY);
      return hasEnded ? [] : [buildCurrentTransaction(account)];
    },

    async finishTransaction(transactionId) {
      state.setState(({ unfinishedTransactions }) => ({
        unfinishedTransactions: unfinishedTransactions.filter(({ id }) => id !== transactionId),
      }));
    },

    async syncTransactions() {
      const behavior = await waitForAppStore();
      if (behavior === "offline") return "networkError";
      if (behavior === "cancelled") return "userCancelled";
      if (behavior === "refused") throw new Error("AppStore.sync refused");
      await appStorage.setItem(IS_SYNCED_KEY, "true");
      return "success";
    },

    addListener(_eventName, listener) {
      const subscription = updates$.subscribe(listener);
      return { remove: () => subscription.unsubscribe() };
    },

    async grantSubscription(planId) {
      await startSubscription(planId);
      updates$.next();
    },
  };
}

function buildProduct(planId: PlanId, isEligibleForIntroOffer: boolean): StoreKitProduct {
  const trialOffer = { isFreeTrial: true, period: { unit: "week", count: 1 } } as const;
  return {
    id: PRODUCT_ID_BY_PLAN[planId],
    displayPrice: `$${PRICE_BY_PLAN[planId]}`,
    price: PRICE_BY_PLAN[planId],
    currencyCode: "USD",
    isEligibleForIntroOffer,
    introOffer: planId === "weekly" ? trialOffer : undefined,
  };
}
