import { screen } from "@testing-library/react-native";
import { createCompletedRequest, createDetailSetup } from "@/test/fixtures/activity";
import { press } from "@/test/support/actions";
import { FakeMapView } from "@/test/support/fake-map-view";
import { renderApp } from "@/test/support/render-app";

jest.mock("@/test/support/fake-map-view", () => ({ FakeMapView: jest.fn() }));

function renderCrashedScreen() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, "error").mockImplementation(() => undefined);
  jest.mocked(FakeMapView).mockImplementation(() => {
    throw new Error("The map failed to render");
  });
  return renderApp(createDetailSetup(createCompletedRequest()));
}

it("keeps the socket open", async () => {
  const { realtime } = await renderCrashedScreen();

  expect(realtime.isConnected()).toBe(true);
});

it("renders the screen again on Retry", async () => {
  await renderCrashedScreen();
  jest.mocked(FakeMapView).mockReset();

  await press("Retry");

  expect(screen.getByText("Paid in cash")).toBeOnTheScreen();
});

it("returns to the previous screen on Back", async () => {
  await renderCrashedScreen();

  await press("Back");

  expect(screen.getByRole("tab", { name: "Request" })).toBeSelected();
});
