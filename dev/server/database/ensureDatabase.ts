import { Client, escapeIdentifier } from "pg";

const DUPLICATE_DATABASE_CODES = ["42P04", "23505"];
const MISSING_DATABASE_CODE = "3D000";
const CONNECTION_TIMEOUT_MS = 10_000;

export async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function getErrorCode(error: unknown): string {
  return (error as { code?: string }).code ?? "";
}

async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, "SELECT 1");
  } catch (error) {
    if (getErrorCode(error) !== MISSING_DATABASE_CODE) throw error;
    const url = new URL(databaseUrl);
    const name = decodeURIComponent(url.pathname.slice(1));
    url.pathname = "/postgres";
    await runStatement(url.href, `CREATE DATABASE ${escapeIdentifier(name)}`).catch((cause) => {
      if (!DUPLICATE_DATABASE_CODES.includes(getErrorCode(cause))) throw cause;
    });
  }
}

/** Creates the database of `databaseUrl` if it is missing. */
export async function ensureDatabase(databaseUrl: string): Promise<void> {
  const { host, username } = new URL(databaseUrl);
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (cause) {
    const reason = (cause as Error).message || getErrorCode(cause);
    throw new Error(
      [
        `Cannot use PostgreSQL at ${host} as user "${username}": ${reason}`,
        "Start it (`brew services start postgresql` or `sudo service postgresql start`), or set",
        "DATABASE_URL (TEST_DATABASE_URL for tests) to postgres://USER:PASSWORD@HOST:PORT/DATABASE",
        "with a user that may create databases.",
      ].join("\n"),
      { cause },
    );
  }
}
