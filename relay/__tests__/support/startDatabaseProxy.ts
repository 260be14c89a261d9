import { once } from "node:events";
import { connect, createServer } from "node:net";
import { pipeline } from "node:stream";

/** A TCP proxy to PostgreSQL that can drop and refuse connections, as a restarting server does. */
export async function startDatabaseProxy(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set();
  let isAvailable = true;

  const server = createServer((socket) => {
    if (!isAvailable) return socket.destroy();
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  url.host = `127.0.0.1:${server.address().port}`;

  function setAvailable(newValue) {
    isAvailable = newValue;
    if (!isAvailable) for (const socket of sockets) socket.destroy();
  }

  return {
    url: url.href,
    setAvailable,
    close() {
      setAvailable(false);
      server.close();
    },
  };
}
