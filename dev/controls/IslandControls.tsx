import type { ReactElement } from "react";
import { useStore } from "zustand";
import { FREE_SECONDS_PER_DAY } from "@/core/island/registration";
import { HOUR_MS } from "@/core/time/clock";
import type { DevEnvironmentProps } from "@/dev/devEnvironment";
import { useDisplayedActivity } from "@/dev/fakes/useDisplayedActivity";
import { SmallPresentations } from "@/dev/layouts/SmallPresentations";
import { useRuntime } from "@/hooks/useRuntime";
import { getLocalTime } from "@/stores/island/freeTime";
import { ControlButton, ControlChoice, ControlNote, ControlSection } from "./ControlSection";

const FREE_TIME_OPTIONS = [
  { value: FREE_SECONDS_PER_DAY, label: "5 min" },
  { value: 10, label: "10 s" },
  { value: 0, label: "None" },
];

export function IslandControls({ environment }: DevEnvironmentProps): ReactElement {
  const { phone, services } = environment;
  const { liveActivity } = services;
  const runtime = useRuntime();
  const { islandSession, freeUsage, islandStatus } = runtime.stores;
  const { areActivitiesEnabled, isTokenWithheld } = useStore(liveActivity.state);
  const sessionState = useStore(islandSession, (session) => session.state);
  const relayStatus = useStore(islandStatus, (status) => status.relayStatus);
  const activity = useDisplayedActivity(phone, liveActivity);
  const statusText = `Session: ${sessionState}. Last request to the relay: ${relayStatus}.`;

  // The relay reads the count only when an activity starts.
  function setFreeSeconds(secondsLeft: number): void {
    islandSession.dispatchEvent({ type: "stopped" });
    freeUsage.setSecondsLeft(secondsLeft, getLocalTime(runtime));
  }

  // The switch is in the Settings app, so the user leaves Skerry to flip it.
  function toggleActivities(): void {
    const { screen } = phone.state.getState();
    phone.state.setState({ screen: "home" });
    liveActivity.setActivitiesEnabled(!areActivitiesEnabled);
    phone.state.setState({ screen });
  }

  function passLifetime(): void {
    phone.state.setState({ screen: "lock" });
    phone.sendControl("advance-clock", { durationMs: 8 * HOUR_MS });
  }

  return (
    <ControlSection title="Island">
      <ControlChoice
        label="Free time"
        options={FREE_TIME_OPTIONS}
        value={-1}
        onChange={setFreeSeconds}
      />
      <ControlButton label="Dismiss activity" onPress={liveActivity.dismissActivities} />
      <ControlButton label="Lock for 8 h" onPress={passLifetime} />
      <ControlButton label="Rotate token" onPress={liveActivity.rotateTokens} />
      <ControlButton
        label="Withhold token"
        isOn={isTokenWithheld}
        onPress={() => liveActivity.state.setState({ isTokenWithheld: !isTokenWithheld })}
      />
      <ControlButton
        label="Live Activities off"
        isOn={!areActivitiesEnabled}
        onPress={toggleActivities}
      />
      <ControlNote>{statusText}</ControlNote>
      {activity && (
        <>
          <ControlNote>The minimal island, and Apple Watch and CarPlay:</ControlNote>
          <SmallPresentations clock={phone.clock} activity={activity} onOpenUrl={phone.openApp} />
        </>
      )}
    </ControlSection>
  );
}
