import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from "@/constants/layout";
import { useGoBack } from "@/hooks/useGoBack";
import { AppText } from "./AppText";
import { CircleButton } from "./CircleButton";

// Like the system's navigation bars, the header limits how far its title scales.
const MAX_TITLE_SCALE = 1.25;

interface StackHeaderProps extends PropsWithChildren {
  title?: string;
  /** Shows a close button instead of a back button. */
  isModal?: boolean;
}

/** The header of a pushed screen. Its children are the buttons at the end. */
export function StackHeader({ title, isModal, children }: StackHeaderProps): ReactElement {
  const goBack = useGoBack();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <CircleButton
          icon={isModal ? "close" : "chevron-left"}
          label={isModal ? "Close" : "Back"}
          onPress={goBack}
        />
      </View>
      {title && (
        <AppText
          role="heading"
          variant="title"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_TITLE_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <View style={[styles.side, styles.actions]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 58,
    paddingBottom: 4,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: SCREEN_MARGIN - 2,
    gap: 8,
  },
  side: { flex: 1, minWidth: MIN_TOUCH_SIZE, flexDirection: "row", gap: 4 },
  actions: { justifyContent: "flex-end" },
  title: { maxWidth: "56%", fontSize: 17 },
});
