import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { useIsOnline } from "@/hooks/useQuote";

interface PlansUnavailableProps {
  onRetry: () => void;
}

export function PlansUnavailable({ onRetry }: PlansUnavailableProps): ReactElement {
  const isOnline = useIsOnline();
  return (
    <Card style={styles.card}>
      <IconTile
        name={isOnline ? "store-alert-outline" : "cloud-off-outline"}
        size={52}
        tone="warning"
      />
      <AppText role="heading" variant="title" isCentered style={styles.title}>
        Plans unavailable
      </AppText>
      <AppText tone="muted" isCentered style={styles.message}>
        {isOnline
          ? "The App Store isn't answering right now. Try again in a moment."
          : "You're offline. The plans appear as soon as you reconnect."}
      </AppText>
      <Button mode="tonal" isCompact label="Try again" onPress={onRetry} style={styles.button} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", paddingVertical: 28, gap: 4 },
  title: { marginTop: 10 },
  message: { maxWidth: 280, fontSize: 15 },
  button: { marginTop: 14, minWidth: 160 },
});
