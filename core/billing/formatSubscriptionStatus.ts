import { formatLongDate } from "../format/formatLongDate";
import type { Entitlement } from "./entitlement";

/** Says what happens next to a Pro subscription, and when. */
export function formatSubscriptionStatus(
  { expiresAt, inTrial, willRenew }: Entitlement,
  nowMs: number,
  getTzOffsetMin: (timeMs: number) => number,
): string {
  if (expiresAt === null) return "Active";
  if (expiresAt <= nowMs) return "Waiting for the App Store to renew";
  const date = formatLongDate(expiresAt, getTzOffsetMin(expiresAt));
  if (willRenew === false) return `Ends ${date}`;
  if (inTrial) return `Free until ${date}`;
  return willRenew ? `Renews ${date}` : `Paid until ${date}`;
}
