import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";

interface AlertsEmptyStateProps {
  /** Absent while the watchlist is empty, since a rule needs one of its tickers. */
  onCreate?: () => void;
}

export function AlertsEmptyState({ onCreate }: AlertsEmptyStateProps): ReactElement {
  const router = useRouter();
  const message = onCreate
    ? "Get a notification when a ticker moves sharply, even while Skerry is closed."
    : "Add a ticker to your watchlist, then get a notification when it moves sharply.";
  return (
    <EmptyState icon="bell-ring-outline" title="No alerts yet" message={message}>
      {onCreate ? (
        <Button icon="plus" label="Create alert" onPress={onCreate} />
      ) : (
        <Button icon="magnify" label="Find a ticker" onPress={() => router.push("/search")} />
      )}
    </EmptyState>
  );
}
