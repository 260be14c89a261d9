import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import type { IconName } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { ListGroup } from "@/components/ui/ListGroup";

export interface InfoItem {
  icon: IconName;
  title: string;
  text: string;
}

interface InfoListProps {
  items: InfoItem[];
}

/** A card of short titled paragraphs. */
export function InfoList({ items }: InfoListProps): ReactElement {
  return (
    <ListGroup>
      {items.map(({ icon, title, text }) => (
        <View key={title} accessible style={styles.item}>
          <IconTile name={icon} />
          <View style={styles.texts}>
            <AppText variant="title">{title}</AppText>
            <AppText variant="secondary" tone="muted" style={styles.text}>
              {text}
            </AppText>
          </View>
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: "row", paddingHorizontal: 16, paddingVertical: 14, gap: 12 },
  texts: { flex: 1, gap: 2 },
  text: { fontSize: 14, lineHeight: 20 },
});
