import type { ReactElement } from "react";
import { FeedManager } from "@/components/news/FeedManager";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";

export default function FeedsRoute(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Manage feeds" />
      <FeedManager />
    </Screen>
  );
}
