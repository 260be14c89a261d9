import type { FastifyPluginAsync } from "fastify";
import { z } from "zod";
import type { StoreApi } from "zustand/vanilla";
import { FAULT_TARGETS, FAULTS, type ServerState } from "@/dev/protocol";
import type { FakeApnsServer } from "./apns/startFakeApnsServer";
import { NORMAL_CONDITIONS } from "./createServerState";
import { feedControlRoutes } from "./feeds/feedControlRoutes";
import type { FakeFeedServer } from "./feeds/startFakeFeedServer";
import type { MarketSimulation } from "./market/createMarketSimulation";
import type { DevRelay } from "./startDevRelay";

interface ControlTargets {
  state: StoreApi<ServerState>;
  market: MarketSimulation;
  apns: FakeApnsServer;
  feedServer: FakeFeedServer;
  relay: DevRelay;
}

/** The commands of the control panel and the end-to-end tests. Each takes a JSON body. */
export function createControlRoutes(targets: ControlTargets): FastifyPluginAsync {
  const { state, market, apns, feedServer, relay } = targets;
  const tickerId = z.string();

  return async (app) => {
    function addCommand<Shape extends z.ZodRawShape>(
      name: string,
      shape: Shape,
      runCommand: (body: z.infer<z.ZodObject<Shape>>) => void | Promise<void>,
    ): void {
      app.post(`/${name}`, async (request) => {
        await runCommand(z.object(shape).parse(request.body));
        return state.getState();
      });
    }

    addCommand("advance-clock", { durationMs: z.number().min(0) }, ({ durationMs }) =>
      state.setState(({ clockOffsetMs }) => ({ clockOffsetMs: clockOffsetMs + durationMs })),
    );
    addCommand("airplane-mode", { isOn: z.boolean() }, ({ isOn }) =>
      state.setState({ isAirplaneMode: isOn }),
    );
    addCommand("fault", { target: z.enum(FAULT_TARGETS), fault: z.enum(FAULTS) }, (body) =>
      state.setState(({ faults }) => ({ faults: { ...faults, [body.target]: body.fault } })),
    );
    addCommand("move-price", { tickerId, changePct: z.number() }, (body) =>
      market.movePrice(body.tickerId, body.changePct),
    );
    addCommand("set-price", { tickerId, price: z.number() }, (body) =>
      market.setPrice(body.tickerId, body.price),
    );
    addCommand("market-open", { tickerId, isOpen: z.boolean() }, (body) =>
      market.setMarketOpen(body.tickerId, body.isOpen),
    );
    addCommand("unregister-token", { token: z.string() }, ({ token }) =>
      apns.unregisterToken(token),
    );
    // The clock keeps its offset, because the relay relies on time moving forward.
    addCommand("reset", {}, async () => {
      state.setState(NORMAL_CONDITIONS);
      market.reset();
      feedServer.reset();
      await relay.reset();
    });
    await app.register(feedControlRoutes, { feedServer });
  };
}
