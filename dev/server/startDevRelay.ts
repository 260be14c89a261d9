import type { Clock } from "@/core/time/clock";
import type { RelayConfig } from "@/relay/config";
import { createRelay } from "@/relay/createRelay";
import { deleteAllRegistrations } from "./database/deleteAllRegistrations";

export interface DevRelay {
  url: string;
  /** Restarts the relay at the same address with no registrations and no price history. */
  reset(): Promise<void>;
}

export async function startDevRelay(
  clock: Clock,
  upstreams: Pick<RelayConfig, "databaseUrl" | "apns" | "providers" | "newsFeeds">,
): Promise<DevRelay> {
  // All requests come from the gateway's address, so the usual limit per address does not fit.
  const config = {
    ...upstreams,
    host: "127.0.0.1",
    maxRequestsPerMinute: 100_000,
    trustedProxies: [],
  };
  let relay = await createRelay({ clock, config: { ...config, port: 0 } });
  const port = Number(new URL(relay.url).port);
  return {
    url: relay.url,
    async reset() {
      await relay.close();
      await deleteAllRegistrations(config.databaseUrl);
      relay = await createRelay({ clock, config: { ...config, port } });
    },
  };
}
