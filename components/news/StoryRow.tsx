import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { getArticlePath } from "@/core/deepLinks";
import { isStoryBreaking, type Story } from "@/core/news/buildStories";
import { formatAge } from "@/core/news/formatAge";
import { useIsLargeText } from "@/hooks/useIsLargeText";
import { useStores } from "@/hooks/useRuntime";
import { TickerTag } from "./TickerTag";

const MAX_TICKER_TAGS = 3;

interface StoryRowProps {
  story: Story;
  nowMs: number;
  /** The tickers to show under the headline. */
  tickerIds?: string[];
}

export function StoryRow({ story, nowMs, tickerIds = [] }: StoryRowProps): ReactElement {
  const router = useRouter();
  const isRead = useStore(useStores().readStories, (state) => story.key in state.readAtByKey);
  const isLargeText = useIsLargeText();
  const isBreaking = isStoryBreaking(story, nowMs);
  const age = formatAge(nowMs - story.publishedAt);
  const spokenParts = [
    isBreaking && "Breaking",
    story.title,
    story.source,
    age.spoken,
    isRead && "Read",
  ];
  return (
    <Touchable
      role="link"
      aria-label={spokenParts.filter(Boolean).join(", ")}
      onPress={() => router.push(getArticlePath(story.link))}
      style={styles.row}
    >
      <View style={[styles.byline, isLargeText && styles.wrapped]}>
        {isBreaking && <Badge label="Breaking" tone="loss" />}
        <AppText
          variant="label"
          tone={isRead ? "muted" : "primary"}
          numberOfLines={1}
          style={styles.source}
        >
          {story.source}
        </AppText>
        <AppText variant="secondary" tone="muted" style={styles.age}>
          {isLargeText ? age.short : `· ${age.short}`}
        </AppText>
        {isRead && <Icon name="check" size={16} tone="muted" />}
      </View>
      <AppText
        variant="title"
        weight={isRead ? "regular" : "semibold"}
        tone={isRead ? "muted" : "default"}
      >
        {story.title}
      </AppText>
      {tickerIds.length > 0 && (
        <View style={styles.tags}>
          {tickerIds.slice(0, MAX_TICKER_TAGS).map((tickerId) => (
            <TickerTag key={tickerId} tickerId={tickerId} />
          ))}
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 16, paddingVertical: 14, gap: 4 },
  byline: { flexDirection: "row", alignItems: "center", gap: 4 },
  wrapped: { flexWrap: "wrap", columnGap: 10 },
  source: { flexShrink: 1 },
  age: { flexGrow: 1, flexShrink: 0 },
  tags: { flexDirection: "row", flexWrap: "wrap", gap: 6, marginTop: 4 },
});
