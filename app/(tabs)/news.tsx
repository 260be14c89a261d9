import type { ReactElement } from "react";
import { NewsBrowser } from "@/components/news/NewsBrowser";
import { Screen } from "@/components/ui/Screen";

export default function NewsRoute(): ReactElement {
  return (
    <Screen>
      <NewsBrowser />
    </Screen>
  );
}
