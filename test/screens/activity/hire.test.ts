import { screen } from "@testing-library/react-native";
import {
  CHEAPEST_OFFER,
  createHiredRequest,
  createRequestStubs,
  RATING_PAGE,
} from "@/test/fixtures/activity";
import { press } from "@/test/support/actions";
import {
  type ApiCall,
  type ApiStub,
  createErrorReply,
  NETWORK_ERROR,
  NO_RESPONSE,
} from "@/test/support/fake-api";
import { pressAndroidBack, settle } from "@/test/support/render-app";
import { renderOffers } from "@/test/support/render-request";

const HIRE_ROUTE = "POST /requests/{id}/hire";
const HIRED_REQUEST = createHiredRequest("hired");

async function openConfirmation(hireStub: ApiStub = HIRED_REQUEST) {
  const app = await renderOffers([CHEAPEST_OFFER], { [HIRE_ROUTE]: hireStub });
  await press("Hire Guincho Bandeirante");
  return app;
}

async function confirmHire() {
  await press("Confirm hire");
  await settle();
}

describe("hire", () => {
  it("sends nothing before the confirmation", async () => {
    const { api } = await openConfirmation();

    expect(api.listCalls(HIRE_ROUTE)).toEqual([]);
  });

  it("opens Tracking", async () => {
    await openConfirmation();

    await confirmHire();

    expect(screen.getByText("Arrives in 8 min")).toBeOnTheScreen();
  });

  it("gives a haptic", async () => {
    const { device } = await openConfirmation();

    await confirmHire();

    expect(device.feedback).toEqual(["success"]);
  });

  it("makes Android Back go to the Request tab, not to Offers", async () => {
    await openConfirmation();
    await confirmHire();

    await pressAndroidBack();

    expect(screen.getByRole("tab", { name: "Request" })).toBeSelected();
  });

  it("keeps the button busy until the response arrives", async () => {
    await openConfirmation(NO_RESPONSE);

    await confirmHire();

    expect(screen.getByRole("button", { name: "Confirm hire" })).toBeBusy();
  });

  it("says so when the offer has closed", async () => {
    await openConfirmation(createErrorReply("offer_unavailable"));

    await confirmHire();

    expect(screen.getByText("Offer no longer available")).toBeOnTheScreen();
  });

  it("removes an offer that has closed without waiting for a refetch", async () => {
    const { api } = await openConfirmation(createErrorReply("offer_unavailable"));
    api.stub({ "GET /requests/{id}/offers": NO_RESPONSE });

    await confirmHire();

    expect(screen.queryByText("R$230")).not.toBeOnTheScreen();
  });

  it("repeats the same hire after a lost response", async () => {
    const { api } = await openConfirmation(NETWORK_ERROR);
    await confirmHire();

    await confirmHire();

    const expectedCall = { body: { offerId: CHEAPEST_OFFER.id } };
    expect(api.listCalls(HIRE_ROUTE)).toMatchObject([expectedCall, expectedCall]);
  });

  it("opens Tracking without a retry when only the response was lost", async () => {
    const { api } = await openConfirmation(NETWORK_ERROR);
    api.stub(createRequestStubs(HIRED_REQUEST));

    await confirmHire();

    expect(screen.getByText("Arrives in 8 min")).toBeOnTheScreen();
  });

  it("does not queue a hire made offline", async () => {
    const { api, setOnline } = await openConfirmation();
    await setOnline(false);
    await confirmHire();

    await setOnline(true);

    expect(api.listCalls(HIRE_ROUTE)).toEqual([]);
  });
});

describe("opened offer", () => {
  async function openOffer(api = {}) {
    await renderOffers([CHEAPEST_OFFER], { [HIRE_ROUTE]: HIRED_REQUEST, ...api });
    await press(/Flatbed/);
    await settle();
  }

  it("shows the truck photos", async () => {
    await openOffer();

    expect(screen.getAllByRole("img", { name: /Truck photo/ })).toHaveLength(2);
  });

  it("shows the rating distribution", async () => {
    await openOffer();

    expect(screen.getByLabelText("5 stars: 181 ratings")).toBeOnTheScreen();
  });

  it("shows the comments", async () => {
    await openOffer();

    expect(screen.getByText("Chegou antes do previsto e cobrou o combinado.")).toBeOnTheScreen();
  });

  it("loads the next page of ratings", async () => {
    const [first, second] = RATING_PAGE.items;
    await openOffer({
      "GET /professionals/{id}/ratings": ({ query }: ApiCall) =>
        query.cursor
          ? { ...RATING_PAGE, items: [second] }
          : { ...RATING_PAGE, items: [first], nextCursor: "next" },
    });

    await press("Show more ratings");

    expect(await screen.findByText("Luciana")).toBeOnTheScreen();
  });

  it("can be hired even when the profile fails to load", async () => {
    await openOffer({ "GET /professionals/{id}": NETWORK_ERROR });

    await press("Hire for R$230");
    await confirmHire();

    expect(screen.getByText("Arrives in 8 min")).toBeOnTheScreen();
  });
});
