import { screen } from "@testing-library/react-native";
import {
  createAddress,
  createAddressStubs,
  NEARBY_ADDRESS,
  NEARBY_POSITION,
  UNCOVERED_ADDRESS,
} from "@/test/fixtures/request";
import { DROPOFF_POSITION, PICKUP_POSITION } from "@/test/fixtures/routes";
import { pasteText, press } from "@/test/support/actions";
import { NETWORK_ERROR, NO_RESPONSE } from "@/test/support/fake-api";
import { dragPin, getPinPosition, tapMap } from "@/test/support/map-actions";
import { advanceTime } from "@/test/support/render-app";
import { openRequestFlow, pressAndSettle, sendRequest } from "@/test/support/request-flow";

const getConfirmButton = () => screen.getByRole("button", { name: "Confirm pick-up" });

describe("pin", () => {
  it("starts at the GPS position", async () => {
    await openRequestFlow("jump");

    expect(getPinPosition("pickup")).toEqual(PICKUP_POSITION);
  });

  it("moves to a tap on the map", async () => {
    await openRequestFlow("jump");

    await tapMap(NEARBY_POSITION);

    expect(getPinPosition("pickup")).toEqual(NEARBY_POSITION);
  });

  it("leaves the camera where it is when it moves", async () => {
    await openRequestFlow("jump");

    await tapMap(NEARBY_POSITION);

    expect(screen.getByTestId("map")).toHaveProp("focus", [PICKUP_POSITION]);
  });

  it("is sent with the address that it was dragged to", async () => {
    const { api } = await openRequestFlow("jump");

    await dragPin("pickup", NEARBY_POSITION);
    await press("Confirm pick-up");

    expect(await sendRequest(api)).toMatchObject({
      pickup: { ...NEARBY_POSITION, address: "Rua Rui Barbosa" },
    });
  });

  it("goes to a new GPS fix with the locate button", async () => {
    const { device } = await openRequestFlow("jump");
    await tapMap(DROPOFF_POSITION);
    device.state.setState({ position: NEARBY_POSITION });

    await pressAndSettle("Use my location");

    expect(getPinPosition("pickup")).toEqual(NEARBY_POSITION);
  });

  it("stays where the user put it when the locate button gets no fix", async () => {
    const { device } = await openRequestFlow("jump");
    await tapMap(NEARBY_POSITION);
    device.state.setState({ position: null });

    await pressAndSettle("Use my location");

    expect(getPinPosition("pickup")).toEqual(NEARBY_POSITION);
  });
});

describe("address", () => {
  it("includes the number or landmark", async () => {
    const { api } = await openRequestFlow("jump");

    await pasteText("Number, km or landmark", "820");
    await press("Confirm pick-up");

    expect(await sendRequest(api)).toMatchObject({ pickup: { address: "Rua Treze de Maio, 820" } });
  });

  it("is marked as covered", async () => {
    await openRequestFlow("jump");

    expect(screen.getByText("Covered area")).toBeOnTheScreen();
  });

  it("blocks the request outside coverage", async () => {
    await openRequestFlow("jump", { api: createAddressStubs(() => UNCOVERED_ADDRESS) });

    await tapMap(NEARBY_POSITION);

    expect(await screen.findByText("Not yet covered here")).toBeOnTheScreen();
    expect(getConfirmButton()).toBeDisabled();
  });

  it("is not overwritten by a late reply for an earlier pin", async () => {
    const replyLate = () =>
      new Promise((resolve) => setTimeout(resolve, 2000, createAddress("Rua Atrasada")));
    const { api } = await openRequestFlow("jump", { api: createAddressStubs(replyLate) });
    await tapMap(DROPOFF_POSITION);
    api.stub(createAddressStubs(() => NEARBY_ADDRESS));
    await tapMap(NEARBY_POSITION);

    await advanceTime(2500);

    expect(screen.getByText("Rua Rui Barbosa")).toBeOnTheScreen();
  });

  it("loads by itself when the signal returns", async () => {
    const { setOnline } = await openRequestFlow("jump");
    await setOnline(false);
    await tapMap(NEARBY_POSITION);

    await setOnline(true);

    expect(screen.getByText("Rua Rui Barbosa")).toBeOnTheScreen();
  });
});

describe.each([
  ["slow", NO_RESPONSE],
  ["failed", () => NETWORK_ERROR],
])("%s address lookup", (_, reply) => {
  async function movePin() {
    const app = await openRequestFlow("jump", { api: createAddressStubs(reply) });
    await tapMap(NEARBY_POSITION);
    await advanceTime(3000);
    return app;
  }

  it("shows the last result", async () => {
    await movePin();

    expect(screen.getByText("Rua Treze de Maio")).toBeOnTheScreen();
  });

  it("says that the result is the last one", async () => {
    await movePin();

    expect(screen.getByText("Showing the last result")).toBeOnTheScreen();
  });

  it("does not let the old address be confirmed for the new pin", async () => {
    await movePin();

    expect(getConfirmButton()).toBeDisabled();
  });

  it("can be retried", async () => {
    const { api } = await movePin();
    api.stub(createAddressStubs(() => NEARBY_ADDRESS));

    await pressAndSettle("Retry");

    expect(screen.getByText("Rua Rui Barbosa")).toBeOnTheScreen();
  });
});
