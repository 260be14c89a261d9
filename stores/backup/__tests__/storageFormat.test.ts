import { createMemoryStorage } from "@/dev/testing/createMemoryStorage";
import { createStores } from "../../createStores";
import { createPersistence } from "../../persistence/createPersistence";
import sampleBackup from "./fixtures/backup-v1.json";
import otherEnvelopesByKey from "./fixtures/storage-v1.json";

// The fixtures are what version 1 wrote. A schema change needs a migration, not a new fixture.
const envelopesByKey = { ...sampleBackup.stores, ...otherEnvelopesByKey };

async function hydrateSampleStorage() {
  const storage = createMemoryStorage();
  for (const [key, envelope] of Object.entries(envelopesByKey)) {
    await storage.setItem(key, JSON.stringify(envelope));
  }
  const persistence = createPersistence(storage);
  const stores = Object.values(createStores(persistence));
  await persistence.hydrateStores();
  const stateEntries = stores.flatMap((store) =>
    "definition" in store ? [[store.definition.key, store.getState()]] : [],
  );
  return Object.fromEntries(stateEntries);
}

it("has a version 1 sample of every persisted store", async () => {
  const statesByKey = await hydrateSampleStorage();
  expect(Object.keys(envelopesByKey).sort()).toEqual(Object.keys(statesByKey).sort());
});

it.each(Object.entries(envelopesByKey))("opens version 1 of %s", async (key, { state }) => {
  expect((await hydrateSampleStorage())[key]).toMatchObject(state);
});
