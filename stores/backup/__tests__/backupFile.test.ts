import fc from "fast-check";
import { createMemoryStorage } from "@/dev/testing/createMemoryStorage";
import { createStores } from "../../createStores";
import { createPersistence } from "../../persistence/createPersistence";
import { BackupError } from "../backupError";
import { parseBackup, serializeBackup } from "../backupFile";
import { BACKUP_STORE_KEYS } from "../backupStates";
import sampleBackup from "./fixtures/backup-v1.json";

const SAMPLE_TEXT = JSON.stringify(sampleBackup, null, 2);

const createEmptyStores = () => createStores(createPersistence(createMemoryStorage()));
const stores = createEmptyStores();

function editSample(applyEdit: (backup: typeof sampleBackup) => unknown) {
  const backup = JSON.parse(SAMPLE_TEXT);
  applyEdit(backup);
  return JSON.stringify(backup);
}

function getRefusal(text: string) {
  try {
    parseBackup(stores, text);
  } catch (error) {
    return error;
  }
}

it("opens a version 1 file with nothing lost", () => {
  const { createdAt, states } = parseBackup(stores, SAMPLE_TEXT);

  expect(createdAt).toBe(sampleBackup.createdAt);
  for (const key of BACKUP_STORE_KEYS) expect(states[key]).toEqual(sampleBackup.stores[key].state);
});

it("names each store by its storage key", () => {
  expect(BACKUP_STORE_KEYS.map((key) => stores[key].definition.key)).toEqual(BACKUP_STORE_KEYS);
});

it("opens a file that starts with a byte order mark", () => {
  expect(parseBackup(stores, `\uFEFF${SAMPLE_TEXT}`)).toEqual(parseBackup(stores, SAMPLE_TEXT));
});

it("refuses a file truncated at any length", () => {
  fc.assert(
    fc.property(fc.nat(SAMPLE_TEXT.length - 1), (length) => {
      expect(getRefusal(SAMPLE_TEXT.slice(0, length))).toBeInstanceOf(BackupError);
    }),
    { seed: 1 },
  );
});

it("refuses arbitrary JSON in a store's position with a BackupError", () => {
  fc.assert(
    fc.property(fc.constantFrom(...BACKUP_STORE_KEYS), fc.jsonValue(), (key, state) => {
      const text = editSample((backup) => Object.assign(backup.stores[key], { state }));
      expect(getRefusal(text)).toMatchObject({ reason: "damaged" });
    }),
    { seed: 1 },
  );
});

it.each([
  ["an empty file", "", "foreign"],
  ["a CSV file", "symbol,quantity\nBTC,1", "foreign"],
  ["another app's JSON", '{"version":1,"stores":{}}', "foreign"],
  ["half a backup", SAMPLE_TEXT.slice(0, SAMPLE_TEXT.length / 2), "incomplete"],
  ["a header alone", '{"format":"skerry-backup","version":1}', "incomplete"],
  ["a newer file version", '{"format":"skerry-backup","version":2}', "newer"],
  [
    "a newer store version",
    editSample(({ stores }) => Object.assign(stores.holdings, { version: 99 })),
    "newer",
  ],
])("refuses %s", (_, text, reason) => {
  expect(getRefusal(text)).toMatchObject({ reason });
});

it.each([
  [
    "a missing store",
    editSample(({ stores }) => Reflect.deleteProperty(stores, "holdings")),
    "can't read its holdings",
  ],
  [
    "a value out of range",
    editSample(({ stores }) =>
      Object.assign(stores.alertRules.state.rules[1] ?? {}, { windowMin: 0 }),
    ),
    "can't read entry 2 of its alerts",
  ],
  [
    "a rule whose ticker is not in the watchlist",
    editSample(({ stores }) => stores.watchlist.state.items.pop()),
    "an alert for BTC, which isn't in its watchlist",
  ],
  ["two rules with one id", SAMPLE_TEXT.replace("rule-2", "rule-1"), "lists an alert twice"],
  ["two lots with one id", SAMPLE_TEXT.replace("lot-2", "lot-1"), "lists a lot of BTC twice"],
  [
    "more lots than the portfolio holds",
    editSample(({ stores }) => {
      const lots = Array.from({ length: 20_001 }, (_, index) => ({
        id: String(index),
        quantity: "1",
        costPerUnit: "1",
      }));
      Object.assign(stores.holdings.state.holdings[0] ?? {}, { lots });
    }),
    "holds up to 20,000 lots",
  ],
])("explains %s", (_, text, expected) => {
  expect(getRefusal(text)).toMatchObject({ explanation: expect.stringContaining(expected) });
});

it("exports a restorable file when a rule has outlived its ticker", () => {
  const source = createEmptyStores();
  source.alertRules.saveRule("rule-1", { tickerId: "crypto:ETH", thresholdPct: 3, windowMin: 15 });

  expect(parseBackup(stores, serializeBackup(source, 0)).states.alertRules.rules).toEqual([]);
});
