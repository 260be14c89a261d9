import { createTemporaryDatabase } from "@/dev/server/database/createTemporaryDatabase";
import { MIGRATIONS_DIRECTORY } from "@/relay/createRelay";
import { createDatabase } from "@/relay/database/createDatabase";
import { migrateDatabase } from "@/relay/database/migrateDatabase";
import { registrations } from "@/relay/database/schema";
import { createCounters } from "@/relay/runtime/createCounters";

/** Returns a getter for a migrated database that is empty at the start of each test. */
export function setUpDatabase() {
  let temporaryDatabase = null;
  let database = null;

  beforeAll(async () => {
    temporaryDatabase = await createTemporaryDatabase();
    await migrateDatabase(temporaryDatabase.url, MIGRATIONS_DIRECTORY);
    database = createDatabase(temporaryDatabase.url, createCounters());
  });
  afterEach(() => database.queries.delete(registrations));
  afterAll(async () => {
    await database.close();
    await temporaryDatabase.drop();
  });

  return () => database;
}
