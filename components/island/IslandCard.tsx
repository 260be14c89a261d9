import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { getToneColors, type Tone } from "@/constants/tones";
import { formatCountdown } from "@/core/format/formatTime";
import type { IslandPhase } from "@/core/island/getIslandPhase";
import { MAX_ISLAND_TICKERS } from "@/core/island/registration";
import { useAppTheme } from "@/hooks/useAppTheme";
import { useIsLargeText } from "@/hooks/useIsLargeText";
import { useIslandSummary, useIslandTickerIds } from "@/hooks/useIsland";
import { FreeTimeBar } from "./FreeTimeBar";
import { IslandButton } from "./IslandButton";

interface PhaseDisplay {
  title: string;
  tone: Tone;
  /** What happened, and what comes next. */
  note?: string;
  /** The button's label does not fit beside the text. */
  hasWideButton?: boolean;
}

const DISPLAY_BY_PHASE: Record<IslandPhase, PhaseDisplay> = {
  off: { title: "Island is off", tone: "muted" },
  starting: { title: "Starting island…", tone: "primary" },
  live: { title: "Island is live", tone: "gain" },
  stale: { title: "Waiting for prices", tone: "warning" },
  offline: { title: "Island is offline", tone: "warning" },
  unreachable: {
    title: "Reconnecting…",
    tone: "warning",
    note: "Can't reach Skerry's server. The island may not update after you leave the app.",
  },
  checking: { title: "Island ended", tone: "muted", hasWideButton: true },
  ended: { title: "Island ended", tone: "muted", hasWideButton: true },
  limitReached: {
    title: "Free time is up",
    tone: "muted",
    note: "5 more minutes at midnight. Pro has no limit.",
  },
  disabled: {
    title: "Live Activities are off",
    tone: "warning",
    note: "Turn them on for Skerry to use the island.",
    hasWideButton: true,
  },
};

function getPlanText(phase: IslandPhase, freeSecondsLeft: number | null): string {
  if (freeSecondsLeft === null) return "Pro";
  if (phase === "checking") return "checking free time…";
  return `${formatCountdown(freeSecondsLeft)} free left today`;
}

export function IslandCard(): ReactElement {
  const theme = useAppTheme();
  const isLargeText = useIsLargeText();
  const tickerCount = useIslandTickerIds().length;
  const { phase, freeSecondsLeft } = useIslandSummary();
  const { title, tone, note, hasWideButton } = DISPLAY_BY_PHASE[phase];
  const isButtonBelow = isLargeText || hasWideButton;
  const planText = getPlanText(phase, freeSecondsLeft);

  return (
    <Card testID="island-card" style={styles.card}>
      <View style={styles.header}>
        <View accessible style={styles.texts}>
          <View style={styles.titleRow}>
            <View style={[styles.dot, { backgroundColor: getToneColors(theme, tone).color }]} />
            <AppText variant="title" style={styles.title}>
              {title}
            </AppText>
          </View>
          <AppText variant="secondary" tone="muted" isNumeric>
            {`${tickerCount} of ${MAX_ISLAND_TICKERS} tickers · ${planText}`}
          </AppText>
        </View>
        {!isButtonBelow && <IslandButton phase={phase} />}
      </View>
      {freeSecondsLeft !== null && (
        <FreeTimeBar secondsLeft={phase === "checking" ? 0 : freeSecondsLeft} />
      )}
      {note && (
        <AppText variant="secondary" tone={tone}>
          {note}
        </AppText>
      )}
      {isButtonBelow && <IslandButton phase={phase} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 14, gap: 10 },
  header: { flexDirection: "row", alignItems: "center", gap: 6 },
  texts: { flex: 1, gap: 2 },
  titleRow: { flexDirection: "row", alignItems: "center", gap: 7 },
  title: { flexShrink: 1 },
  dot: { width: 8, height: 8, borderRadius: 4 },
});
