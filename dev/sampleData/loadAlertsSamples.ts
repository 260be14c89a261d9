import { HOUR_MS } from "@/core/time/clock";
import type { Runtime } from "@/stores/runtime";

export function loadAlertsSamples({ services, stores }: Runtime): void {
  const lastFiredAt = services.clock.getNowMs() - 1.5 * HOUR_MS;
  const rules = [
    { tickerId: "crypto:BTC", thresholdPct: 3, windowMin: 15, enabled: true, lastFiredAt },
    { tickerId: "mkt:NVDA", thresholdPct: 2, windowMin: 30, enabled: true, lastFiredAt: null },
    { tickerId: "crypto:ETH", thresholdPct: 5, windowMin: 60, enabled: false, lastFiredAt: null },
  ];
  stores.alertRules.setState({
    rules: rules.map((rule) => ({ id: services.device.createUuid(), ...rule })),
  });
}
