import { pino } from "pino";
import { SECOND_MS, systemClock } from "@/core/time/clock";
import { createRelay } from "@/relay/createRelay";
import { readSettings } from "@/relay/readSettings";
import { describeError } from "@/relay/runtime/describeError";

const SHUTDOWN_TIMEOUT_MS = 20 * SECOND_MS;

const logger = pino();

async function runRelay(): Promise<void> {
  const { config, logLevel } = readSettings(process.env);
  logger.level = logLevel;
  const relay = await createRelay({ config, clock: systemClock, logger });

  async function shutDown(): Promise<void> {
    // A second signal now has its default effect and ends the process at once.
    process.off("SIGTERM", shutDown).off("SIGINT", shutDown);
    setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS);
    await relay.close();
    logger.info("stopped");
    process.exit(0);
  }
  process.on("SIGTERM", shutDown).on("SIGINT", shutDown);
  logger.info({ url: relay.url }, "listening");
}

// Node's own report would print the error's message, which can quote a client's data.
process.on("uncaughtException", (error) => {
  logger.fatal({ error: describeError(error) }, "crashed");
  process.exit(1);
});

runRelay().catch((error) => {
  logger.fatal({ error: describeError(error) }, `cannot start: ${error.message || error.code}`);
  process.exit(1);
});
