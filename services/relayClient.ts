import { fetchWithTimeout } from "@/core/http/fetchWithTimeout";
import {
  type Registration,
  type RegistrationResponse,
  registrationResponseSchema,
} from "@/core/island/registration";
import { SECOND_MS } from "@/core/time/clock";

const REQUEST_TIMEOUT_STATUS = 408;
const TOO_MANY_REQUESTS_STATUS = 429;

/** The relay answered with an error status. Any other error means that it gave no usable answer. */
export class RelayStatusError extends Error {
  /** Whether the relay would give the same answer to the same request. */
  readonly isRefusal: boolean;
  readonly retryAfterMs: number;

  constructor(status: number, retryAfterMs = 0) {
    super(`the relay answered with status ${status}`);
    this.name = "RelayStatusError";
    this.retryAfterMs = retryAfterMs;
    this.isRefusal =
      status >= 400 &&
      status < 500 &&
      status !== REQUEST_TIMEOUT_STATUS &&
      status !== TOO_MANY_REQUESTS_STATUS;
  }
}

export interface RelayClient {
  putRegistration(registration: Registration): Promise<RegistrationResponse>;
  deleteRegistration(deviceId: string): Promise<void>;
}

interface RelayClientOptions {
  baseUrl: string;
  timeoutMs?: number;
}

function assertSuccess(response: Response): void {
  if (response.ok) return;
  const retryAfterSec = Number(response.headers.get("retry-after")) || 0;
  throw new RelayStatusError(response.status, retryAfterSec * SECOND_MS);
}

export function createRelayClient({ baseUrl, timeoutMs }: RelayClientOptions): RelayClient {
  return {
    putRegistration: (registration) =>
      fetchWithTimeout(
        `${baseUrl}/registration`,
        {
          method: "PUT",
          headers: { "content-type": "application/json" },
          body: JSON.stringify(registration),
          timeoutMs,
        },
        async (response) => {
          assertSuccess(response);
          return registrationResponseSchema.parse(await response.json());
        },
      ),

    deleteRegistration: (deviceId) =>
      fetchWithTimeout(
        `${baseUrl}/registration/${deviceId}`,
        { method: "DELETE", timeoutMs },
        async (response) => assertSuccess(response),
      ),
  };
}
