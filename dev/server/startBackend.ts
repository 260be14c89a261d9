import type { Clock } from "@/core/time/clock";
import { startFakeApnsServer } from "./apns/startFakeApnsServer";
import { createControlRoutes } from "./createControlRoutes";
import { createServerState } from "./createServerState";
import { ensureDatabase } from "./database/ensureDatabase";
import { getFakeFeeds } from "./feeds/fakeFeeds";
import { startFakeFeedServer } from "./feeds/startFakeFeedServer";
import type { DevConfig } from "./getDevConfig";
import { createMarketSimulation } from "./market/createMarketSimulation";
import { startFakeCoinbaseServer } from "./providers/startFakeCoinbaseServer";
import { startFakeYahooServer } from "./providers/startFakeYahooServer";
import { startControlServer } from "./startControlServer";
import { startDevRelay } from "./startDevRelay";
import { startGateway } from "./startGateway";

/** Starts the fake providers, the fake APNs server and the real relay on one shared clock. */
export async function startBackend(config: DevConfig): Promise<void> {
  const { databaseUrl, host, previewPort, gatewayPort, controlPort } = config;
  await ensureDatabase(databaseUrl);

  const state = createServerState();
  const clock: Clock = { getNowMs: () => Date.now() + state.getState().clockOffsetMs };
  const market = createMarketSimulation({ clock });
  const coinbase = await startFakeCoinbaseServer({ market, clock });
  const yahoo = await startFakeYahooServer({ market, clock });
  const apns = await startFakeApnsServer({ clock });
  const articleBaseUrl = `http://${host}:${gatewayPort}/feeds`;
  const feedServer = await startFakeFeedServer({ clock, articleBaseUrl });

  state.subscribe(({ faults }, previous) => {
    if (faults === previous.faults) return;
    coinbase.setFault(faults.coinbase);
    yahoo.setFault(faults.yahoo);
    apns.setFault(faults.apns);
  });

  const relay = await startDevRelay(clock, {
    databaseUrl,
    apns: apns.config,
    providers: {
      coinbaseUrl: coinbase.url,
      coinbaseWebSocketUrl: coinbase.webSocketUrl,
      yahooUrl: yahoo.url,
    },
    newsFeeds: getFakeFeeds(feedServer.url),
  });

  await startGateway({
    host,
    port: gatewayPort,
    state,
    upstreamUrls: {
      coinbase: coinbase.url,
      yahoo: yahoo.url,
      feeds: feedServer.url,
      relay: relay.url,
    },
  });
  await startControlServer({
    host,
    port: controlPort,
    previewPort,
    state,
    pushes$: apns.pushes$,
    routes: createControlRoutes({ state, market, apns, feedServer, relay }),
  });
}
