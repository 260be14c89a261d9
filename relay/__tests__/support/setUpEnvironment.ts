import { createTemporaryDatabase } from "@/dev/server/database/createTemporaryDatabase";
import { deleteAllRegistrations } from "@/dev/server/database/deleteAllRegistrations";
import { MIGRATIONS_DIRECTORY } from "@/relay/createRelay";
import { migrateDatabase } from "@/relay/database/migrateDatabase";
import { startTestEnvironment } from "./startTestEnvironment";

/**
 * Gives the test file a database, and each test an empty table and new fakes. The returned object
 * holds the environment of the current test.
 */
export function setUpEnvironment() {
  const environment = {};
  let database = null;

  beforeAll(async () => {
    database = await createTemporaryDatabase();
    await migrateDatabase(database.url, MIGRATIONS_DIRECTORY);
  });
  beforeEach(async () => {
    await deleteAllRegistrations(database.url);
    Object.assign(environment, await startTestEnvironment(database.url));
  });
  afterEach(() => environment.close());
  afterAll(() => database.drop());

  return environment;
}
