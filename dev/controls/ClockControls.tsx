import type { ReactElement } from "react";
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "@/core/time/clock";
import { getLocalMidnightMs } from "@/core/time/localDay";
import type { DevEnvironmentProps } from "@/dev/devEnvironment";
import { ControlButton, ControlSection } from "./ControlSection";

const STEPS = [
  { label: "+10 s", durationMs: 10 * SECOND_MS },
  { label: "+30 s", durationMs: 30 * SECOND_MS },
  { label: "+2 min", durationMs: 2 * MINUTE_MS },
  { label: "+15 min", durationMs: 15 * MINUTE_MS },
  { label: "+4 h", durationMs: 4 * HOUR_MS },
];

export function ClockControls({ environment }: DevEnvironmentProps): ReactElement {
  const { phone, services } = environment;

  function advancePastMidnight(): void {
    const nowMs = phone.clock.getNowMs();
    const midnightMs = getLocalMidnightMs(nowMs, services.device.getTzOffsetMin(nowMs)) + DAY_MS;
    phone.sendControl("advance-clock", { durationMs: midnightMs - nowMs });
  }

  return (
    <ControlSection title="Clock">
      {STEPS.map(({ label, durationMs }) => (
        <ControlButton
          key={label}
          label={label}
          onPress={() => phone.sendControl("advance-clock", { durationMs })}
        />
      ))}
      <ControlButton label="Past midnight" onPress={advancePastMidnight} />
    </ControlSection>
  );
}
