import type { Registration } from "@/core/island/registration";
import { createRelayClient, RelayStatusError } from "../relayClient";

const client = createRelayClient({ baseUrl: "http://127.0.0.1:1" });

function putRegistration(response: Response) {
  jest.spyOn(globalThis, "fetch").mockResolvedValue(response);
  return client.putRegistration({} as Registration);
}

afterEach(() => jest.restoreAllMocks());

test.each([
  [400, true],
  [403, true],
  [408, false],
  [429, false],
  [503, false],
])("status %i gives isRefusal %s", async (status, isRefusal) => {
  await expect(putRegistration(new Response("{}", { status }))).rejects.toMatchObject({
    isRefusal,
  });
});

test("reads Retry-After in seconds", async () => {
  const response = new Response("{}", { status: 429, headers: { "retry-after": "12" } });
  await expect(putRegistration(response)).rejects.toMatchObject({ retryAfterMs: 12_000 });
});

test("treats a captive portal's page as no answer", async () => {
  await expect(putRegistration(new Response("<html>"))).rejects.not.toBeInstanceOf(
    RelayStatusError,
  );
});
