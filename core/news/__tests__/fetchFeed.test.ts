import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";
import { gzipSync } from "node:zlib";
import { fetchFeed, MAX_FEED_BYTES } from "../fetchFeed";

// "Рынок" in windows-1251, one character for each byte.
const CYRILLIC_BYTES = "\xd0\xfb\xed\xee\xea";

const server = createServer();

function buildRss(title: string, prolog = "") {
  return `${prolog}<rss version="2.0"><channel><title>Wire</title><item><title>${title}</title><link>a</link></item></channel></rss>`;
}

function serve(listener: RequestListener) {
  server.removeAllListeners("request").on("request", listener);
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}/feed`;
}

function serveBody(body: string | Buffer, headers = {}) {
  return serve((_request, response) => response.writeHead(200, headers).end(body));
}

beforeAll(() => once(server.listen(0, "127.0.0.1"), "listening"));
afterAll(() => server.close().closeAllConnections());

test("decodes a feed declared as windows-1251", async () => {
  const text = buildRss(CYRILLIC_BYTES, '<?xml version="1.0" encoding="windows-1251"?>');
  const { items } = await fetchFeed(serveBody(Buffer.from(text, "latin1")));
  expect(items[0]?.title).toBe("Рынок");
});

test("prefers the HTTP charset to the XML declaration", async () => {
  const text = buildRss(CYRILLIC_BYTES, '<?xml version="1.0" encoding="utf-8"?>');
  const url = serveBody(Buffer.from(text, "latin1"), {
    "content-type": "text/xml; charset=windows-1251",
  });
  expect((await fetchFeed(url)).items[0]?.title).toBe("Рынок");
});

test("resolves relative links against the URL after redirects", async () => {
  const url = serve((request, response) => {
    if (request.url === "/feed") response.writeHead(301, { location: "/moved/feed" }).end();
    else response.end(buildRss("Rates fall"));
  });
  expect((await fetchFeed(url)).items[0]?.link).toBe(url.replace("/feed", "/moved/a"));
});

test("resolves to null when a conditional request finds no change", async () => {
  const url = serve((request, response) => {
    if (request.headers["if-none-match"] === '"1"') response.writeHead(304).end();
    else response.writeHead(200, { etag: '"1"' }).end(buildRss("Rates fall"));
  });
  const { conditionalHeaders } = await fetchFeed(url);
  expect(await fetchFeed(url, { conditionalHeaders })).toBeNull();
});

test("rejects an HTML page", async () => {
  await expect(fetchFeed(serveBody("<html></html>"))).rejects.toMatchObject({ reason: "notFeed" });
});

test.each([
  [404, "notFound"],
  [403, "refused"],
  [503, "refused"],
])("rejects status %d as %s", async (status, reason) => {
  const url = serve((_request, response) => response.writeHead(status).end(buildRss("Error")));
  await expect(fetchFeed(url)).rejects.toMatchObject({ reason });
});

test("rejects when the connection drops", async () => {
  const url = serve((request) => request.socket.destroy());
  await expect(fetchFeed(url)).rejects.toMatchObject({ reason: "unreachable" });
});

test("times out when the body stalls", async () => {
  const url = serve((_request, response) => response.write("<rss>"));
  await expect(fetchFeed(url, { timeoutMs: 50 })).rejects.toMatchObject({ reason: "timeout" });
});

test("stops reading at MAX_FEED_BYTES, without waiting for the end of the body", async () => {
  const url = serve((_request, response) => response.write(Buffer.alloc(MAX_FEED_BYTES + 1)));
  await expect(fetchFeed(url)).rejects.toMatchObject({ reason: "tooLarge" });
});

test("applies MAX_FEED_BYTES to the decompressed body", async () => {
  const url = serveBody(gzipSync(Buffer.alloc(MAX_FEED_BYTES + 1)), { "content-encoding": "gzip" });
  await expect(fetchFeed(url)).rejects.toMatchObject({ reason: "tooLarge" });
});
