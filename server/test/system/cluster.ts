import { connect, createServer } from "node:net";
import { pipeline } from "node:stream";
import { listenOnPort } from "../../src/core/http/http-server";
import { startServerProcess } from "./server-process";

const HOST = "127.0.0.1";

/** Starts two processes of the build behind a round-robin TCP proxy that has no health check. */
export async function startCluster(environment: NodeJS.ProcessEnv) {
  const startInstance = () =>
    startServerProcess(process.execPath, ["main.js"], { cwd: "dist", env: environment });
  const instances = await Promise.all([startInstance(), startInstance()]);
  const processes = [...instances];

  const proxy = createServer((client) => {
    const [{ port }] = instances;
    instances.reverse();
    // The client sees a failure of the instance as a closed connection.
    pipeline(client, connect(port, HOST), client, () => undefined);
  });

  return {
    url: `http://${HOST}:${await listenOnPort(proxy, 0, HOST)}`,
    listLogEntries: () => processes.flatMap((instance) => instance.logEntries),

    async killAndReplaceInstance() {
      const [killedInstance] = instances;
      await killedInstance.stop("SIGKILL");
      const replacement = await startInstance();
      instances[instances.indexOf(killedInstance)] = replacement;
      processes.push(replacement);
    },

    /** Returns how each process ended, the killed ones included. */
    stop() {
      proxy.close();
      return Promise.all(processes.map((instance) => instance.stop()));
    },
  };
}

export type Cluster = Awaited<ReturnType<typeof startCluster>>;
