import fc from "fast-check";
import { parseFeedAddress } from "../parseFeedAddress";
import { getUrlKey } from "../webUrl";

const webUrls = fc.webUrl({ withQueryParameters: true });

test.each([
  ["  https://wire.test/rss\n", ["https://wire.test/rss"]],
  ["HTTP://Wire.Test/RSS#top", ["http://wire.test/RSS"]],
  ["wire.test/rss", ["https://wire.test/rss", "http://wire.test/rss"]],
  ["localhost:8080/rss", ["https://localhost:8080/rss", "http://localhost:8080/rss"]],
  ["feed://wire.test/rss", ["https://wire.test/rss", "http://wire.test/rss"]],
  ["feed:https://wire.test/rss", ["https://wire.test/rss"]],
])("normalizes %j", (text, expectedUrls) => {
  expect(parseFeedAddress(text)).toEqual(expectedUrls);
});

test.each([
  "",
  "markets",
  "market news.test",
  "me@wire.test",
  "ftp://wire.test/rss",
  "mailto:me@wire.test",
  "https://",
])("rejects %j", (text) => {
  expect(parseFeedAddress(text)).toEqual([]);
});

test("rejects an address that is too long once percent-encoded", () => {
  expect(parseFeedAddress(`wire.test/${"é".repeat(1000)}`)).toEqual([]);
});

test("leaves its own results unchanged", () => {
  fc.assert(
    fc.property(fc.oneof(webUrls, fc.domain(), fc.string()), (text) => {
      for (const url of parseFeedAddress(text)) expect(parseFeedAddress(url)).toEqual([url]);
    }),
    { seed: 1 },
  );
});

test("returns only http and https URLs", () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[a-z]{0,6}:?\/{0,2}$/), fc.domain(), (prefix, domain) =>
      parseFeedAddress(prefix + domain).every((url) => /^https?:\/\//.test(url)),
    ),
    { seed: 1 },
  );
});

test("gives every spelling of an address the same key", () => {
  const prefixes = fc.constantFrom("", " ", "feed://", "feed:http://", "https://", "\thttp://");
  fc.assert(
    fc.property(webUrls, prefixes, (url, prefix) => {
      const [typedUrl = ""] = parseFeedAddress(`${url.replace(/^https?:\/\//, prefix)} `);
      expect(getUrlKey(typedUrl)).toBe(getUrlKey(new URL(url).href));
    }),
    { seed: 1 },
  );
});
