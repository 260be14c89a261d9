import { eq } from "drizzle-orm";
import { buildIslandRegistration, START_MS } from "@/relay/__tests__/support/fixtures";
import { setUpDatabase } from "@/relay/__tests__/support/setUpDatabase";
import { registrations } from "@/relay/database/schema";
import { publishHeadline } from "@/relay/news/publishHeadline";
import { applyRegistration, createInitialRow } from "@/relay/registration/applyRegistration";

const getDatabase = setUpDatabase();

function buildSubscriberRow() {
  const registration = buildIslandRegistration();
  const row = applyRegistration(createInitialRow(registration, START_MS), registration, START_MS);
  return { ...row, news: { newsTakeover: true, newsNotify: false, newsFeedIds: ["wire"] } };
}

it("reaches every subscriber when they exceed one batch", async () => {
  const database = getDatabase();
  await database.queries
    .insert(registrations)
    .values(Array.from({ length: 450 }, buildSubscriberRow));
  const headline = { title: "Rates held", source: "Wire", link: "https://wire.example/a" };

  await publishHeadline({ clock: { getNowMs: () => START_MS }, database }, "wire", headline);

  expect(await database.queries.$count(registrations, eq(registrations.lastNewsAt, START_MS))).toBe(
    450,
  );
});
