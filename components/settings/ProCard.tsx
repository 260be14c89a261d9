import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { GradientCard } from "@/components/ui/GradientCard";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { useAppTheme } from "@/hooks/useAppTheme";
import { useIsLargeText } from "@/hooks/useIsLargeText";
import { useSubscriptionSummary } from "@/hooks/useSubscriptionSummary";

export function ProCard(): ReactElement {
  const router = useRouter();
  const { colors, gradient } = useAppTheme();
  const isLargeText = useIsLargeText();
  const subscription = useSubscriptionSummary();
  return (
    <Touchable onPress={() => router.push("/paywall")}>
      <GradientCard style={[styles.card, isLargeText ? styles.stacked : styles.row]}>
        <View style={styles.texts}>
          <AppText variant="title" style={[styles.title, { color: colors.onGradient }]}>
            Skerry Pro
          </AppText>
          <AppText variant="secondary" style={{ color: colors.onGradientVariant }}>
            {subscription
              ? `${subscription.planName} · ${subscription.status}`
              : "Keep the island on all day"}
          </AppText>
        </View>
        <View style={[styles.pill, { backgroundColor: colors.onGradient }]}>
          {subscription && <Icon name="check-decagram" size={17} color={gradient[0]} />}
          <AppText variant="label" style={[styles.pillLabel, { color: gradient[0] }]}>
            {subscription ? "Active" : "See plans"}
          </AppText>
        </View>
      </GradientCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  row: { flexDirection: "row", alignItems: "center" },
  stacked: { alignItems: "flex-start" },
  texts: { flexGrow: 1, flexShrink: 1, gap: 2 },
  title: { fontSize: 18, lineHeight: 23 },
  pill: {
    minHeight: 38,
    borderRadius: 24,
    paddingHorizontal: 14,
    flexDirection: "row",
    alignItems: "center",
    gap: 5,
  },
  pillLabel: { fontSize: 15, lineHeight: 20 },
});
