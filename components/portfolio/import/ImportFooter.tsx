import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { Button } from "@/components/ui/Button";
import { SCREEN_MARGIN } from "@/constants/layout";
import { formatCount } from "@/core/portfolio/formatFigures";
import { countLots } from "@/core/portfolio/holding";
import { useLocale } from "@/hooks/useRuntime";
import { countOpenQuestions, type ImportSession } from "@/stores/portfolio/createImportSession";
import { PORTFOLIO_PATH } from "../portfolioRoutes";

interface ImportFooterProps {
  session: ImportSession;
}

export function ImportFooter({ session }: ImportFooterProps): ReactElement {
  const router = useRouter();
  const locale = useLocale();
  const insets = useSafeAreaInsets();
  const state = useStore(session);
  const { status, plan } = state;
  const lotCount = countLots(plan?.additions ?? []);
  const openCount = countOpenQuestions(state);
  const hasUsableFile = status !== "idle" && status !== "fileError";

  function getImportLabel(): string {
    if (!plan) return "Reading file";
    if (openCount > 0) return `Answer ${formatCount(openCount, "question", locale)} first`;
    return lotCount > 0
      ? `Import ${formatCount(lotCount, "lot", locale)}`
      : "Nothing new to import";
  }

  function importLots(): void {
    if (session.savePlan()) router.dismissTo(PORTFOLIO_PATH);
  }

  return (
    <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, SCREEN_MARGIN) }]}>
      {status === "lookupFailed" && <Button label="Try again" onPress={session.updatePlan} />}
      {(status === "loading" || status === "ready") && (
        <Button
          label={getImportLabel()}
          isLoading={status === "loading"}
          isDisabled={openCount > 0 || lotCount === 0}
          onPress={importLots}
        />
      )}
      <Button
        mode={hasUsableFile ? "text" : "filled"}
        label={status === "idle" ? "Choose a file" : "Choose another file"}
        onPress={session.chooseFile}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 10, gap: 2 },
});
