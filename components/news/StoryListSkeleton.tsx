import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ListGroup } from "@/components/ui/ListGroup";
import { Skeleton } from "@/components/ui/Skeleton";

const LAST_LINE_WIDTHS = ["62%", "44%", "78%", "52%", "70%", "38%"] as const;

export function StoryListSkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading news">
      <ListGroup>
        {LAST_LINE_WIDTHS.map((width) => (
          <View key={width} style={styles.row}>
            <Skeleton width={120} height={12} />
            <Skeleton width="100%" height={15} />
            <Skeleton width={width} height={15} />
          </View>
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 16, paddingVertical: 17, gap: 8 },
});
