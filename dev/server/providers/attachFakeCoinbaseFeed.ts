import type { Server } from "node:http";
import { type WebSocket, WebSocketServer } from "ws";
import { z } from "zod";
import { SECOND_MS } from "@/core/time/clock";
import type { Instrument } from "../market/instruments";
import { findProduct, getPriceText, getProductId } from "./coinbaseProducts";
import type { FakeProviderOptions, ProviderFault } from "./createFaultyServer";

export const FEED_PATH = "/ws";
const SUBSCRIBE_TIMEOUT_MS = 5 * SECOND_MS;
// Coinbase batches tickers over 5 s. One second keeps the preview lively and tests short.
const FRAME_INTERVAL_MS = SECOND_MS;

const messageSchema = z.object({
  type: z.enum(["subscribe", "unsubscribe"]),
  product_ids: z.array(z.string()).min(1),
  channels: z.array(z.enum(["ticker", "ticker_batch", "heartbeat"])).min(1),
});

export interface FakeCoinbaseFeed {
  getConnectionCount(): number;
  disconnectClients(): void;
}

interface FeedOptions extends FakeProviderOptions {
  getFault(): ProviderFault;
}

function parseMessage(text: string): z.infer<typeof messageSchema> | undefined {
  try {
    return messageSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

function serveClient(socket: WebSocket, { market, clock, getFault }: FeedOptions): void {
  /** The last price sent for each subscribed product. */
  const subscriptions = new Map<Instrument, string | undefined>();
  let channels: string[] = [];
  let sequence = 0;

  function sendFrame(frame: object): void {
    if (getFault() === "none") socket.send(JSON.stringify(frame));
    if (getFault() === "malformed") socket.send('{"type":"tick');
  }

  function sendProductFrames(product: Instrument): void {
    sequence += 1;
    const time = new Date(clock.getNowMs()).toISOString();
    const fields = { product_id: getProductId(product), sequence, time };
    const price = getPriceText(market, product);
    const hasTickerChannel = channels.some((channel) => channel.startsWith("ticker"));
    if (hasTickerChannel && price !== subscriptions.get(product)) {
      sendFrame({ type: "ticker", ...fields, price, trade_id: sequence });
      if (getFault() === "none") subscriptions.set(product, price);
    }
    if (channels.includes("heartbeat")) sendFrame({ type: "heartbeat", ...fields });
  }

  function handleMessage(text: string): void {
    const message = parseMessage(text);
    const invalidId = message?.product_ids.find((id) => !findProduct(market, id));
    if (!message || invalidId) {
      const reason = invalidId ? `${invalidId} is not a valid product` : "Malformed message";
      sendFrame({ type: "error", message: "Failed to subscribe", reason });
      return;
    }
    clearTimeout(subscribeTimer);
    channels = message.channels;
    const products = message.product_ids.flatMap((id) => findProduct(market, id) ?? []);
    for (const product of products) {
      if (message.type === "subscribe") subscriptions.set(product, undefined);
      else subscriptions.delete(product);
    }
    const productIds = [...subscriptions.keys()].map(getProductId);
    sendFrame({
      type: "subscriptions",
      channels: channels.map((name) => ({ name, product_ids: productIds })),
    });
  }

  const subscribeTimer = setTimeout(() => socket.close(), SUBSCRIBE_TIMEOUT_MS);
  const frameTimer = setInterval(() => {
    for (const product of subscriptions.keys()) sendProductFrames(product);
  }, FRAME_INTERVAL_MS);
  socket.on("message", (data) => handleMessage(data.toString()));
  socket.on("error", () => socket.terminate());
  socket.on("close", () => {
    clearTimeout(subscribeTimer);
    clearInterval(frameTimer);
  });
}

/** Serves Coinbase's WebSocket feed at `FEED_PATH`. */
export function attachFakeCoinbaseFeed(server: Server, options: FeedOptions): FakeCoinbaseFeed {
  const webSocketServer = new WebSocketServer({ noServer: true, path: FEED_PATH });
  let connectionCount = 0;

  server.on("upgrade", (request, socket, head) => {
    connectionCount += 1;
    const fault = options.getFault();
    if (fault === "offline" || fault === "refusing") {
      socket.on("error", () => socket.destroy());
      socket.end(fault === "refusing" ? "HTTP/1.1 429 Too Many Requests\r\n\r\n" : "");
      return;
    }
    webSocketServer.handleUpgrade(request, socket, head, (client) => serveClient(client, options));
  });

  return {
    getConnectionCount: () => connectionCount,
    disconnectClients() {
      for (const client of webSocketServer.clients) client.terminate();
    },
  };
}
