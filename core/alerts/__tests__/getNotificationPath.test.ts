import { getNotificationPath } from "../getNotificationPath";

describe("getNotificationPath", () => {
  it("routes an alert to its ticker", () => {
    expect(getNotificationPath({ type: "alert", tickerId: "mkt:^GSPC" })).toBe(
      "/ticker/mkt%3A%5EGSPC",
    );
  });

  it("routes news to its article", () => {
    expect(getNotificationPath({ type: "news", link: "https://example.com/a?b=1" })).toBe(
      "/article?url=https%3A%2F%2Fexample.com%2Fa%3Fb%3D1",
    );
  });

  it.each([
    undefined,
    { type: "unknown" },
    { type: "alert", tickerId: "BTC" },
    { type: "news", link: "tel:123" },
  ])("returns null for %j", (data) => {
    expect(getNotificationPath(data)).toBeNull();
  });
});
