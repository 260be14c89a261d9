import { requireNativeModule } from "expo";
import type { StoreKit } from "@/core/billing/storeKit";
import type { Billing } from "../billingService";
import { createStoreKitBilling } from "../createStoreKitBilling";

export function createIosBilling(): Billing {
  return createStoreKitBilling(requireNativeModule<StoreKit>("SkerryStoreKit"));
}
