import { once } from "node:events";
import { WebSocket } from "ws";
import { createManualClock } from "@/core/prices/__tests__/priceTestSupport";
import { createMarketSimulation } from "../../market/createMarketSimulation";
import { startFakeCoinbaseServer } from "../startFakeCoinbaseServer";
import { startFakeYahooServer } from "../startFakeYahooServer";

const servers = {};

beforeAll(async () => {
  const clock = createManualClock();
  const market = createMarketSimulation({ clock });
  servers.coinbase = await startFakeCoinbaseServer({ market, clock });
  servers.yahoo = await startFakeYahooServer({ market, clock });
});

afterAll(() => Promise.all(Object.values(servers).map((server) => server.close())));

test.each([
  ["coinbase", "/products/BTC-USD/candles?granularity=120", 400],
  ["coinbase", "/products/BTC-USD/candles?granularity=60&start=2027-01-01&end=2027-01-02", 400],
  ["coinbase", "/products/BTC-EUR/ticker", 404],
  ["yahoo", `/v7/finance/spark?symbols=${Array(21).fill("A").join()}`, 400],
  ["yahoo", "/v8/finance/chart/AAPL?interval=1m&period1=0&period2=777600", 422],
])("%s answers %s with status %d", async (provider, path, status) => {
  const headers = { "User-Agent": "Mozilla/5.0 (compatible; test)" };
  expect((await fetch(servers[provider].url + path, { headers })).status).toBe(status);
});

test("Yahoo refuses a library's default User-Agent", async () => {
  expect((await fetch(`${servers.yahoo.url}/v1/finance/search?q=a`)).status).toBe(429);
});

test("Coinbase's feed names the invalid product of a subscription", async () => {
  const socket = new WebSocket(servers.coinbase.webSocketUrl);
  await once(socket, "open");
  const productIds = ["BTC-USD", "X-USD"];
  socket.send(JSON.stringify({ type: "subscribe", product_ids: productIds, channels: ["ticker"] }));
  const [data] = await once(socket, "message");
  socket.close();
  expect(JSON.parse(data)).toMatchObject({ type: "error", reason: "X-USD is not a valid product" });
});
