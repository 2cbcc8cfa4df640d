import smpp from "smpp";
import { listenOnPort } from "../../src/core/http/http-server";

const SYSTEM_ID = "pisca";
const PASSWORD = "p@ss:1";

/** Starts an SMPP server on loopback that checks the login and records each submitted message. */
export async function startSmppServer() {
  const messages: { destination: string; text: string }[] = [];
  const smppServer = smpp.createServer((session) => {
    session.on("error", () => session.destroy());
    session.on("unbind", (pdu) => session.send(pdu.response()));
    session.on("bind_transmitter", (pdu) => {
      const isAuthorized = pdu.system_id === SYSTEM_ID && pdu.password === PASSWORD;
      session.send(pdu.response({ command_status: isAuthorized ? 0 : smpp.ESME_RBINDFAIL }));
    });
    session.on("submit_sm", (pdu) => {
      messages.push({ destination: pdu.destination_addr, text: pdu.short_message.message });
      if (provider.submitStatus !== null) {
        session.send(pdu.response({ command_status: provider.submitStatus }));
      }
    });
  });
  const port = await listenOnPort(smppServer, 0, "127.0.0.1");

  const provider = {
    url: `smpp://${SYSTEM_ID}:${encodeURIComponent(PASSWORD)}@127.0.0.1:${port}`,
    messages,
    sessions: smppServer.sessions,
    /** The status of each submit_sm_resp; null withholds the response. */
    submitStatus: 0 as number | null,
    restart: () => listenOnPort(smppServer, port, "127.0.0.1"),
    /** Resolves once every client has closed its side too. */
    stop() {
      for (const session of smppServer.sessions) session.close();
      return new Promise((resolve) => smppServer.close(resolve));
    },
  };
  return provider;
}
