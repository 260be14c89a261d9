import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactElement, useEffect } from "react";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen, ScreenContent } from "@/components/ui/Screen";

interface ErrorScreenProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function ErrorScreen({ title, message, onRetry }: ErrorScreenProps): ReactElement {
  // An error during startup would otherwise stay behind the splash screen.
  useEffect(() => hideSplashScreen(), []);
  return (
    <Screen>
      <ScreenContent>
        <EmptyState icon="alert-circle-outline" iconTone="warning" title={title} message={message}>
          <Button label="Try again" onPress={onRetry} />
        </EmptyState>
      </ScreenContent>
    </Screen>
  );
}
