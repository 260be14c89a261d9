import { useMemo } from "react";
import { useStore } from "zustand";
import type { DisplayedActivity } from "@/dev/layouts/layOutActivity";
import { useClockValue } from "@/dev/layouts/useClockValue";
import type { SimulatedPhone } from "@/dev/phone/simulatedPhone";
import type { FakeLiveActivityService } from "./createFakeLiveActivityService";

function useIsBefore(phone: SimulatedPhone, timeMs = 0): boolean {
  return useClockValue(phone.clock, (nowMs) => nowMs < timeMs);
}

/** Returns the activity that the phone shows. An ended one lingers on the Lock Screen only. */
export function useDisplayedActivity(
  phone: SimulatedPhone,
  liveActivity: FakeLiveActivityService,
): DisplayedActivity | null {
  const activity = useStore(liveActivity.state, ({ activities }) => activities.at(-1));
  const isLocked = useStore(phone.state, ({ screen }) => screen === "lock");
  const isVisible = useIsBefore(phone, isLocked ? activity?.dismissesAt : activity?.endsAt);
  const isStale = !useIsBefore(phone, activity?.staleAt);
  const isExpanded = useIsBefore(phone, activity?.expandedUntil);
  return useMemo(
    () => (activity && isVisible ? { props: activity.props, isStale, isExpanded } : null),
    [activity, isVisible, isStale, isExpanded],
  );
}
