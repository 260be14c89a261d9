import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "./AppText";

interface SectionProps extends PropsWithChildren {
  title?: string;
  footnote?: string;
}

export function Section({ title, footnote, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      {title && (
        <AppText role="heading" variant="label" tone="muted" style={styles.title}>
          {title}
        </AppText>
      )}
      {children}
      {footnote && (
        <AppText variant="secondary" tone="muted" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  title: { paddingHorizontal: 4, paddingTop: 4 },
  footnote: { paddingHorizontal: 4 },
});
