import { getTableColumns, type SQL, sql } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import type { Database, Queries } from "@/relay/database/createDatabase";
import { type RegistrationRow, registrations } from "@/relay/database/schema";

type ColumnKey = keyof RegistrationRow;
export type PartialRow<Key extends ColumnKey> = Pick<RegistrationRow, Key | "deviceId">;

interface RowSelection<Key extends ColumnKey> {
  read: readonly Key[];
  where: SQL | undefined;
  limit: number;
  /**
   * Claims rows in the order of this column and skips those that another process has locked.
   * Without it, locks are awaited in the order of `deviceId`, which cannot deadlock.
   */
  claimOrder?: PgColumn;
}

interface BatchOptions<ReadKey extends ColumnKey, WriteKey extends ColumnKey>
  extends RowSelection<ReadKey> {
  write: readonly WriteKey[];
  /** Returns the new values, or undefined to leave the row unchanged. */
  modify(row: PartialRow<ReadKey>): Pick<RegistrationRow, WriteKey> | undefined;
}

const COLUMNS = getTableColumns(registrations);

/** Drizzle's query builder costs more than these statements do, so columns are listed as text. */
function listColumns(keys: readonly ColumnKey[], formatColumn: (key: ColumnKey) => string): SQL {
  return sql.raw(keys.map(formatColumn).join(", "));
}

async function lockRows<Key extends ColumnKey>(
  transaction: Queries,
  { read, where, limit, claimOrder }: RowSelection<Key>,
): Promise<PartialRow<Key>[]> {
  const columns = listColumns(read, (key) => `${COLUMNS[key].name} AS "${key}"`);
  const order = claimOrder ? `${claimOrder.name} FOR UPDATE SKIP LOCKED` : "device_id FOR UPDATE";
  // As JSON, bigint columns arrive as numbers and the batch needs no mapping.
  const { rows } = await transaction.execute<{ batch: PartialRow<Key>[] | null }>(sql`
    SELECT json_agg(locked) AS batch FROM (
      SELECT device_id AS "deviceId", ${columns} FROM registrations
      WHERE ${where ?? sql`true`} ORDER BY ${sql.raw(order)} LIMIT ${limit}
    ) AS locked`);
  // pg's result stays reachable until a full garbage collection. Removing the batch from it lets a
  // minor collection free the rows.
  return rows.pop()?.batch ?? [];
}

async function updateRows<Key extends ColumnKey>(
  transaction: Queries,
  keys: readonly Key[],
  changes: PartialRow<Key>[],
): Promise<void> {
  const assignments = listColumns(keys, (key) => `${COLUMNS[key].name} = changes."${key}"`);
  const definitions = listColumns(keys, (key) => `"${key}" ${COLUMNS[key].getSQLType()}`);
  await transaction.execute(sql`
    UPDATE registrations SET ${assignments}
    FROM jsonb_to_recordset(${JSON.stringify(changes)}) AS changes("deviceId" uuid, ${definitions})
    WHERE device_id = changes."deviceId"`);
}

/**
 * Locks up to `limit` rows, applies `modify` to each and writes the results, in one transaction
 * with one SELECT and one UPDATE. Resolves, after the commit, to the rows as they were read, in
 * no particular order.
 */
export function modifyRegistrations<ReadKey extends ColumnKey, WriteKey extends ColumnKey>(
  database: Database,
  { write, modify, ...selection }: BatchOptions<ReadKey, WriteKey>,
): Promise<PartialRow<ReadKey>[]> {
  return database.runTransaction(async (transaction) => {
    const rows = await lockRows(transaction, selection);
    const changes: PartialRow<WriteKey>[] = [];
    for (const row of rows) {
      const values = modify(row);
      if (values) changes.push({ deviceId: row.deviceId, ...values } as PartialRow<WriteKey>);
    }
    if (changes.length > 0) await updateRows(transaction, write, changes);
    return rows;
  });
}
