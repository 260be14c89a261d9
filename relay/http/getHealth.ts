import { sql } from "drizzle-orm";
import type { SourceId } from "@/core/prices/ticker";
import type { ApnsStatus } from "@/relay/apns/createApnsChannel";
import type { ApnsClient } from "@/relay/apns/createApnsClient";
import type { Database } from "@/relay/database/createDatabase";
import type { PriceFeed, SourceStatus } from "@/relay/prices/createPriceFeed";

export interface Health {
  /** "failing" needs an operator. "degraded" is another service's outage, which ends by itself. */
  status: "ok" | "degraded" | "failing";
  database: "ok" | "unavailable";
  apns: Record<string, ApnsStatus>;
  providers: Record<SourceId, SourceStatus>;
}

function getOverallStatus({ database, apns, providers }: Omit<Health, "status">): Health["status"] {
  const statuses = [...Object.values(apns), ...Object.values(providers)];
  if (database === "unavailable" || statuses.includes("misconfigured")) return "failing";
  return statuses.includes("unavailable") ? "degraded" : "ok";
}

export async function getHealth(
  database: Database,
  apns: ApnsClient,
  priceFeed: PriceFeed,
): Promise<Health> {
  const parts = {
    database: await database.queries.execute(sql`SELECT 1`).then(
      () => "ok" as const,
      () => "unavailable" as const,
    ),
    apns: apns.getStatusByEnvironment(),
    providers: {
      crypto: priceFeed.getSourceStatus("crypto"),
      market: priceFeed.getSourceStatus("market"),
    },
  };
  return { status: getOverallStatus(parts), ...parts };
}
