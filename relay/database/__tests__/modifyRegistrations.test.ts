import { eq, lte } from "drizzle-orm";
import { BTC_RULE, buildIslandRegistration, START_MS } from "@/relay/__tests__/support/fixtures";
import { setUpDatabase } from "@/relay/__tests__/support/setUpDatabase";
import { modifyRegistrations } from "@/relay/database/modifyRegistrations";
import { registrations } from "@/relay/database/schema";
import { saveRegistration } from "@/relay/registration/registrationStore";

const getDatabase = setUpDatabase();

/** The island of the returned row is due at `nowMs`. */
function saveIsland(nowMs = START_MS) {
  return saveRegistration(getDatabase(), buildIslandRegistration({ alerts: [BTC_RULE] }), nowMs);
}

function claimRows(options = {}) {
  return modifyRegistrations(getDatabase(), {
    read: ["nextPushAt"],
    write: ["nextPushAt"],
    where: lte(registrations.nextPushAt, START_MS),
    claimOrder: registrations.nextPushAt,
    limit: 10,
    modify: () => undefined,
    ...options,
  });
}

it("reads every column as Drizzle does", async () => {
  await saveIsland();
  const expectedRows = await getDatabase().queries.select().from(registrations);
  const read = Object.keys(expectedRows[0]).filter((key) => key !== "deviceId");

  expect(await claimRows({ read })).toEqual(expectedRows);
});

it("resolves to no rows when none matches", async () => {
  await saveIsland(START_MS + 1);

  expect(await claimRows()).toEqual([]);
});

it("claims the earliest rows up to the limit", async () => {
  await saveIsland();
  const { deviceId } = await saveIsland(START_MS - 1);

  expect(await claimRows({ limit: 1 })).toEqual([{ deviceId, nextPushAt: START_MS - 1 }]);
});

it("writes the values that modify returns", async () => {
  await saveIsland();
  await claimRows({ modify: () => ({ nextPushAt: START_MS - 5 }) });

  expect(await claimRows()).toMatchObject([{ nextPushAt: START_MS - 5 }]);
});

it("skips a row that another transaction has locked", async () => {
  const locked = await saveIsland();
  const { deviceId } = await saveIsland();

  const rows = await getDatabase().runTransaction(async (transaction) => {
    await transaction
      .select()
      .from(registrations)
      .where(eq(registrations.deviceId, locked.deviceId))
      .for("update");
    return claimRows();
  });

  expect(rows).toMatchObject([{ deviceId }]);
});
