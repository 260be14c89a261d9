import { useEffect, useState } from "react";
import type { SourceId } from "@/core/prices/ticker";
import { observeSearch, type SearchResult } from "@/stores/search/observeSearch";
import { useServices } from "./useRuntime";

export interface TickerSearch extends SearchResult {
  retrySearch: () => void;
}

/** Searches one source. The previous tickers stay in place while the next ones load. */
export function useTickerSearch(sourceId: SourceId, query: string): TickerSearch {
  const source = useServices().priceSources[sourceId];
  const [result, setResult] = useState<SearchResult>({ status: "loading", tickers: [] });
  const [attemptCount, setAttemptCount] = useState(0);

  // biome-ignore lint/correctness/useExhaustiveDependencies: a change of attemptCount repeats the search.
  useEffect(() => {
    setResult(({ tickers }) => ({ status: "loading", tickers }));
    const subscription = observeSearch(source, query).subscribe(setResult);
    return () => subscription.unsubscribe();
  }, [source, query, attemptCount]);

  return { ...result, retrySearch: () => setAttemptCount(attemptCount + 1) };
}
