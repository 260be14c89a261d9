import { z } from "zod";
import { getServerPorts } from "@/dev/protocol";

const environmentSchema = z.object({
  DATABASE_URL: z.string().default("postgres://postgres@localhost:5432/skerry_dev"),
  DEV_HOST: z.string().default("127.0.0.1"),
  DEV_PORT: z.coerce.number().int().default(8081),
});

export interface DevConfig {
  databaseUrl: string;
  /** The address to listen on. A LAN address lets a real phone connect. */
  host: string;
  previewPort: number;
  gatewayPort: number;
  controlPort: number;
}

export function getDevConfig(environment: Record<string, string | undefined>): DevConfig {
  const { DATABASE_URL, DEV_HOST, DEV_PORT } = environmentSchema.parse(environment);
  return {
    databaseUrl: DATABASE_URL,
    host: DEV_HOST,
    previewPort: DEV_PORT,
    ...getServerPorts(DEV_PORT),
  };
}
