import { connect, createServer, type Socket } from "node:net";
import getPort from "get-port";

export type CutPoint = "before the request" | "before the response";

/** A loopback TCP proxy, for HTTP and the socket alike, that can cut connections in one direction. */
export async function startFaultyProxy(serverUrl: string) {
  const sockets = new Set<Socket>();
  const state = { cutPoint: null as CutPoint | null, cutCount: 0 };

  function forwardData(source: Socket, target: Socket, direction: CutPoint) {
    sockets.add(source);
    source.on("error", () => source.destroy()).on("close", () => target.destroy());
    source.on("data", (data) => {
      if (state.cutPoint !== direction) return target.write(data);
      state.cutCount += 1;
      return source.destroy();
    });
  }

  const port = await getPort();
  const proxy = createServer((appSocket) => {
    const serverSocket = connect(Number(new URL(serverUrl).port), "127.0.0.1");
    forwardData(appSocket, serverSocket, "before the request");
    forwardData(serverSocket, appSocket, "before the response");
  }).listen(port, "127.0.0.1");

  return {
    url: `http://127.0.0.1:${port}`,
    state,
    stop() {
      proxy.close();
      for (const socket of sockets) socket.destroy();
    },
  };
}
