import { fork } from "node:child_process";
import { once } from "node:events";
import axios from "axios";

/** Starts the real server on a temporary database, with the straight-line router and a movable clock. */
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
    reset: () => axios.post(`${url}/test/reset`),
    advanceClock: (durationMs: number) => axios.post(`${url}/test/advance-clock/${durationMs}`),
    createReviewer: (phone: string) => axios.post(`${url}/test/reviewers/${phone}`),
    async readVerificationCode(phone: string): Promise<string> {
      const { data } = await axios.get(`${url}/dev/sms`, { params: { phone } });
      return data.text.match(/\d{6}/)[0];
    },
    async stop() {
      child.disconnect();
      await exit;
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
