import { fork } from "node:child_process";
import { once } from "node:events";

/** Starts the real server on a temporary database, with a manual clock and the straight-line router. */
export async function startServerProcess() {
  const child = fork("test/support/serve-app-tests.ts", {
    cwd: "server",
    execArgv: ["--import", "tsx"],
  });
  const exit = once(child, "exit");
  const [url] = await Promise.race([once(child, "message"), exit]);
  if (typeof url !== "string") throw new Error(`The test server exited with code ${url}`);

  return {
    url,
    async stop() {
      child.disconnect();
      await exit;
    },
  };
}
