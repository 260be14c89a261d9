import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Touchable } from "@/components/ui/Touchable";
import { useAppTheme } from "@/hooks/useAppTheme";
import type { NotificationPermission } from "@/services/pushService";

const TITLE = "“Skerry” Would Like to Send You Notifications";
const ANSWERS = [
  { label: "Don’t Allow", permission: "denied" },
  { label: "Allow", permission: "granted" },
] as const;

interface PermissionPromptProps {
  onAnswer: (permission: NotificationPermission) => void;
}

export function PermissionPrompt({ onAnswer }: PermissionPromptProps): ReactElement {
  const { colors, dark } = useAppTheme();
  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop, { backgroundColor: colors.backdrop }]}>
      <View
        role="alertdialog"
        aria-label={TITLE}
        style={[styles.prompt, { backgroundColor: dark ? "#2B2F38" : "#F7F7F9" }]}
      >
        <AppText variant="title">{TITLE}</AppText>
        <AppText tone="muted" style={styles.message}>
          Notifications may include alerts and sounds. These can be configured in Settings.
        </AppText>
        <View style={styles.answers}>
          {ANSWERS.map(({ label, permission }) => (
            <Touchable key={label} onPress={() => onAnswer(permission)} style={styles.answer}>
              <AppText weight="medium">{label}</AppText>
            </Touchable>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { alignItems: "center", justifyContent: "center" },
  prompt: { width: 300, borderRadius: 32, padding: 22, paddingBottom: 14, gap: 8 },
  message: { fontSize: 14, lineHeight: 19 },
  answers: { flexDirection: "row", gap: 8, marginTop: 12, marginHorizontal: -8 },
  answer: {
    flex: 1,
    height: 48,
    borderRadius: 24,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: "#78788029",
  },
});
