import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { type RefreshOutcome, refreshFeeds } from "@/stores/news/refreshFeeds";
import type { ToastMessage } from "@/stores/shell/toastStore";
import { useRuntime } from "./useRuntime";

const TOAST_BY_OUTCOME: Partial<Record<RefreshOutcome, ToastMessage>> = {
  upToDate: { text: "Up to date", tone: "success" },
  offline: { text: "You're offline" },
  failed: { text: "Couldn't refresh the news", tone: "error" },
};

export interface FeedRefresh {
  /** Whether a refresh that the user asked for is running. */
  isRefreshing: boolean;
  requestRefresh(): Promise<void>;
}

/** Refreshes the due feeds whenever the screen gains focus, and on request. */
export function useFeedRefresh(): FeedRefresh {
  const runtime = useRuntime();
  const [isRefreshing, setIsRefreshing] = useState(false);

  useFocusEffect(
    useCallback(() => {
      refreshFeeds(runtime);
    }, [runtime]),
  );

  async function requestRefresh(): Promise<void> {
    setIsRefreshing(true);
    const toast = TOAST_BY_OUTCOME[await refreshFeeds(runtime, { shouldRetryFailedFeeds: true })];
    setIsRefreshing(false);
    if (toast) runtime.stores.toast.showToast({ ...toast });
  }

  return { isRefreshing, requestRefresh };
}
