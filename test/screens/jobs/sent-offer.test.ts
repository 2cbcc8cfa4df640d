import { screen } from "@testing-library/react-native";
import { MINUTE_MS } from "@/constants/time";
import {
  createIncomingRequest,
  createOnlineStubs,
  INCOMING_TIRE_CHANGE,
  INCOMING_TOW,
  INSTANT_QUOTE,
  SENT_OFFER,
} from "@/test/fixtures/jobs";
import { press } from "@/test/support/actions";
import { createErrorReply, NETWORK_ERROR, NO_RESPONSE } from "@/test/support/fake-api";
import { advanceTime, settle } from "@/test/support/render-app";
import { pressAfterTapLock, renderRequests } from "@/test/support/render-job";

const ACCEPT_ROUTE = "POST /incoming-requests/{id}/accept";
const OFFERED_TOW = createIncomingRequest({ offer: SENT_OFFER });
const NOT_CHOSEN_MESSAGE = "The search ended and your offer wasn't chosen.";

describe("Accept", () => {
  it("shows the offer as sent", async () => {
    await renderRequests(INCOMING_TOW);

    await pressAfterTapLock("Accept");

    expect(screen.getByText("Offer sent")).toBeOnTheScreen();
  });

  it("is busy until the server answers", async () => {
    const { api } = await renderRequests(INCOMING_TOW);
    api.stub({ [ACCEPT_ROUTE]: NO_RESPONSE });

    await pressAfterTapLock("Accept");

    expect(screen.getByRole("button", { name: "Accept" })).toBeBusy();
  });

  it("can be retried after a network error", async () => {
    const { api } = await renderRequests(INCOMING_TOW);
    api.stub({ [ACCEPT_ROUTE]: NETWORK_ERROR });
    await pressAfterTapLock("Accept");
    api.stub({ [ACCEPT_ROUTE]: SENT_OFFER });

    await pressAfterTapLock("Accept");

    expect(screen.getByText("Offer sent")).toBeOnTheScreen();
  });

  it("finds the offer when only the response was lost", async () => {
    const { api } = await renderRequests(INCOMING_TOW);
    api.stub({ ...createOnlineStubs(OFFERED_TOW), [ACCEPT_ROUTE]: NETWORK_ERROR });

    await pressAfterTapLock("Accept");

    expect(screen.getByText("Offer sent")).toBeOnTheScreen();
  });

  it("is not queued while offline", async () => {
    const { api, setOnline } = await renderRequests(INCOMING_TOW);
    await setOnline(false);
    await pressAfterTapLock("Accept");

    await setOnline(true);

    expect(api.listCalls(ACCEPT_ROUTE)).toEqual([]);
  });

  it("says when the request has closed meanwhile", async () => {
    const { api } = await renderRequests(INCOMING_TOW);
    api.stub({ ...createOnlineStubs(), [ACCEPT_ROUTE]: createErrorReply("invitation_closed") });

    await pressAfterTapLock("Accept");

    expect(screen.getByText("This request is no longer available.")).toBeOnTheScreen();
  });

  it("leads on to the next request", async () => {
    await renderRequests(INCOMING_TOW, INCOMING_TIRE_CHANGE);

    await pressAfterTapLock("Accept", "See next request");

    expect(screen.getByText("New request · Tire change")).toBeOnTheScreen();
  });
});

describe("Decline", () => {
  it("hides the request", async () => {
    await renderRequests(INCOMING_TOW);

    await pressAfterTapLock("Decline");

    expect(screen.queryByRole("timer")).not.toBeOnTheScreen();
  });
});

describe("a sent offer", () => {
  it("outlasts the countdown to answer", async () => {
    await renderRequests(OFFERED_TOW);

    await advanceTime(MINUTE_MS);

    expect(screen.getByText("Offer sent")).toBeOnTheScreen();
  });

  it("says on its screen that another was hired", async () => {
    const { emit } = await renderRequests(INCOMING_TOW);
    await pressAfterTapLock("Accept");

    await emit("request:taken", OFFERED_TOW);

    expect(screen.getByText(NOT_CHOSEN_MESSAGE)).toBeOnTheScreen();
  });

  it("says on a tab that another was hired", async () => {
    const { emit } = await renderRequests(OFFERED_TOW);

    await emit("request:taken", OFFERED_TOW);

    expect(screen.getByText(NOT_CHOSEN_MESSAGE)).toBeOnTheScreen();
  });

  it("is removed on going offline", async () => {
    await renderRequests(OFFERED_TOW);

    await press("Online", "switch");
    await settle();

    expect(screen.queryByText("Offer sent")).not.toBeOnTheScreen();
  });
});

describe("an instant quote", () => {
  it("sounds the alert", async () => {
    const { device, emit } = await renderRequests();

    await emit("request:incoming", INSTANT_QUOTE);

    expect(device.feedback).toEqual(["alert"]);
  });

  it("is marked on the Jobs tab", async () => {
    await renderRequests(INSTANT_QUOTE);

    expect(screen.getByText("Instant quote")).toBeOnTheScreen();
  });

  it("can be withdrawn", async () => {
    const { api } = await renderRequests(INSTANT_QUOTE);
    await press("Withdraw offer");

    await press("Yes, withdraw");
    await settle();

    expect(api.listCalls("POST /incoming-requests/request-id/decline")).toHaveLength(1);
  });
});
