import { screen } from "@testing-library/react-native";
import { SECOND_MS } from "@/constants/time";
import {
  CANCELLED_REQUEST,
  CHEAPEST_OFFER,
  createClosedRequest,
  createHiredRequest,
  createRequestStubs,
  createServiceRequest,
  EXPIRED_REQUEST,
} from "@/test/fixtures/activity";
import { createTimestamp } from "@/test/fixtures/time";
import { pasteText, press } from "@/test/support/actions";
import { createErrorReply } from "@/test/support/fake-api";
import { advanceTime, settle } from "@/test/support/render-app";
import { changeRequest, renderOffers, renderRequest } from "@/test/support/render-request";

describe("expiry", () => {
  const RETRY_ROUTE = "POST /requests/{id}/retry";
  const RETRY_STUBS = { [RETRY_ROUTE]: createServiceRequest({ version: 3 }) };

  it.each([
    ["No professionals available; retry or widen radius", []],
    ["Time to hire ran out", [CHEAPEST_OFFER]],
  ])("shows %s, depending on whether there were offers", async (expectedTitle, offers) => {
    const app = await renderOffers(offers);

    await changeRequest(app, EXPIRED_REQUEST);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it.each([
    ["Retry", 30],
    ["Widen to 60 km", 60],
  ])("%s searches within %i km", async (label, radiusKm) => {
    const { api } = await renderRequest(EXPIRED_REQUEST, RETRY_STUBS);

    await press(label);

    expect(api.listCalls(RETRY_ROUTE)).toMatchObject([{ body: { radiusKm } }]);
  });

  it("shows the pick-up that a retry repeats", async () => {
    await renderRequest(EXPIRED_REQUEST);

    expect(screen.getByText("Rua Treze de Maio, 820")).toBeOnTheScreen();
  });

  it("returns to the search after a retry", async () => {
    await renderRequest(EXPIRED_REQUEST, RETRY_STUBS);

    await press("Retry");

    expect(await screen.findByText("Looking for professionals")).toBeOnTheScreen();
  });

  it("shows why a retry failed", async () => {
    await renderRequest(EXPIRED_REQUEST, { [RETRY_ROUTE]: createErrorReply("not_covered") });

    await press("Retry");

    expect(await screen.findByText("Not yet covered here")).toBeOnTheScreen();
  });

  it("does not offer to widen the widest radius", async () => {
    await renderRequest({ ...EXPIRED_REQUEST, searchRadiusKm: 100, nextSearchRadiusKm: null });

    expect(screen.queryByRole("button", { name: /Widen/ })).not.toBeOnTheScreen();
  });
});

describe("cancellation", () => {
  const CANCEL_ROUTE = "POST /requests/{id}/cancel";

  async function cancelRequest() {
    await press(/^Cancel request/);
    await press("Yes, cancel");
    await settle();
  }

  it.each([createServiceRequest(), createHiredRequest("hired"), createHiredRequest("en_route")])(
    "cancels at $status",
    async (request) => {
      await renderRequest(request, { [CANCEL_ROUTE]: CANCELLED_REQUEST });

      await cancelRequest();

      expect(screen.getByText("Request cancelled")).toBeOnTheScreen();
    },
  );

  it.each(["arrived", "in_service"] as const)("is not offered at %s", async (status) => {
    await renderRequest(createHiredRequest(status));

    expect(screen.queryByRole("button", { name: "Cancel request" })).not.toBeOnTheScreen();
  });

  it("gives the reason when the professional arrived meanwhile", async () => {
    const { api } = await renderRequest(createHiredRequest("en_route"), {
      [CANCEL_ROUTE]: createErrorReply("cancellation_not_allowed"),
    });
    api.stub(createRequestStubs(createHiredRequest("arrived")));

    await cancelRequest();

    expect(
      screen.getByText(/can't be cancelled once the professional has arrived/),
    ).toBeOnTheScreen();
  });

  it("leads back to the Request tab", async () => {
    await renderRequest(createServiceRequest(), { [CANCEL_ROUTE]: CANCELLED_REQUEST });
    await cancelRequest();

    await press("Back to start");

    expect(screen.getByRole("tab", { name: "Request" })).toBeSelected();
  });
});

describe("stalled job", () => {
  const CLOSE_ROUTE = "POST /requests/{id}/close";

  function renderStalledJob(closableAfterMs = 0) {
    return renderRequest(
      createHiredRequest("arrived", { closableAt: createTimestamp(closableAfterMs) }),
      { [CLOSE_ROUTE]: createClosedRequest("driver", "The truck left") },
    );
  }

  it("cannot be closed before closableAt", async () => {
    await renderStalledJob(3 * SECOND_MS);

    expect(screen.queryByText("Close stalled job")).not.toBeOnTheScreen();
  });

  it("can be closed once closableAt passes", async () => {
    await renderStalledJob(3 * SECOND_MS);

    await advanceTime(4 * SECOND_MS);

    expect(screen.getByText("Close stalled job")).toBeOnTheScreen();
  });

  it("requires a reason", async () => {
    await renderStalledJob();
    await press("Close stalled job");

    await press("Close now");

    expect(await screen.findByText("Fill in this field.")).toBeOnTheScreen();
  });

  it("sends the reason", async () => {
    const { api } = await renderStalledJob();
    await press("Close stalled job");
    await pasteText("Reason", "The truck left");

    await press("Close now");
    await settle();

    expect(api.listCalls(CLOSE_ROUTE)).toMatchObject([{ body: { reason: "The truck left" } }]);
  });

  it.each([
    ["professional", "Closed by the professional"],
    ["reviewer", "Closed by the Pisca team"],
  ] as const)("says that the %s closed it, and why", async (role, expectedTitle) => {
    const app = await renderStalledJob();

    await changeRequest(app, createClosedRequest(role, "The winch broke"));

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByText("The winch broke")).toBeOnTheScreen();
  });
});
