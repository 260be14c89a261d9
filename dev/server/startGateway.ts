import type { Socket } from "node:net";
import { setTimeout as delay } from "node:timers/promises";
import cors from "@fastify/cors";
import proxy from "@fastify/http-proxy";
import Fastify, { type FastifyInstance, type FastifyReply } from "fastify";
import type { StoreApi } from "zustand/vanilla";
import { REQUEST_TIMEOUT_MS } from "@/core/http/fetchWithTimeout";
import type { Fault, ServerState } from "@/dev/protocol";

interface GatewayOptions {
  host: string;
  port: number;
  state: StoreApi<ServerState>;
  /** The server behind each first path segment. */
  upstreamUrls: Record<string, string>;
}

function dropConnection(reply: Pick<FastifyReply, "hijack" | "raw">): void {
  reply.hijack();
  reply.raw.destroy();
}

async function applyRelayFault(fault: Fault, reply: FastifyReply): Promise<void> {
  if (fault === "slow") await delay(REQUEST_TIMEOUT_MS + 2000, undefined, { ref: false });
  if (fault === "offline") dropConnection(reply);
  if (fault === "refusing") await reply.code(400).send({ message: "simulated refusal" });
}

/** The simulated phone's network: it adds the CORS headers of a browser, and has airplane mode. */
export async function startGateway(options: GatewayOptions): Promise<FastifyInstance> {
  const { host, port, state, upstreamUrls } = options;
  const app = Fastify({ forceCloseConnections: true });
  const sockets = new Set<Socket>();

  app.server.on("connection", (socket) => {
    if (state.getState().isAirplaneMode) socket.destroy();
    sockets.add(socket);
    socket.on("close", () => sockets.delete(socket));
  });
  state.subscribe(({ isAirplaneMode }) => {
    if (isAirplaneMode) for (const socket of sockets) socket.destroy();
  });

  await app.register(cors, { methods: ["GET", "PUT", "DELETE"], exposedHeaders: "*", maxAge: 600 });
  app.addHook("onRequest", async (request, reply) => {
    if (request.url.startsWith("/relay/"))
      await applyRelayFault(state.getState().faults.relay, reply);
  });
  for (const [name, upstream] of Object.entries(upstreamUrls)) {
    await app.register(proxy, {
      upstream,
      prefix: `/${name}`,
      ...(name === "coinbase" && { websocket: true }),
      retryMethods: [],
      replyOptions: { onError: (reply) => dropConnection(reply as FastifyReply) },
    });
  }
  await app.listen({ host, port });
  return app;
}
