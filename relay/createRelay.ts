import path from "node:path";
import { type Logger, pino } from "pino";
import { type Clock, HOUR_MS, MINUTE_MS } from "@/core/time/clock";
import { startAlertEvaluator } from "@/relay/alerts/startAlertEvaluator";
import { createApnsClient } from "@/relay/apns/createApnsClient";
import type { RelayConfig } from "@/relay/config";
import { createDatabase } from "@/relay/database/createDatabase";
import { migrateDatabase } from "@/relay/database/migrateDatabase";
import { createHttpServer } from "@/relay/http/createHttpServer";
import { getHealth } from "@/relay/http/getHealth";
import { startIslandScheduler } from "@/relay/island/startIslandScheduler";
import { startNewsPoller } from "@/relay/news/startNewsPoller";
import { startNotificationSender } from "@/relay/notifications/startNotificationSender";
import { createPriceFeed } from "@/relay/prices/createPriceFeed";
import { deleteInactiveRegistrations } from "@/relay/registration/registrationStore";
import { createCounters } from "@/relay/runtime/createCounters";
import { startLoop } from "@/relay/runtime/startLoop";

/** The build copies this directory beside the bundle. */
export const MIGRATIONS_DIRECTORY = path.join(__dirname, "migrations");

export interface RelayOptions {
  config: RelayConfig;
  clock: Clock;
  logger?: Logger;
}

export interface Relay {
  url: string;
  getCounters(): Record<string, number>;
  /** Finishes open requests and claimed pushes, then releases every connection. */
  close(): Promise<void>;
}

/** Migrates the database, listens and starts pushing. */
export async function createRelay(options: RelayOptions): Promise<Relay> {
  const { config, clock, logger = pino({ level: "warn" }) } = options;
  await migrateDatabase(config.databaseUrl, MIGRATIONS_DIRECTORY);

  const counters = createCounters();
  const database = createDatabase(config.databaseUrl, counters);
  const context = { clock, database, logger, counters };
  const apns = createApnsClient(context, config.apns);
  const priceFeed = createPriceFeed(config.providers, clock);
  const server = await createHttpServer(context, config, () =>
    getHealth(database, apns, priceFeed),
  );

  const loops = [
    startIslandScheduler(context, apns, priceFeed),
    startAlertEvaluator(context, priceFeed),
    startNotificationSender(context, apns),
    ...config.newsFeeds
      .filter((feed) => feed.breakingSignal)
      .map((feed) => startNewsPoller(context, feed)),
    startLoop({
      name: "retention",
      intervalMs: HOUR_MS,
      logger,
      runIteration: () => deleteInactiveRegistrations(database, clock.getNowMs()),
    }),
  ];
  const logCounters = (): void => logger.info({ counters: counters.getTotals() }, "counters");
  const counterTimer = setInterval(logCounters, MINUTE_MS);

  async function close(): Promise<void> {
    clearInterval(counterTimer);
    await Promise.all([server.close(), ...loops.map((loop) => loop.stop())]);
    priceFeed.stop();
    await Promise.all([apns.close(), database.close()]);
    logCounters();
  }

  try {
    const url = await server.listen({ host: config.host, port: config.port });
    return { url, getCounters: counters.getTotals, close };
  } catch (error) {
    await close();
    throw error;
  }
}
