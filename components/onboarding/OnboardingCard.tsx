import type { PropsWithChildren, ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";

const ILLUSTRATION_HEIGHT_RATIO = 0.66;

interface OnboardingCardProps extends PropsWithChildren {
  title: string;
  message: string;
  size: { width: number; height: number };
  isCurrent: boolean;
}

/** One page of the onboarding pager. Its child is the illustration. */
export function OnboardingCard({
  title,
  message,
  size,
  isCurrent,
  children,
}: OnboardingCardProps): ReactElement {
  return (
    <View aria-hidden={!isCurrent} style={size}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View aria-hidden style={{ height: size.height * ILLUSTRATION_HEIGHT_RATIO }}>
          {children}
        </View>
        <AppText role="heading" variant="screenTitle" isCentered style={styles.title}>
          {title}
        </AppText>
        <AppText tone="muted" isCentered style={styles.message}>
          {message}
        </AppText>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 20, paddingTop: 8, gap: 10 },
  title: { fontSize: 30, lineHeight: 36 },
  message: { maxWidth: 330, alignSelf: "center" },
});
