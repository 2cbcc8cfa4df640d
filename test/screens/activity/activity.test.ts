import { screen } from "@testing-library/react-native";
import {
  createCompletedRequest,
  createDetailSetup,
  createHiredRequest,
  createRequestStubs,
  EXPIRED_REQUEST,
  RESTARTED_REQUEST,
} from "@/test/fixtures/activity";
import { DROPOFF_POSITION } from "@/test/fixtures/routes";
import { DRIVER } from "@/test/fixtures/users";
import { press } from "@/test/support/actions";
import { type ApiCall, type ApiStubs, createPage, NETWORK_ERROR } from "@/test/support/fake-api";
import { renderApp } from "@/test/support/render-app";

const COMPLETED_REQUEST = createCompletedRequest();

function renderActivity(api: ApiStubs = {}) {
  return renderApp({ user: DRIVER, api, open: { name: "Activity" } });
}

describe("list", () => {
  it("leads to the Request tab when it is empty", async () => {
    await renderActivity();

    await press("Request help");

    expect(screen.getByRole("tab", { name: "Request" })).toBeSelected();
  });

  it.each(["Completed", "R$230", /Mar 17, 2027/])("shows %s for a past request", async (text) => {
    await renderActivity(createRequestStubs(COMPLETED_REQUEST));

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it("loads the next page at the end of the list", async () => {
    await renderActivity({
      "GET /requests": ({ query }: ApiCall) =>
        query.cursor === "next"
          ? createPage([{ ...EXPIRED_REQUEST, id: "older-id" }])
          : createPage([COMPLETED_REQUEST], "next"),
    });

    expect(await screen.findByText("Expired")).toBeOnTheScreen();
  });

  it("renders only the rows near the viewport of 1,000", async () => {
    const requests = Array.from({ length: 1000 }, (_, index) => ({
      ...COMPLETED_REQUEST,
      id: `request-${index}`,
    }));

    await renderActivity({ "GET /requests": createPage(requests) });

    expect(screen.getAllByText("Completed").length).toBeLessThan(30);
  });

  it("opens an ongoing request on Tracking", async () => {
    await renderActivity(createRequestStubs(createHiredRequest("en_route")));

    await press(/Towing/);

    expect(await screen.findByText("Arrives in 8 min")).toBeOnTheScreen();
  });

  it("opens a past request on its detail", async () => {
    await renderActivity(createRequestStubs(COMPLETED_REQUEST));

    await press(/Towing/);

    expect(await screen.findByText("Timeline")).toBeOnTheScreen();
  });
});

describe("detail", () => {
  it.each([
    "Paid in cash",
    "Guincho Bandeirante",
    "Rua do Gasômetro, 600",
    "Fiat Argo 2021, prata",
    "Arrived at the pick-up",
  ])("shows %s", async (text) => {
    await renderApp(createDetailSetup(COMPLETED_REQUEST));

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it("names a drop-off that is a whole city once", async () => {
    const dropoff = { ...DROPOFF_POSITION, address: "Santo André", area: "Santo André" };

    await renderApp(createDetailSetup(createCompletedRequest({ dropoff })));

    expect(screen.getAllByText(/Santo André/)).toHaveLength(1);
  });

  it("names a professional's cancellation in the timeline", async () => {
    await renderApp(createDetailSetup(RESTARTED_REQUEST));

    expect(
      screen.getByText("The professional cancelled and the search restarted"),
    ).toBeOnTheScreen();
  });

  it("leads to Rate for a job with no rating", async () => {
    await renderApp(createDetailSetup(COMPLETED_REQUEST));

    await press("Rate this job");

    expect(await screen.findByText("How was the service?")).toBeOnTheScreen();
  });

  it("offers no report when nobody was hired", async () => {
    await renderApp(createDetailSetup(EXPIRED_REQUEST));

    expect(screen.queryByText("Report a problem")).not.toBeOnTheScreen();
  });

  it("loads on a retry after a failure", async () => {
    const { api } = await renderApp(
      createDetailSetup(COMPLETED_REQUEST, { "GET /requests/{id}": NETWORK_ERROR }),
    );
    api.stub(createRequestStubs(COMPLETED_REQUEST));

    await press("Retry");

    expect(await screen.findByText("Paid in cash")).toBeOnTheScreen();
  });
});
