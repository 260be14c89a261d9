import { getBackoffMs } from "../../http/getBackoffMs";
import { type Clock, SECOND_MS } from "../../time/clock";
import { createDeadline, EXPIRED_DEADLINE, isDue } from "../deadline";
import { type CoinbaseFrame, parseCoinbaseFrame } from "./parseCoinbaseFrame";

const CHANNELS = ["ticker_batch", "heartbeat"];
const SILENCE_TIMEOUT_MS = 10 * SECOND_MS;
const RECONNECT_BACKOFF = { initialMs: SECOND_MS, maxMs: 30 * SECOND_MS };

/** The part of the WebSocket API that React Native, browsers and `ws` have in common. */
export type WebSocketConstructor = new (
  url: string,
) => {
  send(text: string): void;
  close(): void;
  addEventListener(type: "open" | "close" | "error", listener: () => void): void;
  addEventListener(type: "message", listener: (event: { data: unknown }) => void): void;
};

export interface CoinbaseSocketOptions {
  webSocketUrl: string;
  WebSocket?: WebSocketConstructor;
  clock: Clock;
  onFrame(frame: Exclude<CoinbaseFrame, { type: "error" }>): void;
  /** Trades from before this connection are not replayed. */
  onConnect(): void;
}

export interface CoinbaseSocket {
  /** Replaces the subscribed products. An empty list closes the connection. */
  setProductIds(productIds: string[]): void;
  /** Connects, or replaces a silent connection, if that is due. Call it on each tick. */
  checkConnection(): void;
}

interface Connection {
  socket: InstanceType<WebSocketConstructor>;
  isOpen: boolean;
  subscribedIds: Set<string>;
  /** Products that Coinbase named in an error frame on this connection. */
  rejectedIds: Set<string>;
}

export function createCoinbaseSocket(options: CoinbaseSocketOptions): CoinbaseSocket {
  const { webSocketUrl, WebSocket = globalThis.WebSocket, clock, onFrame, onConnect } = options;
  let productIds: string[] = [];
  let connection: Connection | undefined;
  let failureCount = 0;
  let reconnection = EXPIRED_DEADLINE;
  let silence = EXPIRED_DEADLINE;

  function updateSubscription(current: Connection): void {
    const nextIds = new Set(productIds.filter((id) => !current.rejectedIds.has(id)));
    const changes = {
      unsubscribe: [...current.subscribedIds].filter((id) => !nextIds.has(id)),
      subscribe: [...nextIds].filter((id) => !current.subscribedIds.has(id)),
    };
    current.subscribedIds = nextIds;
    for (const [type, ids] of Object.entries(changes)) {
      if (ids.length === 0) continue;
      current.socket.send(JSON.stringify({ type, product_ids: ids, channels: CHANNELS }));
    }
  }

  function disconnect(): void {
    const socket = connection?.socket;
    connection = undefined;
    socket?.close();
  }

  function scheduleReconnection(): void {
    disconnect();
    failureCount += 1;
    const jitter = 0.5 + Math.random() / 2;
    const delayMs = getBackoffMs(failureCount, RECONNECT_BACKOFF) * jitter;
    reconnection = createDeadline(clock.getNowMs(), delayMs);
  }

  function handleFrame(current: Connection, frame: CoinbaseFrame): void {
    if (frame.type !== "error") {
      failureCount = 0;
      silence = createDeadline(clock.getNowMs(), SILENCE_TIMEOUT_MS);
      onFrame(frame);
      return;
    }
    // The reason starts with the product id. One invalid id can fail the whole request.
    const [productId = ""] = frame.reason.split(" ");
    if (!current.subscribedIds.has(productId)) return;
    current.rejectedIds.add(productId);
    current.subscribedIds.clear();
    updateSubscription(current);
  }

  function connect(): void {
    const socket: Connection["socket"] = new WebSocket(webSocketUrl);
    const current: Connection = {
      socket,
      isOpen: false,
      subscribedIds: new Set(),
      rejectedIds: new Set(),
    };
    connection = current;
    silence = createDeadline(clock.getNowMs(), SILENCE_TIMEOUT_MS);
    const handleFailure = (): void => {
      if (connection === current) scheduleReconnection();
    };
    socket.addEventListener("error", handleFailure);
    socket.addEventListener("close", handleFailure);
    socket.addEventListener("open", () => {
      if (connection !== current) return;
      current.isOpen = true;
      onConnect();
      updateSubscription(current);
    });
    socket.addEventListener("message", ({ data }) => {
      const frame = connection === current && parseCoinbaseFrame(String(data));
      if (frame) handleFrame(current, frame);
    });
  }

  return {
    setProductIds(nextProductIds) {
      productIds = nextProductIds;
      if (productIds.length === 0) {
        disconnect();
        reconnection = EXPIRED_DEADLINE;
      } else if (connection?.isOpen) {
        updateSubscription(connection);
      }
    },

    checkConnection() {
      if (productIds.length === 0) return;
      const nowMs = clock.getNowMs();
      if (!connection) {
        if (isDue(reconnection, nowMs)) connect();
      } else if (isDue(silence, nowMs)) {
        scheduleReconnection();
      }
    },
  };
}
