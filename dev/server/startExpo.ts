import { type ChildProcess, spawn } from "node:child_process";
import path from "node:path";
import type { DevConfig } from "./getDevConfig";

/** Starts Metro on the dev/ project. Only its errors reach the terminal. */
export function startExpo(config: DevConfig, expoArguments: string[]): ChildProcess {
  const { host, previewPort } = config;
  return spawn(
    process.execPath,
    [
      // Fast Refresh needs Promise.withResolvers, which Node 20 lacks.
      `--require=${require.resolve("core-js/actual/promise/with-resolvers")}`,
      "--dns-result-order=ipv4first",
      require.resolve("expo/bin/cli"),
      "start",
      "--dev-client",
      `--port=${previewPort}`,
      ...(host === "127.0.0.1" ? ["--localhost"] : []),
      ...expoArguments,
    ],
    {
      cwd: path.dirname(__dirname),
      stdio: ["ignore", "ignore", "inherit"],
      env: {
        ...process.env,
        // With CI set, Metro would stop watching files.
        CI: "false",
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_NO_TYPESCRIPT_SETUP: "1",
      },
    },
  );
}
