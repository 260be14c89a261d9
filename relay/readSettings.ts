import { createPrivateKey } from "node:crypto";
import type { LevelWithSilent } from "pino";
import { z } from "zod";
import { BUILT_IN_FEEDS } from "@/core/news/builtInFeeds";
import { COINBASE_URL, COINBASE_WEB_SOCKET_URL, YAHOO_URL } from "@/core/prices/providerUrls";
import type { ApnsConfig, RelayConfig } from "@/relay/config";

const HTTPS_PORT = 443;

function isSigningKey(pem: string): boolean {
  try {
    return createPrivateKey(pem).asymmetricKeyDetails?.namedCurve === "prime256v1";
  } catch {
    return false;
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}

const httpUrlSchema = z.url({ protocol: /^https?$/ });
const httpsUrlSchema = z.url({ protocol: /^https$/ });
const appleIdSchema = z.string().regex(/^[A-Z0-9]{10}$/, "must be 10 capital letters or digits");
const signingKeySchema = z.string().refine(isSigningKey, "must be the content of a .p8 file");
const addressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: "must be an IP address or a CIDR range",
});
const feedSchema = z.object({
  id: z.string(),
  title: z.string(),
  url: httpUrlSchema,
  breakingSignal: z.enum(["feed", "titlePrefix"]).optional(),
});

const variablesSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: "must be a postgres:// URL" }),
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8080),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
  MAX_REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(120),
  MAX_NEW_DEVICES_PER_HOUR: z.coerce.number().int().positive().default(60),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(",").map((address) => address.trim()))
    .pipe(z.array(addressSchema))
    .default([]),

  APNS_TEAM_ID: appleIdSchema,
  APNS_BUNDLE_ID: z.string().regex(/^[\w.-]+$/, "must be a bundle identifier"),
  APNS_CONNECTIONS: z.coerce.number().int().min(1).max(32).default(4),
  APNS_CA_CERTIFICATE: z.string().includes("-----BEGIN CERTIFICATE-----").optional(),
  APNS_PRODUCTION_URL: httpsUrlSchema.default("https://api.push.apple.com"),
  APNS_PRODUCTION_KEY_ID: appleIdSchema.optional(),
  APNS_PRODUCTION_KEY: signingKeySchema.optional(),
  APNS_SANDBOX_URL: httpsUrlSchema.default("https://api.sandbox.push.apple.com"),
  APNS_SANDBOX_KEY_ID: appleIdSchema.optional(),
  APNS_SANDBOX_KEY: signingKeySchema.optional(),

  COINBASE_URL: httpUrlSchema.default(COINBASE_URL),
  COINBASE_WEB_SOCKET_URL: z.url({ protocol: /^wss?$/ }).default(COINBASE_WEB_SOCKET_URL),
  YAHOO_URL: httpUrlSchema.default(YAHOO_URL),
  NEWS_FEEDS: z.string().transform(parseJson).pipe(z.array(feedSchema)).default(BUILT_IN_FEEDS),
});

type Variables = z.infer<typeof variablesSchema>;

const PREFIX_BY_ENVIRONMENT = { production: "APNS_PRODUCTION", sandbox: "APNS_SANDBOX" } as const;

/** Its message names variables and never quotes their values, so it is safe to log. */
export class SettingsError extends Error {
  name = "SettingsError";
}

function buildEndpoints(variables: Variables): ApnsConfig["endpoints"] {
  const endpoints = Object.entries(PREFIX_BY_ENVIRONMENT).flatMap(([environment, prefix]) => {
    const keyId = variables[`${prefix}_KEY_ID`];
    const privateKey = variables[`${prefix}_KEY`];
    if (!keyId && !privateKey) return [];
    if (!keyId || !privateKey) {
      throw new SettingsError(`${prefix}_KEY_ID and ${prefix}_KEY must be set together`);
    }
    const { hostname: host, port } = new URL(variables[`${prefix}_URL`]);
    const caCertificate = variables.APNS_CA_CERTIFICATE;
    const endpoint = { host, port: Number(port) || HTTPS_PORT, keyId, privateKey, caCertificate };
    return [[environment, endpoint]];
  });
  if (endpoints.length === 0) {
    throw new SettingsError("APNS_PRODUCTION_KEY or APNS_SANDBOX_KEY is required");
  }
  return Object.fromEntries(endpoints);
}

function parseVariables(environment: Record<string, string | undefined>): Variables {
  const definedVariables = Object.fromEntries(Object.entries(environment).filter(([, v]) => v));
  const { data, error } = variablesSchema.safeParse(definedVariables);
  if (data) return data;
  const problems = error.issues.map(({ path, message }) =>
    String(path[0]) in definedVariables
      ? `${path.join(".")}: ${message}`
      : `${path.join(".")} is required`,
  );
  throw new SettingsError(problems.join("; "));
}

/** Validates environment variables. An empty one counts as unset. */
export function readSettings(environment: Record<string, string | undefined>): {
  config: RelayConfig;
  logLevel: LevelWithSilent;
} {
  const variables = parseVariables(environment);
  const config = {
    host: variables.HOST,
    port: variables.PORT,
    databaseUrl: variables.DATABASE_URL,
    apns: {
      teamId: variables.APNS_TEAM_ID,
      bundleId: variables.APNS_BUNDLE_ID,
      endpoints: buildEndpoints(variables),
      connectionCount: variables.APNS_CONNECTIONS,
    },
    providers: {
      coinbaseUrl: variables.COINBASE_URL,
      coinbaseWebSocketUrl: variables.COINBASE_WEB_SOCKET_URL,
      yahooUrl: variables.YAHOO_URL,
    },
    newsFeeds: variables.NEWS_FEEDS,
    maxRequestsPerMinute: variables.MAX_REQUESTS_PER_MINUTE,
    maxNewDevicesPerHour: variables.MAX_NEW_DEVICES_PER_HOUR,
    trustedProxies: variables.TRUSTED_PROXIES,
  };
  return { config, logLevel: variables.LOG_LEVEL };
}
