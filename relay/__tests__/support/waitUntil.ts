import { setTimeout as sleep } from "node:timers/promises";

/** Polls `getValue` until it returns a truthy value, and returns that value. */
export async function waitUntil(getValue, timeoutMs = 25_000) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await sleep(25);
  }
  throw new Error(`condition not met within ${timeoutMs} ms: ${getValue}`);
}
