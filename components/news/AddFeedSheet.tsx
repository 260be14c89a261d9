import { type ReactElement, useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { TextField } from "@/components/ui/TextField";
import { useRuntime } from "@/hooks/useRuntime";
import { type AddFeedFailure, addCustomFeed } from "@/stores/news/addCustomFeed";
import { MESSAGE_BY_ADD_FAILURE } from "./feedMessages";

interface AddFeedSheetProps {
  onClose: () => void;
}

export function AddFeedSheet({ onClose }: AddFeedSheetProps): ReactElement {
  const runtime = useRuntime();
  const [address, setAddress] = useState("");
  const [failure, setFailure] = useState<AddFeedFailure | null>(null);
  const [isChecking, setIsChecking] = useState(false);
  const requestRef = useRef<AbortController>(null);
  const hasAddress = address.trim() !== "";
  const message = failure && MESSAGE_BY_ADD_FAILURE[failure];

  useEffect(() => () => requestRef.current?.abort(), []);

  function changeAddress(text: string): void {
    requestRef.current?.abort();
    setIsChecking(false);
    setFailure(null);
    setAddress(text);
  }

  async function submitAddress(): Promise<void> {
    if (isChecking || !hasAddress) return;
    const request = new AbortController();
    requestRef.current = request;
    setFailure(null);
    setIsChecking(true);
    const outcome = await addCustomFeed(runtime, address, request.signal);
    if (request.signal.aborted) return;
    setIsChecking(false);
    if (outcome !== "added") return setFailure(outcome);
    runtime.stores.toast.showToast({ text: "Feed added", tone: "success" });
    onClose();
  }

  return (
    <Sheet
      title="Add a feed"
      hasUnsavedChanges={hasAddress}
      onClose={onClose}
      footer={
        <Button
          label={isChecking ? "Checking…" : "Add feed"}
          isLoading={isChecking}
          isDisabled={!hasAddress}
          onPress={submitAddress}
        />
      }
    >
      <View style={styles.field}>
        <TextField
          label="Feed URL"
          placeholder="example.com/feed"
          value={address}
          error={message?.error}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          inputMode="url"
          enterKeyHint="go"
          submitBehavior="submit"
          clearButtonMode="while-editing"
          onChangeText={changeAddress}
          onSubmitEditing={submitAddress}
        />
        <AppText variant="secondary" tone="muted" style={styles.hint}>
          {message?.hint ?? "Any RSS, Atom or JSON feed works."}
        </AppText>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  hint: { paddingHorizontal: 4 },
});
