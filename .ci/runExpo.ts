import { execFileSync } from "node:child_process";

export function runExpo(expoArguments: string[]): void {
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...expoArguments], {
    stdio: ["ignore", "ignore", "inherit"],
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
}
