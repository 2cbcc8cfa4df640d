import { screen } from "@testing-library/react-native";
import { SEARCH_DEBOUNCE_MS } from "@/hooks/use-search-text";
import { EXACT_PLACE, NEARBY_POSITION } from "@/test/fixtures/request";
import { PICKUP_POSITION } from "@/test/fixtures/routes";
import { press, typeText } from "@/test/support/actions";
import { type ApiStubs, createPage, NETWORK_ERROR } from "@/test/support/fake-api";
import { tapMap } from "@/test/support/map-actions";
import { advanceTime, pressAndroidBack, settle } from "@/test/support/render-app";
import {
  openRequestFlow,
  pressAndSettle,
  SEARCH_LABEL,
  searchAddress,
  sendRequest,
} from "@/test/support/request-flow";

async function openSearch(api?: ApiStubs) {
  const app = await openRequestFlow("jump", { api });
  await press(SEARCH_LABEL);
  return app;
}

async function chooseResult(name: RegExp) {
  const app = await openSearch();
  await searchAddress("bras");
  await press(name);
  return app;
}

describe("search", () => {
  it("makes one call, near the pin, when the typing pauses", async () => {
    const { api } = await openSearch();

    await typeText(SEARCH_LABEL, "bras");
    await advanceTime(SEARCH_DEBOUNCE_MS);
    await settle();

    expect(api.listCalls("GET /geocoding/search")).toMatchObject([
      { query: { query: "bras", lat: String(PICKUP_POSITION.lat) } },
    ]);
  });

  it("says when nothing matches", async () => {
    await openSearch({ "GET /geocoding/search": createPage([]) });

    await searchAddress("xyzw");

    expect(screen.getByText("No places found")).toBeOnTheScreen();
  });

  it("leads to the map when nothing matches", async () => {
    await openSearch({ "GET /geocoding/search": createPage([]) });
    await searchAddress("xyzw");

    await press("Choose on the map");

    expect(screen.getByTestId("map")).toBeOnTheScreen();
  });

  it("says that an unknown street was not found", async () => {
    await openSearch();

    await searchAddress("viela das flores 12");

    expect(screen.getByRole("button", { name: /^Viela das Flores/ })).toHaveTextContent(
      /Address not found/,
    );
  });

  it("keeps the last results when a call fails", async () => {
    const { api } = await openSearch();
    await searchAddress("gas");
    api.stub({ "GET /geocoding/search": NETWORK_ERROR });

    await searchAddress("gasometro");

    expect(screen.getByText("Rua do Gasômetro, 600")).toBeOnTheScreen();
  });

  it("offers a retry when a call fails", async () => {
    const { api } = await openSearch();
    await searchAddress("gas");
    api.stub({ "GET /geocoding/search": NETWORK_ERROR });

    await searchAddress("gasometro");

    expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen();
  });

  it("ignores a late reply to earlier text", async () => {
    const replyLate = () => new Promise((resolve) => setTimeout(resolve, 2000, createPage([])));
    const { api } = await openSearch({ "GET /geocoding/search": replyLate });
    await searchAddress("gaz");
    api.stub({ "GET /geocoding/search": createPage([EXACT_PLACE]) });
    await searchAddress("gasometro");

    await advanceTime(2500);

    expect(screen.getByText("Rua do Gasômetro, 600")).toBeOnTheScreen();
  });

  it("closes on Android Back", async () => {
    await openSearch();

    await pressAndroidBack();

    expect(screen.getByTestId("map")).toBeOnTheScreen();
  });
});

describe("approximate result", () => {
  it("is not used before the pin is confirmed", async () => {
    await chooseResult(/^Mooca/);

    await pressAndSettle("Confirm pick-up");

    expect(screen.getByText("Is the pin in the right spot?")).toBeOnTheScreen();
  });

  it("is used once the pin is confirmed", async () => {
    await chooseResult(/^Mooca/);
    await press("Confirm pick-up");

    await pressAndSettle("Yes, it's here");

    expect(screen.getByText("Check and send")).toBeOnTheScreen();
  });

  it("keeps an unknown street as typed when the pin is adjusted", async () => {
    const { api } = await chooseResult(/^Viela das Flores/);

    await tapMap(NEARBY_POSITION);
    await press("Confirm pick-up");

    expect(await sendRequest(api)).toMatchObject({
      pickup: { ...NEARBY_POSITION, address: "Viela das Flores, 12" },
    });
  });
});
