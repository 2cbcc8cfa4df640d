import smpp, { type Pdu, type Session } from "smpp";
import type { SmsSender } from "./sms-sender";

// A bind and a submission together stay within the app's request timeout of 10 s.
export const RESPONSE_TIMEOUT_MS = 4000;
const KEEP_ALIVE_INTERVAL_MS = 30_000;

/** Resolves when the provider accepts `command`. An error or a timeout closes the session. */
function sendCommand(session: Session, command: string, fields: object = {}): Promise<void> {
  return new Promise((resolve, reject) => {
    let closeReason = "lost its connection";
    const timer = setTimeout(() => {
      closeReason = `timed out after ${RESPONSE_TIMEOUT_MS} ms`;
      session.destroy();
    }, RESPONSE_TIMEOUT_MS);

    function settleCommand(failure?: string): void {
      clearTimeout(timer);
      session.off("error", handleError).off("close", handleClose);
      if (failure) reject(new Error(`SMPP ${command} ${failure}`));
      else resolve();
    }
    function handleError(error: Error): void {
      closeReason = `failed: ${error.message}`;
    }
    function handleClose(): void {
      settleCommand(closeReason);
    }

    session.on("error", handleError).on("close", handleClose);
    const isSent = session.send(new smpp.PDU(command, fields), ({ command_status: status }) =>
      settleCommand(status === 0 ? undefined : `returned status ${status}`),
    );
    if (!isSent) handleClose();
  });
}

function connectSession(url: string): Session {
  const session = smpp.connect({ url, auto_enquire_link_period: KEEP_ALIVE_INTERVAL_MS });
  // Each command in progress adds two listeners.
  session.setMaxListeners(Infinity);
  session.on("error", () => session.destroy());
  session.on("enquire_link", (pdu: Pdu) => session.send(pdu.response()));
  session.on("unbind", (pdu: Pdu) => {
    session.send(pdu.response());
    session.close();
  });
  return session;
}

async function bindTransmitter(session: Session, { username, password }: URL): Promise<Session> {
  try {
    await sendCommand(session, "bind_transmitter", {
      system_id: decodeURIComponent(username),
      password: decodeURIComponent(password),
    });
    return session;
  } catch (error) {
    session.destroy();
    throw error;
  }
}

/**
 * `url` is smpp://system_id:password@host:port, or ssmpp:// for TLS. All messages share one
 * session, which is bound on the first send and again on the first send after it was lost.
 */
export function createSmppSmsSender(
  url: string,
  sourceAddress: string,
): SmsSender & { close(): Promise<void> } {
  let boundSession: Promise<Session> | undefined;

  function getBoundSession(): Promise<Session> {
    boundSession ??= bindTransmitter(
      connectSession(url).on("close", () => (boundSession = undefined)),
      new URL(url),
    );
    return boundSession;
  }

  return {
    async send(phone, text) {
      await sendCommand(await getBoundSession(), "submit_sm", {
        source_addr: sourceAddress,
        dest_addr_ton: smpp.TON.INTERNATIONAL,
        dest_addr_npi: smpp.NPI.ISDN,
        destination_addr: phone.replace("+", ""),
        // The GSM alphabet lacks most Portuguese accents, and carriers treat Latin-1 inconsistently.
        data_coding: smpp.ENCODING.UCS2,
        short_message: Buffer.from(text, "utf16le").swap16(),
      });
    },
    async close() {
      const session = await boundSession;
      if (session) await sendCommand(session, "unbind").finally(() => session.destroy());
    },
  };
}
