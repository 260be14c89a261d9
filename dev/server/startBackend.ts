import { NEVER } from "rxjs";
import type { Clock } from "@/core/time/clock";
import { createControlRoutes } from "./createControlRoutes";
import { createServerState } from "./createServerState";
import type { DevConfig } from "./getDevConfig";
import { createMarketSimulation } from "./market/createMarketSimulation";
import { startFakeCoinbaseServer } from "./providers/startFakeCoinbaseServer";
import { startFakeYahooServer } from "./providers/startFakeYahooServer";
import { startControlServer } from "./startControlServer";
import { startGateway } from "./startGateway";

/** Starts the fake providers, the fake APNs server and the real relay on one shared clock. */
export async function startBackend(config: DevConfig): Promise<void> {
  const { host, previewPort, gatewayPort, controlPort } = config;
  const state = createServerState();
  const clock: Clock = { getNowMs: () => Date.now() + state.getState().clockOffsetMs };
  const market = createMarketSimulation({ clock });
  const coinbase = await startFakeCoinbaseServer({ market, clock });
  const yahoo = await startFakeYahooServer({ market, clock });

  state.subscribe(({ faults }, previous) => {
    if (faults === previous.faults) return;
    coinbase.setFault(faults.coinbase);
    yahoo.setFault(faults.yahoo);
  });

  const upstreamUrls = { coinbase: coinbase.url, yahoo: yahoo.url };
  await startGateway({ host, port: gatewayPort, state, upstreamUrls });
  const routes = createControlRoutes({ state, market });
  await startControlServer({ host, port: controlPort, previewPort, state, pushes$: NEVER, routes });
}
