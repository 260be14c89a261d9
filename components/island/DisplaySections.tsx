import type { ReactElement } from "react";
import { useStore } from "zustand";
import { Section } from "@/components/ui/Section";
import { type Option, SegmentedControl } from "@/components/ui/SegmentedControl";
import type { IslandSettings, PillMode } from "@/core/island/registration";
import { useStores } from "@/hooks/useRuntime";

const PILL_MODE_OPTIONS: Option<PillMode>[] = [
  { value: "priceChange", label: "Price + change" },
  { value: "price", label: "Price only" },
  { value: "change", label: "Change only" },
];

const ROTATION_OPTIONS: Option<IslandSettings["rotateSec"]>[] = [
  { value: 3, label: "3 s" },
  { value: 5, label: "5 s" },
  { value: 10, label: "10 s" },
];

export function DisplaySections(): ReactElement {
  const { islandSettings } = useStores();
  const { pillMode, rotateSec } = useStore(islandSettings);
  return (
    <>
      <Section title="Pill shows">
        <SegmentedControl
          label="Pill shows"
          options={PILL_MODE_OPTIONS}
          value={pillMode}
          onChange={(value) => islandSettings.updateSettings({ pillMode: value })}
        />
      </Section>
      <Section title="Next ticker every" footnote="iOS may slow the faster speeds to save battery.">
        <SegmentedControl
          label="Next ticker every"
          options={ROTATION_OPTIONS}
          value={rotateSec}
          onChange={(value) => islandSettings.updateSettings({ rotateSec: value })}
        />
      </Section>
    </>
  );
}
