import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import { Touchable } from "@/components/ui/Touchable";
import { CARD_RADIUS } from "@/constants/layout";
import { useAppTheme } from "@/hooks/useAppTheme";

export interface CardRowEdges {
  isFirst: boolean;
  isLast: boolean;
}

interface CardRowProps extends CardRowEdges, PropsWithChildren {
  onPress?: () => void;
  /** Lets VoiceOver reach the controls inside, instead of reading the row as one element. */
  hasControls?: boolean;
  testID?: string;
}

export function getCardRowEdges(index: number, rowCount: number): CardRowEdges {
  return { isFirst: index === 0, isLast: index === rowCount - 1 };
}

/** One row of a card in a virtualized list, where the rows have no common parent. */
export function CardRow({
  isFirst,
  isLast,
  onPress,
  hasControls,
  testID,
  children,
}: CardRowProps): ReactElement {
  const { colors } = useAppTheme();
  const Content = onPress ? Touchable : View;
  return (
    <View
      style={[{ backgroundColor: colors.surface }, isFirst && styles.first, isLast && styles.last]}
    >
      {!isFirst && <Divider bold />}
      <Content accessible={!hasControls} testID={testID} onPress={onPress} style={styles.content}>
        {children}
      </Content>
    </View>
  );
}

const styles = StyleSheet.create({
  first: { borderTopLeftRadius: CARD_RADIUS, borderTopRightRadius: CARD_RADIUS },
  last: { borderBottomLeftRadius: CARD_RADIUS, borderBottomRightRadius: CARD_RADIUS },
  content: {
    minHeight: 52,
    paddingHorizontal: 16,
    paddingVertical: 11,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
  },
});
