import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Dialog } from "react-native-paper";
import { MAX_OVERLAY_TITLE_SCALE } from "@/constants/typography";
import { useAppTheme } from "@/hooks/useAppTheme";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { ScreenPortal } from "./ScreenPortal";

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Visible while it is mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive = true,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const { surface, outlineVariant } = useAppTheme().colors;
  return (
    <ScreenPortal>
      <Dialog
        visible
        onDismiss={onCancel}
        style={[styles.dialog, { backgroundColor: surface, borderColor: outlineVariant }]}
      >
        <View role="alertdialog" aria-label={title} style={styles.content}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.texts}>
            <AppText
              role="heading"
              variant="heading"
              maxFontSizeMultiplier={MAX_OVERLAY_TITLE_SCALE}
            >
              {title}
            </AppText>
            <AppText tone="muted">{message}</AppText>
          </ScrollView>
          <View style={styles.actions}>
            <Button
              mode={isDestructive ? "destructive" : "filled"}
              label={confirmLabel}
              onPress={onConfirm}
            />
            <Button mode="text" label={cancelLabel} onPress={onCancel} />
          </View>
        </View>
      </Dialog>
    </ScreenPortal>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: "85%", borderWidth: 1 },
  content: { flexShrink: 1, paddingHorizontal: 22, paddingBottom: 12, gap: 8 },
  texts: { gap: 8 },
  actions: { marginTop: 12, gap: 4 },
});
