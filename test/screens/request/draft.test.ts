import { screen } from "@testing-library/react-native";
import { DAY_MS } from "@/constants/time";
import { NEARBY_POSITION } from "@/test/fixtures/request";
import { DROPOFF_POSITION, PICKUP_POSITION } from "@/test/fixtures/routes";
import { pasteText, press } from "@/test/support/actions";
import { getPinPosition, tapMap } from "@/test/support/map-actions";
import { changeAppState } from "@/test/support/render-app";
import {
  openDetailsStep,
  openDropoffStep,
  openRequestFlow,
  pressAndSettle,
  SEARCH_LABEL,
  searchAddress,
  sendRequest,
} from "@/test/support/request-flow";

async function resumeAfterRestart({ restart }: { restart(): Promise<void> }) {
  await restart();
  await pressAndSettle("Continue request");
}

describe("after a restart", () => {
  it("keeps every step of a tow", async () => {
    const app = await openDetailsStep("tow");
    await press("They roll", "radio");
    await pasteText("Notes (optional)", "Low garage");

    await resumeAfterRestart(app);

    expect(await sendRequest(app.api)).toMatchObject({
      service: "tow",
      pickup: PICKUP_POSITION,
      dropoff: DROPOFF_POSITION,
      rolls: true,
      notes: "Low garage",
    });
  });

  it("keeps a pin that was moved but not confirmed", async () => {
    const app = await openRequestFlow("jump");
    await tapMap(NEARBY_POSITION);

    await resumeAfterRestart(app);

    expect(getPinPosition("pickup")).toEqual(NEARBY_POSITION);
  });

  it("keeps the search text", async () => {
    const app = await openDropoffStep();
    await searchAddress("gasometro");

    await resumeAfterRestart(app);

    expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue("gasometro");
  });

  it("shows the details with no signal", async () => {
    const app = await openDetailsStep("jump");
    await app.setOnline(false);

    await resumeAfterRestart(app);

    expect(screen.getByText("Fiat Argo 2021, prata")).toBeOnTheScreen();
  });

  it("can be discarded", async () => {
    const { restart } = await openDetailsStep("jump");
    await restart();

    await press("Discard");

    expect(screen.queryByText("Unfinished request")).not.toBeOnTheScreen();
  });
});

describe("a day later", () => {
  async function leaveDraftForOneDay() {
    const app = await openDetailsStep("jump");
    await pasteText("Notes (optional)", "Level B2");
    await changeAppState("background");
    jest.setSystemTime(Date.now() + DAY_MS);
    app.device.state.setState({ position: NEARBY_POSITION });
    return app;
  }

  it("asks for the pick-up again after a restart", async () => {
    const app = await leaveDraftForOneDay();

    await resumeAfterRestart(app);

    expect(getPinPosition("pickup")).toEqual(NEARBY_POSITION);
  });

  it("asks for the pick-up again on return to the foreground", async () => {
    await leaveDraftForOneDay();

    await changeAppState("active");

    expect(getPinPosition("pickup")).toEqual(NEARBY_POSITION);
  });

  it("keeps the notes", async () => {
    await leaveDraftForOneDay();
    await changeAppState("active");

    await press("Confirm pick-up");

    expect(screen.getByLabelText("Notes (optional)")).toHaveDisplayValue("Level B2");
  });
});
