import {
  createIncomingRequest,
  createOnlineStubs,
  INCOMING_TIRE_CHANGE,
  INCOMING_TOW,
  LONGEST_JOB_DETAILS,
} from "@/test/fixtures/jobs";
import { PROFESSIONAL } from "@/test/fixtures/users";
import { NO_RESPONSE } from "@/test/support/fake-api";
import { goOffline, type Scene, tap } from "../scene";
import { waitForButton } from "../wait-for-button";

const user = PROFESSIONAL;
const api = createOnlineStubs(INCOMING_TOW);
const waitForAccept: Scene["prepare"] = (page) => waitForButton(page, "Aceitar");
const tapAccept: Scene["prepare"] = (page) => tap(page, "Aceitar");

export const scenes: Scene[] = [
  { name: "incoming", isMainFlow: true, user, api, prepare: waitForAccept },
  {
    name: "incoming-several",
    user,
    api: createOnlineStubs(INCOMING_TIRE_CHANGE, INCOMING_TOW),
    prepare: waitForAccept,
  },
  {
    name: "incoming-longest",
    user,
    api: createOnlineStubs(createIncomingRequest(LONGEST_JOB_DETAILS)),
    prepare: waitForAccept,
  },
  {
    name: "incoming-submitting",
    user,
    api: { ...api, "POST /incoming-requests/{id}/accept": NO_RESPONSE },
    prepare: tapAccept,
  },
  {
    name: "incoming-offer-sent",
    user,
    api,
    async prepare(page) {
      await tap(page, "Aceitar");
      await waitForButton(page, "Fechar");
    },
  },
  {
    name: "incoming-offline",
    user,
    api,
    async prepare(page) {
      await goOffline(page);
      await tap(page, "Aceitar");
    },
  },
  {
    name: "incoming-taken",
    user,
    api,
    prepare: (page) =>
      page.evaluate(
        (requestId) => window.preview.fakeRealtime.emit("request:taken", { requestId }),
        INCOMING_TOW.requestId,
      ),
  },
  { name: "incoming-empty", user, open: { name: "IncomingRequest" } },
];
