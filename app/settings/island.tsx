import type { ReactElement } from "react";
import { BreakingNewsSection } from "@/components/island/BreakingNewsSection";
import { DisplaySections } from "@/components/island/DisplaySections";
import { IslandNotices } from "@/components/island/IslandNotices";
import { IslandPreviewCard } from "@/components/island/IslandPreviewCard";
import { IslandTickersSection } from "@/components/island/IslandTickersSection";
import { Screen, ScreenContent } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";

export default function IslandSettingsScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Island" />
      <ScreenContent>
        <IslandNotices />
        <IslandPreviewCard />
        <DisplaySections />
        <BreakingNewsSection />
        <IslandTickersSection />
      </ScreenContent>
    </Screen>
  );
}
