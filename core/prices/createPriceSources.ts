import type { Clock } from "../time/clock";
import type { WebSocketConstructor } from "./coinbase/createCoinbaseSocket";
import { createCoinbaseSource } from "./coinbase/createCoinbaseSource";
import type { PriceSources } from "./priceSource";
import { createYahooSource } from "./yahoo/createYahooSource";

export interface PriceSourcesOptions {
  coinbaseUrl: string;
  coinbaseWebSocketUrl: string;
  yahooUrl: string;
  /** Defaults to the global constructor. Node 20 has none, so pass the one from `ws`. */
  WebSocket?: WebSocketConstructor;
  clock?: Clock;
}

export function createPriceSources(options: PriceSourcesOptions): PriceSources {
  const { coinbaseUrl, coinbaseWebSocketUrl, yahooUrl, WebSocket, clock } = options;
  return {
    crypto: createCoinbaseSource({
      baseUrl: coinbaseUrl,
      webSocketUrl: coinbaseWebSocketUrl,
      WebSocket,
      clock,
    }),
    market: createYahooSource({ baseUrl: yahooUrl, clock }),
  };
}
