import { BUILT_IN_FEEDS } from "@/core/news/builtInFeeds";
import { createSigningKey } from "@/dev/server/apns/createTestCredentials";
import { readSettings } from "@/relay/readSettings";

const { privateKey } = createSigningKey("KEY");

const VARIABLES = {
  DATABASE_URL: "postgres://skerry@localhost/skerry",
  APNS_TEAM_ID: "TESTTEAM01",
  APNS_BUNDLE_ID: "app.skerry",
  APNS_PRODUCTION_KEY_ID: "PRODUCTKEY",
  APNS_PRODUCTION_KEY: privateKey,
};

it("needs only the database and one APNs key", () => {
  const { config } = readSettings(VARIABLES);

  expect(config).toMatchObject({ host: "127.0.0.1", port: 8080, newsFeeds: BUILT_IN_FEEDS });
  expect(config.apns.endpoints).toEqual({
    production: { host: "api.push.apple.com", port: 443, keyId: "PRODUCTKEY", privateKey },
  });
});

it("reads a list of trusted proxies", () => {
  const { config } = readSettings({ ...VARIABLES, TRUSTED_PROXIES: "127.0.0.0/8, ::1" });

  expect(config.trustedProxies).toEqual(["127.0.0.0/8", "::1"]);
});

it.each([
  [{ DATABASE_URL: "" }, "DATABASE_URL is required"],
  [{ DATABASE_URL: "secret" }, /^DATABASE_URL: must be a postgres:\/\/ URL$/],
  [{ PORT: "eighty" }, "PORT:"],
  [{ TRUSTED_PROXIES: "true" }, "TRUSTED_PROXIES.0: must be an IP address"],
  [{ NEWS_FEEDS: "[" }, "NEWS_FEEDS:"],
  [{ APNS_PRODUCTION_KEY: "AuthKey.p8" }, "must be the content of a .p8 file"],
  [{ APNS_SANDBOX_KEY_ID: "SANDBOXKEY" }, "must be set together"],
  [{ APNS_PRODUCTION_KEY_ID: "", APNS_PRODUCTION_KEY: "" }, "APNS_SANDBOX_KEY is required"],
])("refuses %j", (overrides, expectedMessage) => {
  expect(() => readSettings({ ...VARIABLES, ...overrides })).toThrow(expectedMessage);
});
