import { and, eq, inArray, lt, ne } from "drizzle-orm";
import type { Registration } from "@/core/island/registration";
import { DAY_MS } from "@/core/time/clock";
import type { Database } from "@/relay/database/createDatabase";
import { type RegistrationRow, registrations } from "@/relay/database/schema";
import { applyRegistration, createInitialRow } from "@/relay/registration/applyRegistration";

const RETENTION_MS = 90 * DAY_MS;
const DELETE_BATCH_SIZE = 1000;

/** A reinstalled app has a new device id and may have the same token; its old rules must not fire. */
async function revokeTokenFromOthers(
  database: Database,
  deviceId: string,
  pushToken: string,
): Promise<void> {
  await database.queries
    .update(registrations)
    .set({ pushToken: null })
    .where(and(eq(registrations.pushToken, pushToken), ne(registrations.deviceId, deviceId)));
}

/** Stores `registration`, unless its revision is outdated, and returns the current row. */
export async function saveRegistration(
  database: Database,
  registration: Registration,
  nowMs: number,
): Promise<RegistrationRow> {
  const { deviceId, pushToken } = registration;
  // This precedes the transaction, where two devices that swap tokens could deadlock.
  if (pushToken) await revokeTokenFromOthers(database, deviceId, pushToken);

  return database.runTransaction(async (transaction) => {
    const initialRow = createInitialRow(registration, nowMs);
    // The upsert locks the row whether or not it existed.
    const [storedRow = initialRow] = await transaction
      .insert(registrations)
      .values(initialRow)
      .onConflictDoUpdate({ target: registrations.deviceId, set: { lastContactAt: nowMs } })
      .returning();
    if (registration.revision < storedRow.revision) return storedRow;

    const row = applyRegistration(storedRow, registration, nowMs);
    await transaction.update(registrations).set(row).where(eq(registrations.deviceId, deviceId));
    return row;
  });
}

export async function hasRegistration({ queries }: Database, deviceId: string): Promise<boolean> {
  return (await queries.$count(registrations, eq(registrations.deviceId, deviceId))) > 0;
}

export async function deleteRegistration(database: Database, deviceId: string): Promise<void> {
  await database.queries.delete(registrations).where(eq(registrations.deviceId, deviceId));
}

/** Deletes one batch of registrations without contact for 90 days. Returns whether more remain. */
export async function deleteInactiveRegistrations(
  { queries }: Database,
  nowMs: number,
): Promise<boolean> {
  const inactiveIds = queries
    .select({ deviceId: registrations.deviceId })
    .from(registrations)
    .where(lt(registrations.lastContactAt, nowMs - RETENTION_MS))
    .limit(DELETE_BATCH_SIZE)
    .for("update", { skipLocked: true });
  const { rowCount } = await queries
    .delete(registrations)
    .where(inArray(registrations.deviceId, inactiveIds));
  return rowCount === DELETE_BATCH_SIZE;
}
