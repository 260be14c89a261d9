import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { AppText } from "@/components/ui/AppText";
import { CircleButton } from "@/components/ui/CircleButton";
import { Toggle } from "@/components/ui/Toggle";
import type { Tone } from "@/constants/tones";
import type { Feed } from "@/core/news/feed";
import { getSiteName } from "@/core/news/webUrl";
import { useRuntime, useStores } from "@/hooks/useRuntime";
import { removeCustomFeed } from "@/stores/news/removeCustomFeed";
import { ROW_TEXT_BY_ERROR } from "./feedMessages";

function useStatusLine({ id, enabled }: Feed): { text: string; tone: Tone } {
  const { news, feedRequests } = useStores();
  const status = useStore(news, (state) => state.statusByFeedId[id]);
  const itemCount = useStore(
    news,
    ({ items }) => items.filter((item) => item.feedId === id).length,
  );
  const isPending = useStore(feedRequests, (state) => state.pendingFeedIds.includes(id));
  if (!enabled) return { text: "Off", tone: "muted" };
  if (isPending) return { text: "Updating…", tone: "muted" };
  if (!status) return { text: "Not loaded yet", tone: "muted" };
  if (status.error) return { text: ROW_TEXT_BY_ERROR[status.error], tone: "loss" };
  if (itemCount === 0) return { text: "No recent stories", tone: "warning" };
  return { text: itemCount === 1 ? "1 story" : `${itemCount} stories`, tone: "muted" };
}

interface FeedRowProps {
  feed: Feed;
}

export function FeedRow({ feed }: FeedRowProps): ReactElement {
  const runtime = useRuntime();
  const statusLine = useStatusLine(feed);
  const builtInFeed = runtime.services.builtInFeeds.find(({ id }) => id === feed.id);
  const breakingNote = builtInFeed?.breakingSignal && "Breaking news";
  const note = feed.builtIn ? breakingNote : getSiteName(feed.url);
  return (
    <View role="listitem" style={styles.row}>
      <View accessible style={styles.texts}>
        <AppText variant="title" numberOfLines={2}>
          {feed.title}
        </AppText>
        <AppText variant="secondary" tone="muted">
          <AppText variant="secondary" tone={statusLine.tone}>
            {statusLine.text}
          </AppText>
          {note && ` · ${note}`}
        </AppText>
      </View>
      {!feed.builtIn && (
        <CircleButton
          icon="trash-can-outline"
          label={`Remove ${feed.title}`}
          tone="muted"
          size={34}
          onPress={() => removeCustomFeed(runtime, feed)}
        />
      )}
      <Toggle
        label={feed.title}
        isOn={feed.enabled}
        onChange={(isOn) => runtime.stores.feeds.setFeedEnabled(feed.id, isOn)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingHorizontal: 16, gap: 6 },
  texts: { flex: 1, paddingVertical: 11, gap: 1 },
});
