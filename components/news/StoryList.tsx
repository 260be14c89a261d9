import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useState } from "react";
import { type RefreshControlProps, StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import { CARD_RADIUS, SCREEN_MARGIN } from "@/constants/layout";
import type { Story } from "@/core/news/buildStories";
import type { TickerMatcher } from "@/core/news/createTickerMatcher";
import { MINUTE_MS } from "@/core/time/clock";
import { useAppTheme } from "@/hooks/useAppTheme";
import { useBottomInset } from "@/hooks/useBottomInset";
import { useNowMs } from "@/hooks/useNowMs";
import { StoryRow } from "./StoryRow";

const MAX_TOP_OFFSET = 40;

interface StoryListProps {
  stories: Story[];
  matchTickers: TickerMatcher;
  refreshControl: ReactElement<RefreshControlProps>;
}

/** One card of stories. Only the rows near the viewport are rendered. */
export function StoryList({ stories, matchTickers, refreshControl }: StoryListProps): ReactElement {
  const { colors } = useAppTheme();
  const paddingBottom = useBottomInset();
  const nowMs = useNowMs(MINUTE_MS);
  const [isAtTop, setIsAtTop] = useState(true);
  return (
    <FlashList
      data={stories}
      keyExtractor={(story) => story.key}
      renderItem={({ item, index }) => (
        <View
          style={[
            { backgroundColor: colors.surface },
            index === 0 && styles.firstRow,
            index === stories.length - 1 && styles.lastRow,
          ]}
        >
          {index > 0 && <Divider bold />}
          <StoryRow story={item} nowMs={nowMs} tickerIds={matchTickers(item.title)} />
        </View>
      )}
      onScroll={({ nativeEvent }) => setIsAtTop(nativeEvent.contentOffset.y <= MAX_TOP_OFFSET)}
      // At the top, new stories come into view. Further down, the visible rows keep their position.
      maintainVisibleContentPosition={{ disabled: isAtTop }}
      refreshControl={refreshControl}
      contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  firstRow: { borderTopLeftRadius: CARD_RADIUS, borderTopRightRadius: CARD_RADIUS },
  lastRow: { borderBottomLeftRadius: CARD_RADIUS, borderBottomRightRadius: CARD_RADIUS },
});
