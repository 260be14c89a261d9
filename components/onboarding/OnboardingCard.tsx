import type { PropsWithChildren, ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { useIsLargeText } from "@/hooks/useIsLargeText";

const ILLUSTRATION_HEIGHT_RATIO = 0.66;
const LARGE_TEXT_ILLUSTRATION_HEIGHT_RATIO = 0.36;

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
  const isLargeText = useIsLargeText();
  const heightRatio = isLargeText
    ? LARGE_TEXT_ILLUSTRATION_HEIGHT_RATIO
    : ILLUSTRATION_HEIGHT_RATIO;
  return (
    <View aria-hidden={!isCurrent} style={size}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View aria-hidden style={{ height: size.height * heightRatio }}>
          {children}
        </View>
        <AppText role="heading" variant="screenTitle" isCentered style={styles.title}>
          {isLargeText ? title.replace("\n", " ") : title}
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
