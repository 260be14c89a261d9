import cors from "@fastify/cors";
import Fastify, { type FastifyInstance, type FastifyPluginAsync } from "fastify";
import { map, merge, type Observable } from "rxjs";
import { WebSocketServer } from "ws";
import type { StoreApi } from "zustand/vanilla";
import type { ReceivedPush, ServerEvent, ServerState } from "@/dev/protocol";
import { observeStore } from "@/stores/observeStore";

interface ControlServerOptions {
  host: string;
  port: number;
  /** The only page that may send commands. */
  previewPort: number;
  state: StoreApi<ServerState>;
  pushes$: Observable<ReceivedPush>;
  routes: FastifyPluginAsync;
}

/** Takes the control panel's commands, and streams the server state and pushes to the phone. */
export async function startControlServer(options: ControlServerOptions): Promise<FastifyInstance> {
  const { host, port, previewPort, state, pushes$, routes } = options;
  const app = Fastify({ forceCloseConnections: true });
  await app.register(cors, { origin: new RegExp(`:${previewPort}$`), maxAge: 600 });
  await app.register(routes, { prefix: "/control" });

  const events$ = merge(
    observeStore(state, (serverState): ServerEvent => ({ type: "state", state: serverState })),
    pushes$.pipe(map((push): ServerEvent => ({ type: "push", push }))),
  );
  new WebSocketServer({ server: app.server, path: "/events" }).on("connection", (socket) => {
    const subscription = events$.subscribe((event) => socket.send(JSON.stringify(event)));
    socket.on("close", () => subscription.unsubscribe());
    socket.on("error", () => socket.terminate());
  });

  await app.listen({ host, port });
  return app;
}
