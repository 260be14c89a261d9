import { useMemo } from "react";
import { useStore } from "zustand";
import { buildStories, type Story } from "@/core/news/buildStories";
import { useRuntime } from "./useRuntime";

/** Returns the stories of the enabled feeds, newest first. */
export function useStories(): Story[] {
  const { services, stores } = useRuntime();
  const items = useStore(stores.news, (state) => state.items);
  const feeds = useStore(stores.feeds, (state) => state.feeds);
  return useMemo(() => buildStories(items, feeds, services.builtInFeeds), [items, feeds, services]);
}
