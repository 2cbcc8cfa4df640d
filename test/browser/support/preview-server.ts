import { execFileSync } from "node:child_process";
import { createServer } from "node:http";
import getPort from "get-port";
import sirv from "sirv";

/** Exports the preview and serves it on a free loopback port. */
export async function startPreview() {
  execFileSync("npx", ["expo", "export", "--platform", "web"], { cwd: "dev/preview" });
  const port = await getPort();
  const server = createServer(sirv("dev/preview/dist")).listen(port, "127.0.0.1");
  return { url: `http://127.0.0.1:${port}`, stop: () => void server.close() };
}
