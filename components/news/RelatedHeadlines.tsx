import { type ReactElement, useMemo } from "react";
import { ListGroup } from "@/components/ui/ListGroup";
import { Section } from "@/components/ui/Section";
import { createTickerMatcher } from "@/core/news/createTickerMatcher";
import type { Ticker } from "@/core/prices/ticker";
import { MINUTE_MS } from "@/core/time/clock";
import { useNowMs } from "@/hooks/useNowMs";
import { useStories } from "@/hooks/useStories";
import { StoryRow } from "./StoryRow";

const MAX_HEADLINES = 3;

interface RelatedHeadlinesProps {
  ticker: Ticker;
}

/** The latest stories that mention `ticker`. Renders nothing when there are none. */
export function RelatedHeadlines({ ticker }: RelatedHeadlinesProps): ReactElement | null {
  const stories = useStories();
  const nowMs = useNowMs(MINUTE_MS);
  const { id, symbol, name, kind } = ticker;
  const matchTickers = useMemo(
    () => createTickerMatcher([{ id, symbol, name, kind }]),
    [id, symbol, name, kind],
  );
  const relatedStories = useMemo(
    () => stories.filter(({ title }) => matchTickers(title).length > 0).slice(0, MAX_HEADLINES),
    [stories, matchTickers],
  );
  if (relatedStories.length === 0) return null;
  return (
    <Section title="In the news">
      <ListGroup>
        {relatedStories.map((story) => (
          <StoryRow key={story.key} story={story} nowMs={nowMs} />
        ))}
      </ListGroup>
    </Section>
  );
}
