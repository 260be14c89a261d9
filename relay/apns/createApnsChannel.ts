import { getBackoffMs } from "@/core/http/getBackoffMs";
import { MINUTE_MS, SECOND_MS } from "@/core/time/clock";
import { classifyFailure, type Failure } from "@/relay/apns/classifyFailure";
import { createSemaphore } from "@/relay/apns/createSemaphore";
import {
  type ApnsConnections,
  type ApnsResponses,
  openApnsConnections,
} from "@/relay/apns/openApnsConnections";
import type { Push, PushOutcome } from "@/relay/apns/push";
import type { ApnsConfig, ApnsEndpoint } from "@/relay/config";
import type { RelayContext } from "@/relay/runtime/relayContext";

// With more, streams starve each other in the HTTP/2 flow-control window.
export const MAX_STREAMS_PER_CONNECTION = 50;
const MAX_CONSECUTIVE_FAILURES = 5;
const RECONNECT_BACKOFF = { initialMs: SECOND_MS, maxMs: 8 * SECOND_MS };
const MISCONFIGURED_PAUSE_MS = MINUTE_MS;

export type ApnsStatus = "ok" | "unavailable" | "misconfigured";

/** The queue and the connections of one APNs environment. */
export interface ApnsChannel {
  /** Never rejects. Callers bound the queue by limiting how many pushes they await. */
  sendPush(push: Push): Promise<PushOutcome>;
  getStatus(): ApnsStatus;
  close(): Promise<void>;
}

export function createApnsChannel(
  { clock, logger, counters }: Omit<RelayContext, "database">,
  config: ApnsConfig,
  endpoint: ApnsEndpoint,
): ApnsChannel {
  let connections = openApnsConnections(config, endpoint);
  let status: ApnsStatus = "ok";
  let failureCount = 0;
  let reconnectCount = 0;
  let pausedUntil = 0;
  const streams = createSemaphore(config.connectionCount * MAX_STREAMS_PER_CONNECTION);
  const loggedReasons = new Set<string>();

  function reconnect(newStatus: ApnsStatus, reason: string): void {
    reconnectCount += 1;
    const backoffMs = getBackoffMs(reconnectCount, RECONNECT_BACKOFF);
    const pauseMs = newStatus === "misconfigured" ? MISCONFIGURED_PAUSE_MS : backoffMs;
    logger.error({ status: newStatus, reason, pauseMs }, "APNs sending paused");
    status = newStatus;
    pausedUntil = clock.getNowMs() + pauseMs;
    failureCount = 0;
    void connections.close();
    connections = openApnsConnections(config, endpoint);
  }

  function updateStatus(failure: Failure | undefined): void {
    if (!failure?.connectionFault) {
      status = "ok";
      failureCount = 0;
      reconnectCount = 0;
      return;
    }
    const { connectionFault, reason } = failure;
    failureCount += 1;
    // A JWT that is still expired after one retry means that this host's clock is wrong.
    if (connectionFault === "misconfigured" || connectionFault === "expiredJwt") {
      reconnect("misconfigured", reason);
    } else if (connectionFault === "mustReconnect" || failureCount >= MAX_CONSECUTIVE_FAILURES) {
      reconnect("unavailable", reason);
    }
  }

  function getFailure({ failed: [response] }: ApnsResponses): Failure | undefined {
    return response && classifyFailure(response, clock.getNowMs());
  }

  function reportFailure({ outcome, reason }: Failure): void {
    counters.increment(`apns.failed.${reason}`);
    if (outcome.type !== "rejected" || loggedReasons.has(reason)) return;
    loggedReasons.add(reason);
    logger.error({ reason }, "APNs rejected a malformed push");
  }

  function recordResult(target: ApnsConnections, failure: Failure | undefined): PushOutcome {
    // A late response from replaced connections says nothing about the current ones.
    if (target === connections) updateStatus(failure);
    if (failure) reportFailure(failure);
    else counters.increment("apns.accepted");
    return failure?.outcome ?? { type: "accepted" };
  }

  return {
    async sendPush(push) {
      await streams.acquire();
      try {
        const nowMs = clock.getNowMs();
        if (nowMs < pausedUntil || nowMs > (push.sendDeadlineAt ?? nowMs)) {
          counters.increment("apns.dropped");
          return { type: "unavailable" };
        }
        const target = connections;
        let failure = getFailure(await target.sendPush(push));
        // node-apn has signed a new JWT by now.
        if (failure?.connectionFault === "expiredJwt") {
          failure = getFailure(await target.sendPush(push));
        }
        return recordResult(target, failure);
      } finally {
        streams.release();
      }
    },
    getStatus: () => status,
    close: () => connections.close(),
  };
}
