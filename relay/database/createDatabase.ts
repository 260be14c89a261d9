import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import { Pool } from "pg";
import { SECOND_MS } from "@/core/time/clock";
import type { Counters } from "@/relay/runtime/createCounters";

const CONNECTION_TIMEOUT_MS = 5 * SECOND_MS;
const STATEMENT_TIMEOUT_MS = 10 * SECOND_MS;

export type Queries = NodePgDatabase;

export interface Database {
  queries: Queries;
  runTransaction<Result>(run: (transaction: Queries) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

export function createDatabase(databaseUrl: string, counters: Counters): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: STATEMENT_TIMEOUT_MS,
    // Releases the row locks of a relay process that has frozen or lost its network.
    idle_in_transaction_session_timeout: STATEMENT_TIMEOUT_MS,
  });
  // Without listeners, a lost connection would crash the process. Its queries reject separately.
  pool.on("error", () => {});
  pool.on("connect", (client) => {
    client.on("error", () => counters.increment("database.connectionErrors"));
  });
  const logger = { logQuery: () => counters.increment("database.statements") };

  return {
    queries: drizzle(pool, { logger }),

    // Given a pool, Drizzle leaks the connection when BEGIN fails and reuses one that timed out.
    async runTransaction(run) {
      const client = await pool.connect();
      try {
        const result = await drizzle(client, { logger }).transaction(run);
        client.release();
        return result;
      } catch (error) {
        client.release(true);
        throw error;
      }
    },

    close: () => pool.end(),
  };
}
