import { readdirSync } from "node:fs";
import path from "node:path";
import { generateDrizzleJson, generateMigration } from "drizzle-kit/api";
import { createTemporaryDatabase } from "@/dev/server/database/createTemporaryDatabase";
import { BTC_RULE, buildIslandRegistration, START_MS } from "@/relay/__tests__/support/fixtures";
import { MIGRATIONS_DIRECTORY } from "@/relay/createRelay";
import { createDatabase } from "@/relay/database/createDatabase";
import { migrateDatabase } from "@/relay/database/migrateDatabase";
import { registrations } from "@/relay/database/schema";
import { saveRegistration } from "@/relay/registration/registrationStore";
import { createCounters } from "@/relay/runtime/createCounters";

let temporaryDatabase = null;
let database = null;

const migrate = () => migrateDatabase(temporaryDatabase.url, MIGRATIONS_DIRECTORY);
const readRows = () => database.queries.select().from(registrations);

beforeEach(async () => {
  temporaryDatabase = await createTemporaryDatabase();
  database = createDatabase(temporaryDatabase.url, createCounters());
});
afterEach(async () => {
  await database.close();
  await temporaryDatabase.drop();
});

it("migrates an empty database once when several relays start together", async () => {
  await Promise.all([migrate(), migrate(), migrate()]);

  expect(await readRows()).toEqual([]);
});

it("keeps stored registrations when it runs again", async () => {
  await migrate();
  const registration = buildIslandRegistration({ alerts: [BTC_RULE] });
  const row = await saveRegistration(database, registration, START_MS);
  await migrate();

  expect(await readRows()).toEqual([row]);
});

it("has a migration for every change to the schema", async () => {
  const metaDirectory = path.join(MIGRATIONS_DIRECTORY, "meta");
  const snapshotNames = readdirSync(metaDirectory).filter((name) => name.includes("snapshot"));
  const lastSnapshot = require(path.join(metaDirectory, snapshotNames.sort().at(-1)));

  expect(await generateMigration(lastSnapshot, generateDrizzleJson({ registrations }))).toEqual([]);
});
