import { runStatement } from "@/dev/server/database/ensureDatabase";

/** Empties the table of a running relay. */
export function deleteAllRegistrations(databaseUrl: string): Promise<void> {
  return runStatement(databaseUrl, "TRUNCATE registrations");
}
