import { screen } from "@testing-library/react-native";
import { CLOSED_REQUEST_DISPLAY_MS } from "@/components/jobs/incoming-request-actions";
import { HOUR_MS, SECOND_MS } from "@/constants/time";
import { JOB_POLL_INTERVAL_MS } from "@/lib/jobs/polling";
import { createOnlineStubs, INCOMING_TIRE_CHANGE, INCOMING_TOW } from "@/test/fixtures/jobs";
import { DROPOFF_POSITION, PICKUP_POSITION } from "@/test/fixtures/routes";
import { createTimestamp } from "@/test/fixtures/time";
import { press } from "@/test/support/actions";
import { advanceTime, pressAndroidBack, settle } from "@/test/support/render-app";
import { pressAfterTapLock, renderProfessional, renderRequests } from "@/test/support/render-job";

function getDisplayedPrice() {
  return screen.getByRole("heading", { name: /^R\$/ });
}

describe("arrival", () => {
  it("opens the request from any tab", async () => {
    const { emit } = await renderProfessional({
      api: createOnlineStubs(),
      open: { name: "Account" },
    });

    await emit("request:incoming", INCOMING_TOW);

    expect(screen.getByText("New request · Towing")).toBeOnTheScreen();
  });

  it("sounds the alert on any tab", async () => {
    const { device, emit } = await renderProfessional({
      api: createOnlineStubs(),
      open: { name: "Account" },
    });

    await emit("request:incoming", INCOMING_TOW);

    expect(device.feedback).toEqual(["alert"]);
  });

  it("finds a request whose event was lost within 10 s", async () => {
    const { api } = await renderRequests();
    api.stub(createOnlineStubs(INCOMING_TOW));

    await advanceTime(10 * SECOND_MS);

    expect(await screen.findByText("New request · Towing")).toBeOnTheScreen();
  });

  it("does not sound again when a poll returns the same request", async () => {
    const { device } = await renderRequests(INCOMING_TOW);

    await advanceTime(JOB_POLL_INTERVAL_MS);

    expect(device.feedback).toEqual(["alert"]);
  });

  it("sounds again when the driver repeats the search", async () => {
    const { device, emit } = await renderRequests(INCOMING_TOW);

    await emit("request:incoming", { ...INCOMING_TOW, notifiedAt: createTimestamp() });

    expect(device.feedback).toEqual(["alert", "alert"]);
  });
});

describe("details", () => {
  it.each([
    "R$230",
    "R$150 + 20 km × R$4",
    "Bela Vista, São Paulo",
    "5 km away · 8 min · approximate location",
    "Tow of 20 km",
    "Fiat Argo",
    "Wheels roll",
  ])("of a tow include %s", async (text) => {
    await renderRequests(INCOMING_TOW);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it("of a tire change include the wheel", async () => {
    await renderRequests(INCOMING_TIRE_CHANGE);

    expect(screen.getByText("Front left")).toBeOnTheScreen();
  });

  it("mark both places with circles", async () => {
    await renderRequests(INCOMING_TOW);

    expect(screen.getByTestId("map").props.circles).toMatchObject([
      { center: PICKUP_POSITION },
      { center: DROPOFF_POSITION },
    ]);
  });
});

describe("countdown", () => {
  it.each([0, 5 * HOUR_MS, -5 * HOUR_MS])(
    "follows the server with a device clock error of %d ms",
    async (deviceClockErrorMs) => {
      await renderProfessional({ api: createOnlineStubs(INCOMING_TOW), deviceClockErrorMs });

      await advanceTime(7 * SECOND_MS);

      expect(screen.getByRole("timer", { name: "40 seconds left" })).toBeOnTheScreen();
    },
  );

  it("does not render the map on a tick", async () => {
    await renderRequests(INCOMING_TOW);
    const mapProps = screen.getByTestId("map").props;

    await advanceTime(3 * SECOND_MS);

    expect(screen.getByTestId("map").props).toBe(mapProps);
  });

  it("closes the request at its end", async () => {
    await renderRequests(INCOMING_TOW);

    await advanceTime(47 * SECOND_MS);

    expect(await screen.findByText("The time to answer has run out.")).toBeOnTheScreen();
  });
});

describe("a request whose search has ended", () => {
  it("says so", async () => {
    const { emit } = await renderRequests(INCOMING_TOW);

    await emit("request:taken", INCOMING_TOW);

    expect(screen.getByText("This request is no longer available.")).toBeOnTheScreen();
  });

  it("leaves the screen by itself", async () => {
    const { emit } = await renderRequests(INCOMING_TOW);
    await emit("request:taken", INCOMING_TOW);

    await advanceTime(CLOSED_REQUEST_DISPLAY_MS);

    expect(screen.getByRole("heading", { name: "Today" })).toBeOnTheScreen();
  });
});

describe("several requests", () => {
  it("keep the displayed one when another arrives", async () => {
    const { emit } = await renderRequests(INCOMING_TOW);

    await emit("request:incoming", INCOMING_TIRE_CHANGE);

    expect(getDisplayedPrice()).toHaveTextContent("R$230");
  });

  it("put no other Accept button under the finger when the displayed one is taken", async () => {
    const { emit } = await renderRequests(INCOMING_TOW, INCOMING_TIRE_CHANGE);

    await emit("request:taken", INCOMING_TOW);

    expect(screen.queryByRole("button", { name: "Accept" })).not.toBeOnTheScreen();
  });

  it("can be browsed without answering", async () => {
    await renderRequests(INCOMING_TOW, INCOMING_TIRE_CHANGE);

    await press("1 more request");

    expect(getDisplayedPrice()).toHaveTextContent("R$85");
  });

  it("show the next one after Decline", async () => {
    await renderRequests(INCOMING_TOW, INCOMING_TIRE_CHANGE);

    await pressAfterTapLock("Decline");

    expect(getDisplayedPrice()).toHaveTextContent("R$85");
  });

  it("ignore a double tap on Decline", async () => {
    await renderRequests(INCOMING_TOW, INCOMING_TIRE_CHANGE);

    await pressAfterTapLock("Decline");

    expect(screen.getByRole("button", { name: "Decline" })).toBeDisabled();
  });

  it("each open from their card on the Jobs tab", async () => {
    await renderRequests(INCOMING_TOW, INCOMING_TIRE_CHANGE);
    await pressAndroidBack();

    await press(/Tire change · R\$85/);
    await settle();

    expect(getDisplayedPrice()).toHaveTextContent("R$85");
  });
});
