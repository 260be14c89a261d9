import type { ReactElement, ReactNode } from "react";
import { Banner } from "@/components/ui/Banner";
import { ListGroup } from "@/components/ui/ListGroup";
import { Section } from "@/components/ui/Section";
import type { Ticker } from "@/core/prices/ticker";
import type { TickerSearch } from "@/hooks/useTickerSearch";
import { TickerRowSkeleton } from "./TickerRow";

interface ResultGroupProps {
  title: string;
  failureText: string;
  search: TickerSearch;
  renderTicker: (ticker: Ticker) => ReactNode;
}

/** The results of one source. It is absent when that source has no match. */
export function ResultGroup({
  title,
  failureText,
  search,
  renderTicker,
}: ResultGroupProps): ReactElement | null {
  const { status, tickers, retrySearch } = search;
  if (status === "loaded" && tickers.length === 0) return null;
  return (
    <Section title={title}>
      {status === "failed" && (
        <Banner
          icon="cloud-off-outline"
          text={failureText}
          detail="Try again"
          onPress={retrySearch}
        />
      )}
      {status === "loading" && tickers.length === 0 && (
        <ListGroup>
          <TickerRowSkeleton />
          <TickerRowSkeleton />
        </ListGroup>
      )}
      {tickers.length > 0 && <ListGroup>{tickers.map(renderTicker)}</ListGroup>}
    </Section>
  );
}
