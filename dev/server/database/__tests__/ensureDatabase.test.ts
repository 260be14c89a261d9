import { once } from "node:events";
import { createServer } from "node:net";
import { createTemporaryDatabase } from "@/dev/server/database/createTemporaryDatabase";
import { ensureDatabase, runStatement } from "@/dev/server/database/ensureDatabase";

it("keeps a database that exists", async () => {
  const { url, drop } = await createTemporaryDatabase();
  await runStatement(url, "CREATE TABLE kept ()");
  await ensureDatabase(url);

  await expect(runStatement(url, "TABLE kept").finally(drop)).resolves.toBeUndefined();
});

it("says what to do when PostgreSQL is unreachable", async () => {
  const server = createServer((socket) => socket.destroy()).listen(0, "127.0.0.1");
  await once(server, "listening");
  const url = `postgres://postgres@127.0.0.1:${server.address().port}/skerry_dev`;

  await expect(ensureDatabase(url).finally(() => server.close())).rejects.toThrow(
    /Cannot use PostgreSQL at 127\.0\.0\.1.*Start it.*DATABASE_URL/s,
  );
});
