import { screen } from "@testing-library/react-native";
import { MINUTE_MS, SECOND_MS } from "@/constants/time";
import {
  CHEAPEST_OFFER,
  createClosedRequest,
  createCompletedRequest,
  createHiredRequest,
  createRequestStubs,
  createServiceRequest,
  REQUEST_ID,
  RESTARTED_REQUEST,
  TRACKING,
} from "@/test/fixtures/activity";
import { createTimestamp } from "@/test/fixtures/time";
import { DRIVER } from "@/test/fixtures/users";
import { press } from "@/test/support/actions";
import { advanceTime, changeAppState, renderApp, settle } from "@/test/support/render-app";
import {
  changeRequest,
  createDeferredReply,
  renderOffers,
  renderRequest,
} from "@/test/support/render-request";

const EN_ROUTE_REQUEST = createHiredRequest("en_route");
const ARRIVED_REQUEST = createHiredRequest("arrived");

describe("updates", () => {
  it("shows a new status after its socket event", async () => {
    const app = await renderRequest(EN_ROUTE_REQUEST);

    await changeRequest(app, ARRIVED_REQUEST);

    expect(screen.getByText("At your vehicle")).toBeOnTheScreen();
  });

  it("shows a new status within 10 s when its event is lost", async () => {
    const { api } = await renderRequest(EN_ROUTE_REQUEST);
    api.stub(createRequestStubs(ARRIVED_REQUEST));

    await advanceTime(10 * SECOND_MS);

    expect(screen.getByText("At your vehicle")).toBeOnTheScreen();
  });

  it("shows a status that changed while offline after reconnecting", async () => {
    const { api, setOnline } = await renderRequest(EN_ROUTE_REQUEST);
    await setOnline(false);
    api.stub(createRequestStubs(ARRIVED_REQUEST));

    await setOnline(true);

    expect(screen.getByText("At your vehicle")).toBeOnTheScreen();
  });

  it("does not poll without an active request", async () => {
    const { api } = await renderApp({ user: DRIVER });

    await advanceTime(30 * SECOND_MS);

    expect(api.listCalls("GET /me/active-request")).toHaveLength(1);
  });

  it("ignores a status event that is older than the cached request", async () => {
    const { api, emit } = await renderRequest(ARRIVED_REQUEST);
    const callCount = api.calls.length;

    await emit("request:status", { requestId: REQUEST_ID, status: "hired", version: 2 });

    expect(api.calls).toHaveLength(callCount);
  });

  it.each([
    ["an older status", createServiceRequest()],
    ["no active request", null],
  ])("stays on Tracking when a late response reports %s", async (_, request) => {
    const lateReply = createDeferredReply({ request });
    const { api } = await renderOffers([CHEAPEST_OFFER], {
      "POST /requests/{id}/hire": EN_ROUTE_REQUEST,
    });
    api.stub({ "GET /me/active-request": lateReply.stub });
    await changeAppState("background");
    await changeAppState("active");
    await press("Hire Guincho Bandeirante");
    await press("Confirm hire");
    api.stub({ "GET /requests/{id}": EN_ROUTE_REQUEST });

    await lateReply.send();

    expect(screen.getByText("Arrives in 8 min")).toBeOnTheScreen();
  });
});

describe("on another screen", () => {
  it("shows a new offer as a toast", async () => {
    const { emit } = await renderOffers([]);
    await press("Back");

    await emit("offer:new", CHEAPEST_OFFER);

    expect(
      screen.getByText("New offer: Guincho Bandeirante, R$230, arrives in 12 min"),
    ).toBeOnTheScreen();
  });

  it("shows a new status as a toast", async () => {
    const app = await renderRequest(EN_ROUTE_REQUEST);
    await press("Back");

    await changeRequest(app, ARRIVED_REQUEST);

    expect(screen.getByText("Your request: Arrived")).toBeOnTheScreen();
  });

  it("shows the professional's cancellation as a toast", async () => {
    const app = await renderRequest(EN_ROUTE_REQUEST);
    await press("Back");

    await changeRequest(app, RESTARTED_REQUEST);

    expect(screen.getByText("The professional cancelled")).toBeOnTheScreen();
  });

  it("opens Rate when the job is completed", async () => {
    const app = await renderRequest(ARRIVED_REQUEST);
    await press("Back");

    await changeRequest(app, createCompletedRequest());

    expect(screen.getByText("How was the service?")).toBeOnTheScreen();
  });

  it("does not interrupt a report when the job is completed", async () => {
    const app = await renderRequest(ARRIVED_REQUEST);
    await press("Report a problem");

    await changeRequest(app, createCompletedRequest());

    expect(screen.getByText("What went wrong?")).toBeOnTheScreen();
  });
});

describe("app start", () => {
  it("returns to the active request", async () => {
    await renderApp({ user: DRIVER, api: createRequestStubs(EN_ROUTE_REQUEST) });

    expect(screen.getByText("Arrives in 8 min")).toBeOnTheScreen();
  });

  it("invites a rating of a job that was completed while the app was closed", async () => {
    const { api, restart } = await renderRequest(EN_ROUTE_REQUEST);
    api.stub(createRequestStubs(createCompletedRequest()));

    await restart();

    expect(screen.getByText("How was the service?")).toBeOnTheScreen();
  });

  it("does not repeat a rating invitation that the driver skipped", async () => {
    const app = await renderRequest(EN_ROUTE_REQUEST);
    await changeRequest(app, createCompletedRequest());
    await press("Not now");

    await app.restart();

    expect(screen.getByRole("tab", { name: "Request" })).toBeSelected();
  });

  it("does not reopen a closed job that the driver has seen", async () => {
    const app = await renderRequest(ARRIVED_REQUEST);
    await changeRequest(app, createClosedRequest("reviewer", "Duplicate"));

    await app.restart();

    expect(screen.getByRole("tab", { name: "Request" })).toBeSelected();
  });
});

describe("app start with no signal", () => {
  const LAST_POSITION = { lat: -23.55, lng: -46.64 };

  beforeEach(async () => {
    const { emit, setOnline, restart } = await renderRequest(EN_ROUTE_REQUEST);
    await emit("pro:location", {
      ...TRACKING,
      ...LAST_POSITION,
      requestId: REQUEST_ID,
      at: createTimestamp(),
    });
    await setOnline(false);
    jest.setSystemTime(Date.now() + 3 * MINUTE_MS);
    await restart();
    await settle();
  });

  it.each(["You're offline", "R$230", "GUI2C40", "Position updated 3 min ago"])(
    "shows %s",
    (text) => {
      expect(screen.getByText(text)).toBeOnTheScreen();
    },
  );

  it("shows the call button", () => {
    expect(screen.getByRole("button", { name: "Call" })).toBeEnabled();
  });

  it("shows the truck at its last position", () => {
    expect(screen.getByTestId("marker-truck")).toHaveProp("coordinates", LAST_POSITION);
  });
});
