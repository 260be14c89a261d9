import { createProviderClient, type ProviderClient } from "../createProviderClient";
import {
  createManualClock,
  type ManualClock,
  type StubServer,
  startStubServer,
} from "./priceTestSupport";

let server: StubServer;
let status: number;
let clock: ManualClock;
let client: ProviderClient;

beforeEach(async () => {
  status = 200;
  server = await startStubServer(() => ({ status, body: {} }));
  clock = createManualClock();
  client = createProviderClient({
    baseUrl: server.baseUrl,
    clock,
    rateLimit: { requestCount: 1, intervalMs: 20 },
    backoff: { initialMs: 30_000, maxMs: 300_000 },
  });
});

afterEach(() => server.close());

const requestPoll = () => client.getJson("/poll", { priority: "poll" });

async function receiveRefusal() {
  status = 429;
  await expect(requestPoll()).rejects.toMatchObject({ status: 429 });
  status = 200;
}

test("starts an interactive request before queued background requests", async () => {
  const fetchSpy = jest.spyOn(globalThis, "fetch");
  const background = [1, 2, 3].map(() => client.getJson("/series", { priority: "background" }));
  await Promise.all([...background, client.getJson("/search", { priority: "interactive" })]);
  expect(fetchSpy.mock.calls[1][0]).toBe(`${server.baseUrl}/search`);
  fetchSpy.mockRestore();
});

test("sends no poll during the pause after a 429", async () => {
  await receiveRefusal();
  clock.advance(29_000);
  await expect(requestPoll()).rejects.toMatchObject({ status: 429 });
  expect(server.requestUrls).toHaveLength(1);
});

test("doubles the pause after a second 429", async () => {
  await receiveRefusal();
  clock.advance(30_000);
  await receiveRefusal();
  clock.advance(59_000);
  await expect(requestPoll()).rejects.toMatchObject({ status: 429 });
  clock.advance(1000);
  await expect(requestPoll()).resolves.toEqual({});
});

test("ends the pause when an interactive request succeeds", async () => {
  await receiveRefusal();
  await client.getJson("/search", { priority: "interactive" });
  await expect(requestPoll()).resolves.toEqual({});
});

test("keeps an ampersand inside a query value", async () => {
  await client.getJson("/search", { priority: "interactive", query: { q: "M&M" } });
  expect(server.requestUrls[0].searchParams.get("q")).toBe("M&M");
});
