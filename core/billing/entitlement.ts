import { z } from "zod";
import { PLAN_IDS } from "./plan";

export const entitlementSchema = z.object({
  isPro: z.boolean(),
  plan: z.enum(["none", ...PLAN_IDS]),
  /** In the past while a failed renewal is in its grace period, so it does not decide `isPro`. */
  expiresAt: z.number().nullable(),
  inTrial: z.boolean(),
  /** Null when the App Store did not say. */
  willRenew: z.boolean().nullable(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export const FREE_ENTITLEMENT: Entitlement = {
  isPro: false,
  plan: "none",
  expiresAt: null,
  inTrial: false,
  willRenew: null,
};
