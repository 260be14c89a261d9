import { setImmediate as flushPromises } from "node:timers/promises";
import { createSemaphore } from "@/relay/apns/createSemaphore";

function acquireAll(semaphore, names) {
  const holders = [];
  for (const name of names) semaphore.acquire().then(() => holders.push(name));
  return holders;
}

it("grants at most its number of permits", async () => {
  const holders = acquireAll(createSemaphore(2), ["a", "b", "c"]);
  await flushPromises();

  expect(holders).toEqual(["a", "b"]);
});

it("passes a released permit to the longest waiter", async () => {
  const semaphore = createSemaphore(1);
  const holders = acquireAll(semaphore, ["a", "b", "c"]);
  semaphore.release();
  await flushPromises();

  expect(holders).toEqual(["a", "b"]);
});

it("keeps a released permit for a later caller", async () => {
  const semaphore = createSemaphore(1);
  await semaphore.acquire();
  semaphore.release();
  const holders = acquireAll(semaphore, ["a", "b"]);
  await flushPromises();

  expect(holders).toEqual(["a"]);
});

it("serves a waiter before a caller that arrives after the release", async () => {
  const semaphore = createSemaphore(1);
  await semaphore.acquire();
  const waiters = acquireAll(semaphore, ["a"]);
  semaphore.release();
  const laterCallers = acquireAll(semaphore, ["b"]);
  await flushPromises();

  expect([waiters, laterCallers]).toEqual([["a"], []]);
});

it("grants every permit that was released in one turn of the event loop", async () => {
  const semaphore = createSemaphore(2);
  const holders = acquireAll(semaphore, ["a", "b", "c", "d", "e"]);
  semaphore.release();
  semaphore.release();
  await flushPromises();

  expect(holders).toEqual(["a", "b", "c", "d"]);
});
