import rateLimit from "@fastify/rate-limit";
import Fastify, { type FastifyError, type FastifyInstance } from "fastify";
import { MAX_REGISTRATION_BYTES, registrationSchema } from "@/core/island/registration";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@/core/time/clock";
import type { RelayConfig } from "@/relay/config";
import type { Health } from "@/relay/http/getHealth";
import { InvalidFieldError, parseInput } from "@/relay/http/parseInput";
import { buildRegistrationResponse } from "@/relay/registration/buildRegistrationResponse";
import {
  deleteRegistration,
  hasRegistration,
  saveRegistration,
} from "@/relay/registration/registrationStore";
import { describeError } from "@/relay/runtime/describeError";
import type { RelayContext } from "@/relay/runtime/relayContext";

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

const deviceParamsSchema = registrationSchema.pick({ deviceId: true });

export async function createHttpServer(
  { clock, database, logger, counters }: RelayContext,
  config: RelayConfig,
  getHealth: () => Promise<Health>,
): Promise<FastifyInstance> {
  // Fastify's own logger stays off, because it records URLs and client addresses.
  const server = Fastify({
    bodyLimit: MAX_REGISTRATION_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
  });
  await server.register(rateLimit, { max: config.maxRequestsPerMinute, timeWindow: MINUTE_MS });
  const limitNewDevices =
    config.maxNewDevicesPerHour &&
    server.createRateLimit({ max: config.maxNewDevicesPerHour, timeWindow: HOUR_MS });

  server.addHook("onResponse", async (_request, reply) => {
    counters.increment(`http.${reply.statusCode}`);
  });

  server.setErrorHandler<FastifyError>((error, _request, reply) => {
    if (error instanceof InvalidFieldError) {
      return reply.code(400).send({ error: error.message, field: error.field });
    }
    if (error.statusCode === 413) {
      return reply.code(413).send({ error: `body exceeds ${MAX_REGISTRATION_BYTES} bytes` });
    }
    if (error.statusCode && error.statusCode < 500) {
      return reply.code(error.statusCode).send({ error: error.message });
    }
    logger.error({ error: describeError(error) }, "request failed");
    return reply.code(503).send({ error: "the relay is unavailable; retry later" });
  });

  server.put("/registration", async (request, reply) => {
    const registration = parseInput(registrationSchema, request.body);
    const { apnsEnvironment } = registration;
    if (!config.apns.endpoints[apnsEnvironment]) {
      throw new InvalidFieldError("apnsEnvironment", `this relay has no ${apnsEnvironment} key`);
    }
    if (limitNewDevices && !(await hasRegistration(database, registration.deviceId))) {
      const limit = await limitNewDevices(request);
      if (!limit.isAllowed && limit.isExceeded) {
        const error = `this address has registered ${limit.max} new devices within an hour`;
        return reply.code(429).header("retry-after", limit.ttlInSeconds).send({ error });
      }
    }
    const nowMs = clock.getNowMs();
    return buildRegistrationResponse(await saveRegistration(database, registration, nowMs), nowMs);
  });

  server.delete("/registration/:deviceId", async (request, reply) => {
    await deleteRegistration(database, parseInput(deviceParamsSchema, request.params).deviceId);
    return reply.code(204).send();
  });

  server.get("/health", { config: { rateLimit: false } }, async (_request, reply) => {
    const health = await getHealth();
    return reply.code(health.status === "failing" ? 503 : 200).send(health);
  });

  return server;
}
