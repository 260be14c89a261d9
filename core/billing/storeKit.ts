import { type Entitlement, FREE_ENTITLEMENT } from "./entitlement";
import { findPlanId, type Period, PLAN_IDS, type Plan, PRODUCT_ID_BY_PLAN } from "./plan";

export interface StoreKitProduct {
  id: string;
  displayPrice: string;
  price: number;
  currencyCode: string;
  isEligibleForIntroOffer: boolean;
  introOffer?: { isFreeTrial: boolean; period: Period };
}

export interface StoreKitTransaction {
  id: string;
  productId: string;
  /** Whether StoreKit accepted the App Store's signature. */
  isVerified: boolean;
  isFreeTrial: boolean;
  expiresAt?: number;
  willAutoRenew?: boolean;
}

/** The StoreKit errors that the app tells apart. Any other error rejects the call. */
export type StoreKitFailure = "userCancelled" | "networkError";

export type StoreKitPurchaseResult =
  { status: "success"; transaction: StoreKitTransaction } | { status: "pending" | StoreKitFailure };

/** The native module in modules/store-kit. It reports what StoreKit returns and decides nothing. */
export interface StoreKit {
  canMakePayments(): boolean;
  /** Omits the identifiers that the App Store does not know. */
  getProducts(productIds: string[]): Promise<StoreKitProduct[]>;
  purchaseProduct(productId: string): Promise<StoreKitPurchaseResult>;
  getCurrentEntitlements(): Promise<StoreKitTransaction[]>;
  getUnfinishedTransactions(): Promise<StoreKitTransaction[]>;
  finishTransaction(transactionId: string): Promise<void>;
  /** Asks the customer to authenticate, then downloads the account's transactions. */
  syncTransactions(): Promise<"success" | StoreKitFailure>;
  addListener(eventName: "onTransactionUpdate", listener: () => void): { remove(): void };
}

/** Returns the plans that `products` contains, shortest period first. */
export function buildPlans(products: StoreKitProduct[]): Plan[] {
  return PLAN_IDS.flatMap((id) => {
    const product = products.find((candidate) => candidate.id === PRODUCT_ID_BY_PLAN[id]);
    if (!product) return [];
    const { displayPrice, price, currencyCode, isEligibleForIntroOffer, introOffer } = product;
    const trial = isEligibleForIntroOffer && introOffer?.isFreeTrial ? introOffer.period : null;
    return [{ id, displayPrice, price, currency: currencyCode, trial }];
  });
}

/** Returns the entitlement of the verified Pro transaction that expires last. */
export function buildEntitlement(transactions: StoreKitTransaction[]): Entitlement {
  const entitlements = transactions.flatMap((transaction): Entitlement[] => {
    const plan = findPlanId(transaction.productId);
    if (!plan || !transaction.isVerified) return [];
    const { expiresAt = null, isFreeTrial, willAutoRenew = null } = transaction;
    return [{ isPro: true, plan, expiresAt, inTrial: isFreeTrial, willRenew: willAutoRenew }];
  });
  entitlements.sort((first, second) => (second.expiresAt ?? 0) - (first.expiresAt ?? 0));
  return entitlements[0] ?? FREE_ENTITLEMENT;
}
