import { fork } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { createInterface } from "node:readline";
import { buildRelay } from "@/relay/build/buildRelay";
import { waitUntil } from "./waitUntil";

function buildVariables({ config: { apns, providers, databaseUrl }, clock }) {
  const { host, port, keyId, privateKey, caCertificate } = apns.endpoints.sandbox;
  return {
    CLOCK_OFFSET_MS: String(clock.offsetMs$.value),
    DATABASE_URL: databaseUrl,
    PORT: "0",
    MAX_REQUESTS_PER_MINUTE: "100000",
    APNS_TEAM_ID: apns.teamId,
    APNS_BUNDLE_ID: apns.bundleId,
    APNS_CONNECTIONS: "1",
    APNS_CA_CERTIFICATE: caCertificate,
    APNS_SANDBOX_URL: `https://${host}:${port}`,
    APNS_SANDBOX_KEY_ID: keyId,
    APNS_SANDBOX_KEY: privateKey,
    COINBASE_URL: providers.coinbaseUrl,
    COINBASE_WEB_SOCKET_URL: providers.coinbaseWebSocketUrl,
    YAHOO_URL: providers.yahooUrl,
    NEWS_FEEDS: "[]",
  };
}

/**
 * Builds the relay into a directory without node_modules, and returns a function that starts it as
 * a process. Call this before `setUpEnvironment`, so that the processes stop before the fakes.
 */
export function setUpRelayProcesses() {
  let outputDirectory = "";
  let relays = [];

  beforeAll(async () => {
    outputDirectory = await mkdtemp(path.join(tmpdir(), "skerry-relay-"));
    await buildRelay(outputDirectory);
  });
  afterEach(async () => {
    await Promise.all(relays.map((relay) => relay.sendSignal("SIGKILL")));
    relays = [];
  });
  afterAll(() => rm(outputDirectory, { recursive: true }));

  return async function startRelayProcess(environment, variables = {}) {
    const child = fork(path.join(outputDirectory, "main.js"), {
      execArgv: ["--require", path.join(__dirname, "shiftClock.cjs")],
      env: { ...buildVariables(environment), ...variables },
      stdio: ["ignore", "pipe", "inherit", "ipc"],
    });
    const clockSubscription = environment.clock.offsetMs$.subscribe((offset) => child.send(offset));
    const exit = once(child, "close");
    const logLines = [];
    createInterface(child.stdout).on("line", (line) => logLines.push(line));

    const relay = {
      logLines,
      findLogEntry: (message) => logLines.map(JSON.parse).find(({ msg }) => msg === message),
      /** Resolves to the exit code. */
      async sendSignal(signal) {
        clockSubscription.unsubscribe();
        child.kill(signal);
        return (await exit)[0];
      },
    };
    relays.push(relay);
    const { url } = await waitUntil(() => relay.findLogEntry("listening"));
    return { ...relay, url };
  };
}
