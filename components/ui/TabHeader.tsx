import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SCREEN_MARGIN } from "@/constants/layout";
import { AppText } from "./AppText";

interface TabHeaderProps extends PropsWithChildren {
  title: string;
}

/** The large title of a tab. Its children are the buttons at the end. */
export function TabHeader({ title, children }: TabHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        variant="screenTitle"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 58,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SCREEN_MARGIN,
    paddingRight: SCREEN_MARGIN - 2,
    gap: 4,
  },
  title: { flex: 1 },
});
