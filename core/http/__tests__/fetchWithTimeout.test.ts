import { createServer } from "node:http";
import { fetchWithTimeout, RequestTimeoutError } from "../fetchWithTimeout";

const server = createServer((request, response) => {
  if (request.url === "/complete") response.end("body");
  if (request.url === "/incomplete") response.write("start of the body");
});

beforeAll(() => new Promise((resolve) => server.listen(0, "127.0.0.1", resolve)));

afterAll(() => {
  server.closeAllConnections();
  server.close();
});

function fetchText(path, init = {}) {
  const url = `http://127.0.0.1:${server.address().port}${path}`;
  return fetchWithTimeout(url, init, (response) => response.text());
}

test("returns the result of readResponse", async () => {
  expect(await fetchText("/complete")).toBe("body");
});

test.each(["/silent", "/incomplete"])("times out on %s", async (path) => {
  await expect(fetchText(path, { timeoutMs: 100 })).rejects.toThrow(RequestTimeoutError);
});

test("reports the caller's abort as an abort", async () => {
  const controller = new AbortController();
  const request = fetchText("/silent", { signal: controller.signal });
  controller.abort();
  await expect(request).rejects.toMatchObject({ name: "AbortError" });
});
