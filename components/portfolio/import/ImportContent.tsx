import type { ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { EmptyState } from "@/components/ui/EmptyState";
import { ScreenContent } from "@/components/ui/Screen";
import { Skeleton } from "@/components/ui/Skeleton";
import { CARD_RADIUS } from "@/constants/layout";
import type { ImportSession } from "@/stores/portfolio/createImportSession";
import { ImportIntro } from "./ImportIntro";
import { ImportReview } from "./ImportReview";

interface ImportContentProps {
  session: ImportSession;
}

export function ImportContent({ session }: ImportContentProps): ReactElement {
  const { status, fileName, fileError, plan, answers } = useStore(session);
  if (status === "idle") return <ImportIntro />;
  if (status === "fileError") {
    return (
      <ScreenContent>
        <EmptyState
          icon="file-alert-outline"
          iconTone="warning"
          title="Can't import this file"
          message={fileError}
        />
      </ScreenContent>
    );
  }
  if (status === "lookupFailed") {
    return (
      <ScreenContent>
        <EmptyState
          icon="cloud-off-outline"
          iconTone="warning"
          title="Couldn't check the symbols"
          message="The price sources didn't answer. Check your connection and try again."
        />
      </ScreenContent>
    );
  }
  if (!plan) {
    return (
      <ScreenContent>
        <View accessible aria-label={`Reading ${fileName}`}>
          <Skeleton width="100%" height={126} radius={CARD_RADIUS} />
        </View>
        <Skeleton width={110} height={16} />
        <Skeleton width="100%" height={190} radius={CARD_RADIUS} />
      </ScreenContent>
    );
  }
  return (
    <ImportReview
      fileName={fileName}
      plan={plan}
      answers={answers}
      onAnswer={session.answerQuestions}
    />
  );
}
