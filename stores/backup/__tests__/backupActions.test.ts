import { createTestRuntime, type TestRuntime } from "@/dev/testing/createTestRuntime";
import type { PickedFile, SharedFile } from "@/services/fileService";
import { purchasePlan } from "../../billing/purchases";
import { exportBackup, pickBackup, restoreBackup } from "../backupActions";
import { BackupError } from "../backupError";
import { getBackupStates } from "../backupStates";
import { resetAllData } from "../resetAllData";
import sampleBackup from "./fixtures/backup-v1.json";

const SAMPLE_TEXT = JSON.stringify(sampleBackup);

function createRuntime() {
  return createTestRuntime({ files: { pickFile: jest.fn(), shareFile: jest.fn() } });
}

function pickFile(runtime: TestRuntime, file: Partial<PickedFile>) {
  const emptyFile = { name: "backup.json", sizeBytes: 0, readText: async () => "" };
  jest.mocked(runtime.services.files.pickFile).mockResolvedValueOnce({ ...emptyFile, ...file });
  return pickBackup(runtime);
}

async function importText(runtime: TestRuntime, text: string) {
  const backup = await pickFile(runtime, { readText: async () => text });
  return backup === null || backup instanceof BackupError ? backup : restoreBackup(runtime, backup);
}

async function exportFile(runtime: TestRuntime): Promise<SharedFile | undefined> {
  await exportBackup(runtime);
  return jest.mocked(runtime.services.files.shareFile).mock.lastCall?.[0];
}

async function createSampleRuntime() {
  const runtime = await createRuntime();
  await importText(runtime, SAMPLE_TEXT);
  return runtime;
}

function lockHoldings(runtime: TestRuntime) {
  runtime.stores.holdingsLock.setState({ isEnabled: true });
  jest.spyOn(runtime.services.biometrics, "authenticate").mockResolvedValue("cancelled");
}

it("has identical data and order after export, reset and two imports", async () => {
  const runtime = await createSampleRuntime();
  const expectedStates = getBackupStates(runtime.stores);
  const text = (await exportFile(runtime))?.text ?? "";
  await resetAllData(runtime);
  await importText(runtime, text);
  await importText(runtime, text);

  expect(getBackupStates(runtime.stores)).toEqual(expectedStates);
  expect(runtime.stores.holdings.getState().holdings[0]?.lots[0]?.note).toBe('a, "b"');
});

it("refuses a truncated file and changes nothing", async () => {
  const runtime = await createSampleRuntime();
  const expectedStates = getBackupStates(runtime.stores);

  expect(await importText(runtime, SAMPLE_TEXT.slice(0, -1))).toMatchObject({
    reason: "incomplete",
  });
  expect(getBackupStates(runtime.stores)).toEqual(expectedStates);
});

it("keeps the restored data after a relaunch", async () => {
  const runtime = await createSampleRuntime();
  const relaunched = await createTestRuntime({}, runtime.phone);

  expect(getBackupStates(relaunched.stores)).toEqual(getBackupStates(runtime.stores));
});

it("changes nothing before the restore is confirmed", async () => {
  const runtime = await createRuntime();
  await pickFile(runtime, { readText: async () => SAMPLE_TEXT });

  expect(runtime.stores.watchlist.getState().items).toEqual([]);
});

it("changes nothing when the storage is full", async () => {
  const runtime = await createRuntime();
  const expectedStates = getBackupStates(runtime.stores);
  runtime.phone.state.setState({ isStorageFull: true });

  expect(await importText(runtime, SAMPLE_TEXT)).toMatchObject({ reason: "storageFailed" });
  expect(getBackupStates(runtime.stores)).toEqual(expectedStates);
});

it("refuses an oversized file without reading it", async () => {
  const readText = jest.fn();
  const result = await pickFile(await createRuntime(), { sizeBytes: 50_000_001, readText });

  expect(result).toMatchObject({ reason: "tooLarge" });
  expect(readText).not.toHaveBeenCalled();
});

it("reports a file that cannot be read", async () => {
  const readText = () => Promise.reject(new Error("not downloaded"));

  expect(await pickFile(await createRuntime(), { readText })).toMatchObject({
    reason: "unreadable",
  });
});

it("takes neither Pro nor the holdings lock from a file", async () => {
  const runtime = await createRuntime();
  const proRuntime = await createRuntime();
  await purchasePlan(proRuntime, "yearly");
  const extraStores = {
    entitlement: { version: 1, state: proRuntime.stores.entitlement.getState() },
    holdingsLock: { version: 1, state: { isEnabled: true } },
  };
  const backup = { ...sampleBackup, stores: { ...sampleBackup.stores, ...extraStores } };

  expect(await importText(runtime, JSON.stringify(backup))).toBeNull();
  expect(runtime.stores.entitlement.getState().isPro).toBe(false);
  expect(runtime.stores.holdingsLock.getState().isEnabled).toBe(false);
});

it("exports the same stores as a version 1 file, under the local date", async () => {
  const file = await exportFile(await createSampleRuntime());

  expect(file?.name).toBe("skerry-backup-2027-01-13.json");
  expect(JSON.parse(file?.text ?? "")).toEqual(sampleBackup);
});

it("exports nothing while the holdings are locked", async () => {
  const runtime = await createSampleRuntime();
  lockHoldings(runtime);

  expect(await exportFile(runtime)).toBeUndefined();
});

it("restores nothing while the holdings are locked", async () => {
  const runtime = await createRuntime();
  lockHoldings(runtime);
  await importText(runtime, SAMPLE_TEXT);

  expect(runtime.stores.holdings.getState().holdings).toEqual([]);
});

it("reports a failed export in a toast", async () => {
  const runtime = await createRuntime();
  jest.mocked(runtime.services.files.shareFile).mockRejectedValueOnce(new Error("disk full"));
  await exportBackup(runtime);

  expect(runtime.stores.toast.getState().message?.text).toMatch("Couldn't export");
});
