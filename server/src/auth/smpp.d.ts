// The smpp package ships no types. These cover the part that the sender and its tests use.
declare module "smpp" {
  import type { EventEmitter } from "node:events";
  import type { Server } from "node:net";

  export interface Pdu {
    command_status: number;
    response(): Pdu;
  }

  export interface Session extends EventEmitter {
    /** Returns false when the connection is closed. */
    send(pdu: Pdu, onResponse?: (response: Pdu) => void): boolean;
    close(): void;
    destroy(): void;
  }

  const smpp: {
    connect(options: { url: string; auto_enquire_link_period: number }): Session;
    createServer(onSession: (session: Session) => void): Server & { sessions: Session[] };
    PDU: new (command: string, fields: object) => Pdu;
    ENCODING: { UCS2: number };
    TON: { INTERNATIONAL: number };
    NPI: { ISDN: number };
    ESME_RBINDFAIL: number;
    ESME_RTHROTTLED: number;
  };
  export default smpp;
}
