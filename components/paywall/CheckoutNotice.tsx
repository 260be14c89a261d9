import { type ComponentProps, type ReactNode, useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { Banner } from "@/components/ui/Banner";
import type { CheckoutStatus } from "@/hooks/useCheckout";

const NOTICE_BY_STATUS: Partial<Record<CheckoutStatus, ComponentProps<typeof Banner>>> = {
  pending: {
    icon: "clock-outline",
    tone: "primary",
    text: "Waiting for approval. Pro starts as soon as the purchase is approved.",
  },
  nothingToRestore: {
    icon: "information-outline",
    text: "Nothing to restore. This Apple Account has no active subscription.",
  },
  offline: {
    icon: "cloud-off-outline",
    text: "Couldn't reach the App Store. Check your connection and try again.",
  },
  notAllowed: {
    icon: "lock-outline",
    text: "Purchases are turned off on this phone. You can allow them in Screen Time.",
  },
  unverified: {
    icon: "alert-circle-outline",
    tone: "loss",
    text: "Couldn't verify the purchase. If you were charged, tap Restore purchases.",
  },
  failed: {
    icon: "alert-circle-outline",
    tone: "loss",
    text: "The App Store couldn't complete that. Try again in a moment.",
  },
};

interface CheckoutNoticeProps {
  status: CheckoutStatus;
}

/** Explains a purchase or restore that did not start Pro. A cancellation needs no explanation. */
export function CheckoutNotice({ status }: CheckoutNoticeProps): ReactNode {
  const notice = NOTICE_BY_STATUS[status];
  useEffect(() => {
    if (notice) AccessibilityInfo.announceForAccessibility(notice.text);
  }, [notice]);
  return notice ? <Banner {...notice} /> : null;
}
