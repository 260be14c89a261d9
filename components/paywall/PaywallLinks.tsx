import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Touchable } from "@/components/ui/Touchable";
import { MANAGE_SUBSCRIPTION_URL, TERMS_OF_USE_URL } from "@/constants/appStoreUrls";
import { MIN_TOUCH_SIZE } from "@/constants/layout";
import { useAppTheme } from "@/hooks/useAppTheme";
import type { Checkout } from "@/hooks/useCheckout";
import { useOpenUrl } from "@/hooks/useOpenUrl";

interface PaywallLinksProps {
  checkout: Checkout;
}

export function PaywallLinks({ checkout }: PaywallLinksProps): ReactElement {
  const { colors } = useAppTheme();
  const router = useRouter();
  const openUrl = useOpenUrl();
  const isRestoring = checkout.status === "restoring";
  return (
    <View style={styles.links}>
      <View style={styles.row}>
        <Touchable
          aria-busy={isRestoring}
          disabled={checkout.isBusy}
          onPress={checkout.startRestore}
          style={styles.link}
        >
          {isRestoring && <ActivityIndicator color={colors.primary} />}
          <AppText variant="label" tone="primary">
            {isRestoring ? "Restoring…" : "Restore purchases"}
          </AppText>
        </Touchable>
        <Touchable role="link" onPress={() => openUrl(MANAGE_SUBSCRIPTION_URL)} style={styles.link}>
          <AppText variant="label" tone="primary">
            Manage subscription
          </AppText>
        </Touchable>
      </View>
      <View style={styles.row}>
        <Touchable role="link" onPress={() => openUrl(TERMS_OF_USE_URL)} style={styles.link}>
          <AppText variant="secondary" tone="muted">
            Terms of Use
          </AppText>
        </Touchable>
        <Touchable role="link" onPress={() => router.push("/settings/privacy")} style={styles.link}>
          <AppText variant="secondary" tone="muted">
            Privacy
          </AppText>
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { marginTop: -10, marginBottom: -16 },
  row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
  link: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 12,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
  },
});
