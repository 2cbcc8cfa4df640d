import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { vi } from "vitest";

const START_TIMEOUT_MS = 60_000;

/** A production configuration on loopback, with free ports and no variable of the developer's. */
export function createProductionEnvironment(databaseUrl: string, smppUrl: string) {
  return {
    PATH: process.env.PATH,
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: "https://pisca.example.com",
    HASH_SECRET: "a-secret-for-the-tests-of-the-build",
    SMPP_URL: smppUrl,
    LISTEN_HOST: "127.0.0.1",
    PORT: "0",
    METRICS_PORT: "0",
    npm_config_update_notifier: "false",
  };
}

/** Starts a built server and resolves once it has logged its ports. */
export async function startServerProcess(
  command: string,
  commandArguments: string[],
  options: { cwd: string; env: NodeJS.ProcessEnv },
) {
  const child = spawn(command, commandArguments, {
    ...options,
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exit = once(child, "close");
  const logEntries: { level: number; msg: string; port: number; metricsPort: number }[] = [];
  createInterface(child.stdout).on("line", (line) => logEntries.push(JSON.parse(line)));

  const { port, metricsPort } = await vi.waitUntil(
    () => logEntries.find((entry) => entry.msg === "Server started"),
    START_TIMEOUT_MS,
  );
  return {
    port,
    metricsPort,
    logEntries,
    /** Returns the exit code, or the signal that killed the process. */
    async stop(signal: NodeJS.Signals = "SIGTERM") {
      child.kill(signal);
      const [exitCode, exitSignal] = await exit;
      return exitCode ?? exitSignal;
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
