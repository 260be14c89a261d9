import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ScreenContent } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";

export function InvalidArticleLink(): ReactElement {
  const router = useRouter();
  return (
    <>
      <StackHeader />
      <ScreenContent>
        <EmptyState
          icon="link-variant-off"
          title="Can't open this link"
          message="Skerry opens only links to web pages."
        >
          <Button label="Go to News" onPress={() => router.dismissTo("/news")} />
        </EmptyState>
      </ScreenContent>
    </>
  );
}
