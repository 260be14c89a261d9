import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { MIN_TOUCH_SIZE } from "@/constants/layout";
import { MANAGE_PATH } from "./portfolioRoutes";

export function StorageNote(): ReactElement {
  const router = useRouter();
  return (
    <Touchable onPress={() => router.navigate(MANAGE_PATH)} style={styles.note}>
      <AppText variant="secondary" tone="muted" isCentered>
        <Icon name="lock-outline" size={13} tone="muted" /> Holdings stay on this phone.{"\n"}
        They aren't in your iCloud backup.{" "}
        <AppText variant="label" tone="primary">
          Export a copy
        </AppText>
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  note: { minHeight: MIN_TOUCH_SIZE, marginTop: 12, justifyContent: "center" },
});
