import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { type SharedValue, useAnimatedReaction } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { useAppTheme } from "@/hooks/useAppTheme";

interface RemoveActionProps {
  symbol: string;
  /** The horizontal offset of the row that covers the button. */
  translation: SharedValue<number>;
  isRevealed: boolean;
  onRevealChange: (isRevealed: boolean) => void;
  onPress: () => void;
}

/** The button that a swipe reveals behind a row. */
export function RemoveAction({
  symbol,
  translation,
  isRevealed,
  onRevealChange,
  onPress,
}: RemoveActionProps): ReactElement {
  const { colors } = useAppTheme();

  // Swipeable sends no close event after a cancelled swipe, so the offset decides.
  useAnimatedReaction(
    () => translation.get() < 0,
    (isOffset, wasOffset) => {
      if (isOffset !== (wasOffset ?? false)) scheduleOnRN(onRevealChange, isOffset);
    },
  );

  return (
    <Touchable
      aria-hidden={!isRevealed}
      aria-label={`Remove ${symbol}`}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.lossContainer }]}
    >
      <Icon name="trash-can-outline" tone="loss" />
      <AppText variant="label" tone="loss">
        Remove
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 92, alignItems: "center", justifyContent: "center", paddingHorizontal: 12 },
});
