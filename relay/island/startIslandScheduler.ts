import { setTimeout as sleep } from "node:timers/promises";
import { inArray, lte } from "drizzle-orm";
import { MINUTE_MS } from "@/core/time/clock";
import type { ApnsClient } from "@/relay/apns/createApnsClient";
import type { Push } from "@/relay/apns/push";
import { modifyRegistrations, type PartialRow } from "@/relay/database/modifyRegistrations";
import { registrations } from "@/relay/database/schema";
import {
  applyPushOutcome,
  type IslandPushResult,
  isWorthRecording,
} from "@/relay/island/applyPushOutcome";
import {
  buildSessionColumns,
  SESSION_COLUMNS,
  type SessionColumns,
} from "@/relay/island/islandSession";
import { type IslandQuotes, planIslandPush } from "@/relay/island/planIslandPush";
import { describeError } from "@/relay/runtime/describeError";
import type { RelayContext } from "@/relay/runtime/relayContext";
import { type Loop, startLoop } from "@/relay/runtime/startLoop";

/** A longer interval costs less CPU time per push, and makes pushes later. */
const INTERVAL_MS = 300;
const BACKPRESSURE_WAIT_MS = 50;
const BATCH_SIZE = 500;
/** Above this many unanswered pushes, due rows wait in the database, for any relay process. */
export const MAX_PENDING_PUSHES = 2 * BATCH_SIZE;

const CLAIM_COLUMNS = ["apnsEnvironment", "islandView", "islandSession"] as const;

type DueRow = PartialRow<(typeof CLAIM_COLUMNS)[number]>;

interface Claim extends Omit<IslandPushResult, "outcome"> {
  deviceId: string;
  push: Push;
}

/**
 * Sends the pushes of running islands. A claim commits the next push time before anything is sent,
 * so a crash loses one update and never repeats one.
 */
export function startIslandScheduler(
  { clock, database, logger, counters }: RelayContext,
  apns: ApnsClient,
  quotes: IslandQuotes,
): Loop {
  const pendingSends = new Set<Promise<void>>();
  let resultsByDeviceId = new Map<string, IslandPushResult[]>();

  function planRow(row: DueRow, claims: Claim[]): SessionColumns {
    const { deviceId, apnsEnvironment: environment, islandView, islandSession: before } = row;
    if (!before?.token) return buildSessionColumns(before, islandView);
    const { session, push } = planIslandPush(before, islandView, quotes, clock.getNowMs());
    if (push) {
      const { token } = before;
      claims.push({ deviceId, before, after: session, push: { environment, token, ...push } });
    }
    return buildSessionColumns(session, islandView);
  }

  async function claimDuePushes(): Promise<{ claims: Claim[]; rowCount: number }> {
    const claims: Claim[] = [];
    const rows = await modifyRegistrations(database, {
      read: CLAIM_COLUMNS,
      write: SESSION_COLUMNS,
      where: lte(registrations.nextPushAt, clock.getNowMs()),
      claimOrder: registrations.nextPushAt,
      limit: BATCH_SIZE,
      modify(row) {
        try {
          return planRow(row, claims);
        } catch (error) {
          // Otherwise this row would head every later batch and stop all islands.
          logger.error({ error: describeError(error) }, "an island's push could not be built");
          return { islandSession: row.islandSession, nextPushAt: clock.getNowMs() + MINUTE_MS };
        }
      },
    });
    return { claims, rowCount: rows.length };
  }

  function sendClaim({ deviceId, before, after, push }: Claim): void {
    const send = apns.sendPush(push).then((outcome) => {
      pendingSends.delete(send);
      const result = { before, after, outcome };
      if (!isWorthRecording(result)) return;
      resultsByDeviceId.set(deviceId, [...(resultsByDeviceId.get(deviceId) ?? []), result]);
    });
    pendingSends.add(send);
  }

  // Results that fail to be written are discarded: the next push produces them again.
  async function recordResults(): Promise<void> {
    if (resultsByDeviceId.size === 0) return;
    const batch = resultsByDeviceId;
    resultsByDeviceId = new Map();
    await modifyRegistrations(database, {
      read: ["islandView", "islandSession"],
      write: SESSION_COLUMNS,
      where: inArray(registrations.deviceId, [...batch.keys()]),
      limit: batch.size,
      modify({ deviceId, islandView, islandSession }) {
        if (!islandSession) return undefined;
        const session = (batch.get(deviceId) ?? []).reduce(
          (current, result) => applyPushOutcome(current, result, clock.getNowMs()),
          islandSession,
        );
        return buildSessionColumns(session, islandView);
      },
    });
  }

  async function runIteration(): Promise<boolean> {
    await recordResults();
    if (pendingSends.size + BATCH_SIZE > MAX_PENDING_PUSHES) {
      counters.increment("island.backpressureWaits");
      await sleep(BACKPRESSURE_WAIT_MS);
      return true;
    }
    const { claims, rowCount } = await claimDuePushes();
    for (const claim of claims) sendClaim(claim);
    counters.increment("island.pushes", claims.length);
    return rowCount === BATCH_SIZE;
  }

  const loop = startLoop({ name: "island", intervalMs: INTERVAL_MS, logger, runIteration });
  return {
    async stop() {
      await loop.stop();
      await Promise.all(pendingSends);
      await recordResults().catch((error) => {
        logger.error({ error: describeError(error) }, "push results were not recorded");
      });
    },
  };
}
