import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen, ScreenContent } from "@/components/ui/Screen";

export default function NotFoundScreen(): ReactElement {
  const router = useRouter();
  return (
    <Screen>
      <ScreenContent>
        <EmptyState
          icon="link-variant-off"
          title="This link leads nowhere"
          message="It may be mistyped, or made for another version of Skerry."
        >
          <Button label="Go to Watchlist" onPress={() => router.dismissTo("/")} />
        </EmptyState>
      </ScreenContent>
    </Screen>
  );
}
