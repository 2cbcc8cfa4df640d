import { screen } from "@testing-library/react-native";
import { HOUR_MS } from "@/constants/time";
import { TRACKING_INTERVAL_MS } from "@/lib/services/location-tracker";
import { createJob, createOnlineStubs } from "@/test/fixtures/jobs";
import { TRUCK_POSITION } from "@/test/fixtures/routes";
import { press } from "@/test/support/actions";
import { advanceTime, changeAppState, settle } from "@/test/support/render-app";
import { completeJob, renderJob, renderProfessional } from "@/test/support/render-job";

function renderOnline() {
  return renderProfessional({ api: createOnlineStubs(), device: { position: TRUCK_POSITION } });
}

describe("pings", () => {
  it("are not sent while offline with no job", async () => {
    const { listSentPayloads } = await renderProfessional();

    await advanceTime(TRACKING_INTERVAL_MS);

    expect(listSentPayloads("pro:ping")).toEqual([]);
  });

  it("are sent at once and every 10 s, also while parked", async () => {
    const { listSentPayloads } = await renderOnline();

    await advanceTime(30_000);

    expect(listSentPayloads("pro:ping")).toMatchObject(Array(4).fill(TRUCK_POSITION));
  });

  it("continue while the app is in the background", async () => {
    const { listSentPayloads } = await renderOnline();
    await changeAppState("background");

    await advanceTime(TRACKING_INTERVAL_MS);

    expect(listSentPayloads("pro:ping")).toHaveLength(2);
  });

  it("are sent during a job with the toggle off", async () => {
    const { listSentPayloads } = await renderJob(createJob("en_route"));

    expect(listSentPayloads("pro:ping")).toHaveLength(1);
  });

  it("go by HTTP while the socket is down", async () => {
    const { api, realtime } = await renderOnline();
    realtime.setReachable(false);

    await advanceTime(TRACKING_INTERVAL_MS);

    expect(api.listCalls("POST /me/pings")).toMatchObject([{ body: TRUCK_POSITION }]);
  });

  it("are not replayed after a period with no connection", async () => {
    const { listSentPayloads, setOnline } = await renderOnline();
    await setOnline(false);
    await advanceTime(3 * TRACKING_INTERVAL_MS);

    await setOnline(true);

    expect(listSentPayloads("pro:ping")).toHaveLength(1);
  });

  it("carry the server's time when the device clock is wrong", async () => {
    const { listSentPayloads } = await renderProfessional({
      api: createOnlineStubs(),
      deviceClockErrorMs: -5 * HOUR_MS,
    });

    expect(listSentPayloads("pro:ping")).toMatchObject([
      { at: expect.stringContaining("2027-03-18T00:40") },
    ]);
  });
});

describe("a GPS error", () => {
  it("is shown", async () => {
    const { device } = await renderOnline();
    device.state.setState({ position: null });

    await advanceTime(TRACKING_INTERVAL_MS);

    expect(screen.getByText("No GPS signal")).toBeOnTheScreen();
  });

  it("is cleared by the next fix", async () => {
    const { device } = await renderProfessional({
      api: createOnlineStubs(),
      device: { position: null },
    });
    device.state.setState({ position: TRUCK_POSITION });

    await advanceTime(TRACKING_INTERVAL_MS);

    expect(screen.getByText("Receiving nearby requests")).toBeOnTheScreen();
  });
});

describe("location tracking", () => {
  it("stops on going offline", async () => {
    const { device } = await renderOnline();

    await press("Online", "switch");
    await settle();

    expect(device.isTrackingLocation).toBe(false);
  });

  it("stops on sign-out", async () => {
    const { device } = await renderProfessional({
      api: { ...createOnlineStubs(), "DELETE /auth/session": null },
      open: { name: "Account" },
    });
    await press("Sign out");

    await press("Yes, sign out");
    await settle();

    expect(device.isTrackingLocation).toBe(false);
  });

  it("stops when the session expires", async () => {
    const { device, emit } = await renderOnline();

    await emit("unauthenticated");

    expect(device.isTrackingLocation).toBe(false);
  });

  it("stops when the permission is revoked", async () => {
    const { device } = await renderOnline();
    device.state.setState({ locationAccess: "blocked" });

    await changeAppState("background");
    await changeAppState("active");

    expect(device.isTrackingLocation).toBe(false);
  });

  it("starts when the permission is granted in Settings", async () => {
    const { device } = await renderProfessional({
      api: createOnlineStubs(),
      device: { locationAccess: "blocked" },
    });
    device.state.setState({ locationAccess: "granted" });

    await changeAppState("background");
    await changeAppState("active");

    expect(device.isTrackingLocation).toBe(true);
  });

  it("stops at the end of a job with the toggle off", async () => {
    const { device } = await renderJob(createJob("in_service"));

    await completeJob("Cash");

    expect(device.isTrackingLocation).toBe(false);
  });
});
