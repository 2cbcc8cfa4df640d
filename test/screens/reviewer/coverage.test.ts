import { screen } from "@testing-library/react-native";
import { SECOND_MS } from "@/constants/time";
import { createCoverageCity } from "@/test/fixtures/coverage";
import { createReviewAction } from "@/test/fixtures/reviewer";
import { REVIEWER } from "@/test/fixtures/users";
import { pasteText, press } from "@/test/support/actions";
import { type ApiCall, type ApiStubs, createPage, NETWORK_ERROR } from "@/test/support/fake-api";
import { advanceTime, renderApp, settle } from "@/test/support/render-app";

const CITIES_ROUTE = "GET /coverage/cities";
const CITY_ROUTE = "PUT /coverage/cities/4202404";
const STATE_ROUTE = "PUT /coverage/states/SC";
const COVERED_CITY = createCoverageCity({
  isActive: true,
  latestAction: createReviewAction("coverage_enabled"),
});

function openCoverage(api: ApiStubs = {}) {
  return renderApp({
    user: REVIEWER,
    open: { name: "Coverage" },
    api: {
      [CITIES_ROUTE]: createPage([createCoverageCity()]),
      [CITY_ROUTE]: COVERED_CITY,
      [STATE_ROUTE]: {},
      ...api,
    },
  });
}

async function openState(api?: ApiStubs) {
  const app = await openCoverage(api);
  await press(/Santa Catarina/);
  await settle();
  return app;
}

async function toggleCity(api?: ApiStubs) {
  const app = await openState(api);
  await press("Blumenau – SC", "switch");
  await settle();
  return app;
}

describe("the lists", () => {
  it("shows the 27 states with their counts", async () => {
    await openCoverage();

    expect(
      screen.getAllByRole("button", { name: /\d+ of \d+ (city|cities) covered/ }),
    ).toHaveLength(27);
  });

  it("totals the covered cities", async () => {
    await openCoverage();

    expect(screen.getByText("2,073 of 5,570 cities covered")).toBeOnTheScreen();
  });

  it.each([
    ["every state", openCoverage, { query: "blu" }],
    ["the open state", openState, { query: "blu", state: "SC" }],
  ])("searches the cities of %s", async (_, openScreen, expectedQuery) => {
    const { api } = await openScreen();

    await pasteText("Search for a city", " blu ");
    await advanceTime(SECOND_MS);
    await settle();

    expect(api.listCalls(CITIES_ROUTE).at(-1)?.query).toEqual(expectedQuery);
  });

  it("renders only the first rows of 5,570 cities", async () => {
    const cities = Array.from({ length: 5570 }, (_, index) =>
      createCoverageCity({ ibgeCode: String(index) }),
    );

    await openState({ [CITIES_ROUTE]: createPage(cities) });

    expect(screen.getAllByRole("switch").length).toBeLessThan(30);
  });

  it("loads the next page at the end of the list", async () => {
    const lastPage = createPage([createCoverageCity({ ibgeCode: "4219507", city: "Xanxerê" })]);

    await openState({
      [CITIES_ROUTE]: ({ query }: ApiCall) =>
        query.cursor ? lastPage : createPage([createCoverageCity()], "4202404"),
    });

    expect(await screen.findByText("Xanxerê – SC")).toBeOnTheScreen();
  });
});

describe("a city's switch", () => {
  it("sends the change", async () => {
    const { api } = await toggleCity();

    expect(api.listCalls(CITY_ROUTE)).toMatchObject([{ body: { isActive: true } }]);
  });

  it("shows who made the change", async () => {
    await toggleCity();

    expect(screen.getByText(/^Coverage turned on · Paulo Nunes/)).toBeOnTheScreen();
  });

  it("stays off when the change fails", async () => {
    await toggleCity({ [CITY_ROUTE]: NETWORK_ERROR });

    expect(screen.getByRole("switch", { name: "Blumenau – SC" })).not.toBeChecked();
  });
});

describe("a whole state", () => {
  it("changes nothing before the confirmation", async () => {
    const { api } = await openState();

    await press("Whole state", "switch");
    await screen.findByText("Turn on Santa Catarina?");

    expect(api.listCalls(STATE_ROUTE)).toEqual([]);
  });

  it("shows its cities as covered once it is turned on", async () => {
    const { api } = await openState();
    api.stub({ [CITIES_ROUTE]: createPage([COVERED_CITY]) });

    await press("Whole state", "switch");
    await press("Yes, turn all on");
    await settle();

    expect(screen.getByRole("switch", { name: "Blumenau – SC" })).toBeChecked();
  });

  it("can be turned off while it is partly covered", async () => {
    const { api } = await openState();

    await press("Turn off every city");
    await press("Yes, turn all off");
    await settle();

    expect(api.listCalls(STATE_ROUTE)).toMatchObject([{ body: { isActive: false } }]);
  });
});
