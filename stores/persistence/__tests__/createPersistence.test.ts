import { z } from "zod";
import { createMemoryStorage } from "@/dev/testing/createMemoryStorage";
import { createPersistence } from "../createPersistence";

const schema = z.object({ count: z.number() });

function launchApp(storage, definitionOverrides = {}) {
  const persistence = createPersistence(storage);
  const definition = { version: 1, schema, initialState: { count: 0 } };
  const first = persistence.createPersistedStore({
    ...definition,
    key: "first",
    ...definitionOverrides,
  });
  const second = persistence.createPersistedStore({ ...definition, key: "second" });
  return { persistence, first, second };
}

async function launchHydratedApp(storage, definitionOverrides = {}) {
  const app = launchApp(storage, definitionOverrides);
  const unreadableEntries = await app.persistence.hydrateStores();
  return { ...app, unreadableEntries };
}

function rejectWrites(storage, isRejected) {
  return {
    ...storage,
    setItem: (key, value) =>
      isRejected(key) ? Promise.reject(new Error("disk full")) : storage.setItem(key, value),
  };
}

let storage;
beforeEach(() => {
  storage = createMemoryStorage();
});

describe("hydration", () => {
  it("loads the last of several quick changes", async () => {
    const { first, persistence } = await launchHydratedApp(storage);
    for (const count of [1, 2, 3]) first.setState({ count });
    await persistence.flushWrites();

    expect((await launchHydratedApp(storage)).first.getState()).toEqual({ count: 3 });
  });

  it("writes nothing before it has run", async () => {
    const { first, persistence } = launchApp(storage);
    first.setState({ count: 1 });
    await persistence.flushWrites();

    expect(await storage.getItem("first")).toBeNull();
  });

  it("applies migrations in order", async () => {
    await storage.setItem("first", '{"version":1,"state":{"total":4}}');
    const migrations = {
      1: ({ total }) => ({ count: total }),
      2: ({ count }) => ({ count: count * 10 }),
    };
    const { first } = await launchHydratedApp(storage, { version: 3, migrations });

    expect(first.getState()).toEqual({ count: 40 });
  });

  it.each([
    ["truncated JSON", '{"version":1,"sta', false],
    ["a state that fails its schema", '{"version":1,"state":{"count":"x"}}', false],
    ["a newer version", '{"version":2,"state":{}}', true],
  ])("reports %s as unreadable", async (_, text, isNewerVersion) => {
    await storage.setItem("first", text);

    expect((await launchHydratedApp(storage)).unreadableEntries).toEqual([
      { key: "first", text, isNewerVersion },
    ]);
  });

  it("never overwrites an unreadable entry", async () => {
    await storage.setItem("first", "damaged");
    const { first, persistence } = await launchHydratedApp(storage);
    first.setState({ count: 1 });
    await persistence.flushWrites();

    expect(await storage.getItem("first")).toBe("damaged");
  });

  it("ignores an unreadable cache", async () => {
    await storage.setItem("first", "damaged");

    expect((await launchHydratedApp(storage, { isCache: true })).unreadableEntries).toEqual([]);
  });
});

describe("a failed write", () => {
  it("is reported", async () => {
    const { first, persistence } = await launchHydratedApp(rejectWrites(storage, () => true));
    first.setState({ count: 1 });
    await persistence.flushWrites();

    expect(persistence.status.getState().hasWriteError).toBe(true);
  });

  it("is stored by the next flush", async () => {
    let isFull = true;
    const { first, persistence } = await launchHydratedApp(rejectWrites(storage, () => isFull));
    first.setState({ count: 1 });
    await persistence.flushWrites();
    isFull = false;
    await persistence.flushWrites();

    expect((await launchHydratedApp(storage)).first.getState()).toEqual({ count: 1 });
  });
});

describe("replaceStates", () => {
  const states = { first: { count: 1 }, second: { count: 2 } };

  it("finishes at the next launch when it was interrupted", async () => {
    const { persistence } = await launchHydratedApp(
      rejectWrites(storage, (key) => key === "second"),
    );
    await persistence.replaceStates(states);

    expect((await launchHydratedApp(storage)).second.getState()).toEqual({ count: 2 });
  });

  it("changes nothing when it cannot be staged", async () => {
    const { persistence, first } = await launchHydratedApp(rejectWrites(storage, () => true));

    await expect(persistence.replaceStates(states)).rejects.toThrow("disk full");
    expect(first.getState()).toEqual({ count: 0 });
  });

  it("does not undo a later change at the next launch", async () => {
    const { persistence, first } = await launchHydratedApp(storage);
    await persistence.replaceStates(states);
    first.setState({ count: 5 });
    await persistence.flushWrites();

    expect((await launchHydratedApp(storage)).first.getState()).toEqual({ count: 5 });
  });
});

it("resets every store except those kept on reset", async () => {
  const { persistence, first, second } = await launchHydratedApp(storage, { isKeptOnReset: true });
  first.setState({ count: 1 });
  second.setState({ count: 2 });
  await persistence.resetStores();

  expect([first.getState().count, second.getState().count]).toEqual([1, 0]);
});
