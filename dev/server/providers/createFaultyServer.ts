import { setTimeout as delay } from "node:timers/promises";
import Fastify, { type FastifyInstance } from "fastify";
import { REQUEST_TIMEOUT_MS } from "@/core/http/fetchWithTimeout";
import { type Clock, SECOND_MS } from "@/core/time/clock";
import type { Fault } from "@/dev/protocol";
import type { MarketSimulation } from "../market/createMarketSimulation";

const SLOW_RESPONSE_MS = REQUEST_TIMEOUT_MS + 2 * SECOND_MS;

/** "malformed" answers with truncated JSON. "silent" accepts connections and sends nothing. */
export type ProviderFault = Fault | "malformed" | "silent";

export interface FakeProviderOptions {
  market: MarketSimulation;
  clock: Clock;
  /** Defaults to an ephemeral port. The server listens on loopback only. */
  port?: number;
}

export interface FakeProviderServer {
  url: string;
  setFault(fault: ProviderFault): void;
  /** The number of HTTP requests received, including failed ones. */
  getRequestCount(): number;
  close(): Promise<void>;
}

export interface FaultyServer {
  app: FastifyInstance;
  getFault(): ProviderFault;
  listen(port?: number): Promise<FakeProviderServer>;
}

/** Returns an HTTP server that applies the current fault before any of its routes. */
export function createFaultyServer(): FaultyServer {
  const app = Fastify({ forceCloseConnections: true });
  let fault: ProviderFault = "none";
  let requestCount = 0;

  app.addHook("onRequest", async (request, reply) => {
    requestCount += 1;
    switch (fault) {
      case "slow":
        return delay(SLOW_RESPONSE_MS, undefined, { ref: false });
      case "offline":
        request.socket.destroy();
        return reply.hijack();
      case "silent":
        return reply.hijack();
      case "refusing":
        return reply.code(429).send("Too Many Requests");
      case "malformed":
        return reply.type("application/json").send('{"result":[{"pri');
    }
  });

  return {
    app,
    getFault: () => fault,
    listen: async (port = 0) => ({
      url: await app.listen({ host: "127.0.0.1", port }),
      setFault(nextFault) {
        fault = nextFault;
      },
      getRequestCount: () => requestCount,
      close: () => app.close(),
    }),
  };
}
