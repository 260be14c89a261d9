import { getTableColumns, type SQL, sql } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import type { Database, Queries } from "@/relay/database/createDatabase";
import { type RegistrationRow, registrations } from "@/relay/database/schema";

type ColumnKey = keyof RegistrationRow;
export type PartialRow<Key extends ColumnKey> = Pick<RegistrationRow, Key | "deviceId">;

interface BatchOptions<ReadKey extends ColumnKey, WriteKey extends ColumnKey> {
  read: readonly ReadKey[];
  write: readonly WriteKey[];
  where: SQL | undefined;
  limit: number;
  /**
   * Claims rows in the order of this column and skips those that another process has locked.
   * Without it, locks are awaited in the order of `deviceId`, which cannot deadlock.
   */
  claimOrder?: PgColumn;
  /** Returns the new values, or undefined to leave the row unchanged. */
  modify(row: PartialRow<ReadKey>): Pick<RegistrationRow, WriteKey> | undefined;
}

const COLUMNS = getTableColumns(registrations);

async function updateRows<Key extends ColumnKey>(
  transaction: Queries,
  keys: readonly Key[],
  changes: PartialRow<Key>[],
): Promise<void> {
  const assignments = keys.map(
    (key) => sql`${sql.identifier(COLUMNS[key].name)} = changes.${sql.identifier(key)}`,
  );
  const definitions = keys.map(
    (key) => sql`${sql.identifier(key)} ${sql.raw(COLUMNS[key].getSQLType())}`,
  );
  await transaction.execute(sql`
    UPDATE ${registrations} SET ${sql.join(assignments, sql`, `)}
    FROM jsonb_to_recordset(${JSON.stringify(changes)})
      AS changes("deviceId" uuid, ${sql.join(definitions, sql`, `)})
    WHERE ${registrations.deviceId} = changes."deviceId"`);
}

/**
 * Locks up to `limit` rows, applies `modify` to each and writes the results, in one transaction
 * with one SELECT and one UPDATE. Resolves, after the commit, to the rows as they were read.
 */
export function modifyRegistrations<ReadKey extends ColumnKey, WriteKey extends ColumnKey>(
  database: Database,
  { read, write, where, limit, claimOrder, modify }: BatchOptions<ReadKey, WriteKey>,
): Promise<PartialRow<ReadKey>[]> {
  const selection = Object.fromEntries(
    ["deviceId" as const, ...read].map((key) => [key, COLUMNS[key]]),
  );
  return database.runTransaction(async (transaction) => {
    const rows = (await transaction
      .select(selection)
      .from(registrations)
      .where(where)
      .orderBy(claimOrder ?? registrations.deviceId)
      .limit(limit)
      .for("update", claimOrder ? { skipLocked: true } : {})) as PartialRow<ReadKey>[];
    const changes = rows.flatMap((row) => {
      const values = modify(row);
      return values ? [{ deviceId: row.deviceId, ...values } as PartialRow<WriteKey>] : [];
    });
    if (changes.length > 0) await updateRows(transaction, write, changes);
    return rows;
  });
}
