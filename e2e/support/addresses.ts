import { getDevConfig } from "@/dev/server/getDevConfig";

const databaseUrl = new URL(
  process.env.TEST_DATABASE_URL ?? "postgres://postgres@localhost:5432/postgres",
);
const previewPort = process.env.DEV_PORT ?? "18081";
// The tests empty their database, so they never use DATABASE_URL.
databaseUrl.pathname = `/skerry_e2e_${previewPort}`;

export const DEV_ENVIRONMENT = {
  DEV_HOST: "127.0.0.1",
  DEV_PORT: previewPort,
  DATABASE_URL: databaseUrl.href,
};

const config = getDevConfig(DEV_ENVIRONMENT);

export const PREVIEW_URL = `http://${config.host}:${config.previewPort}`;
export const GATEWAY_URL = `http://${config.host}:${config.gatewayPort}`;
export const CONTROL_URL = `http://${config.host}:${config.controlPort}`;
