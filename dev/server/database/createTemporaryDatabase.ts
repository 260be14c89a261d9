import { randomBytes } from "node:crypto";
import { ensureDatabase, runStatement } from "@/dev/server/database/ensureDatabase";

const SERVER_URL = process.env.TEST_DATABASE_URL ?? "postgres://postgres@localhost:5432/postgres";

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Creates an empty database with a random name on the server of `TEST_DATABASE_URL`. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `skerry_test_${randomBytes(6).toString("hex")}`;
  const url = new URL(SERVER_URL);
  url.pathname = `/${name}`;
  await ensureDatabase(url.href);
  return {
    url: url.href,
    drop: () => runStatement(SERVER_URL, `DROP DATABASE ${name} WITH (FORCE)`),
  };
}
