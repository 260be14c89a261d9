import { once } from "node:events";
import { connect } from "node:http2";
import { checkProviderToken } from "@/dev/server/apns/checkProviderToken";
import { checkRequest } from "@/dev/server/apns/checkRequest";
import { createDeliveryFilter } from "@/dev/server/apns/createDeliveryFilter";
import { startFakeApnsServer } from "@/dev/server/apns/startFakeApnsServer";

const clock = { getNowMs: () => 1_000_000 };

const HEADERS = {
  ":method": "POST",
  ":path": "/3/device/abcd",
  "apns-push-type": "liveactivity",
  "apns-topic": "app.skerry.push-type.liveactivity",
};

function buildUpdate(aps) {
  const contentState = { name: "Island", props: "{}" };
  const payload = { aps: { event: "update", "content-state": contentState, ...aps } };
  return { token: "abcd", pushType: "liveactivity", payload };
}

it("refuses a request without a JWT over HTTP/2 with TLS", async () => {
  const server = await startFakeApnsServer({ clock });
  const { host, port, caCertificate } = server.config.endpoints.sandbox;
  const session = connect(`https://${host}:${port}`, { ca: caCertificate });
  const [response] = await once(session.request(HEADERS).end("{}").resume(), "response");
  session.destroy();
  await server.close();

  expect(response[":status"]).toBe(403);
});

it("refuses a JWT that is not signed by a known key", () => {
  expect(checkProviderToken("bearer a.b.c", { teamId: "TEAM", keys: [] })).toEqual({
    status: 403,
    reason: "InvalidProviderToken",
  });
});

it.each([
  [{}, undefined],
  [{ ":method": "GET" }, "MethodNotAllowed"],
  [{ ":path": "/3/device/xyz" }, "BadDeviceToken"],
  [{ "apns-push-type": undefined }, "InvalidPushType"],
  [{ "apns-topic": "app.skerry" }, "TopicDisallowed"],
  [{ "apns-priority": "7" }, "BadPriority"],
  [{ "apns-expiration": "1799000000000" }, "BadExpirationDate"],
  [{ "apns-collapse-id": "x".repeat(65) }, "BadCollapseId"],
])("answers the headers %j with %s", (headers, expectedReason) => {
  const refusal = checkRequest({ ...HEADERS, ...headers }, Buffer.from("{}"), "app.skerry");

  expect(refusal?.reason).toBe(expectedReason);
});

it("accepts 4096 bytes and no more", () => {
  const statuses = [4096, 4097].map(
    (size) => checkRequest(HEADERS, Buffer.alloc(size), "app.skerry")?.status,
  );

  expect(statuses).toEqual([undefined, 413]);
});

it("discards an update whose timestamp repeats or is in milliseconds", () => {
  const getDiscardReason = createDeliveryFilter(clock);
  const reasons = [1000, 1000, 1_001_000].map((timestamp) =>
    getDiscardReason(buildUpdate({ timestamp })),
  );

  expect(reasons).toEqual([undefined, "TimestampNotIncreasing", "TimestampInFuture"]);
});

it("discards an update whose props are not a string", () => {
  const update = buildUpdate({ timestamp: 1000, "content-state": { name: "Island", props: {} } });

  expect(createDeliveryFilter(clock)(update)).toBe("UndecodableActivityPayload");
});
