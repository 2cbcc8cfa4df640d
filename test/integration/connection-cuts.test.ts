import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import type { FakeDevice } from "@/dev/fakes/fake-device";
import * as api from "@/lib/api/generated";
import { press } from "@/test/support/actions";
import { fillTowRequest } from "@/test/support/driver-actions";
import { type CutPoint, startFaultyProxy } from "@/test/support/faulty-proxy";
import { openApp, server } from "@/test/support/real-server";
import {
  addVehicle,
  createDriver,
  createProfessional,
  type ServerUser,
} from "@/test/support/server-users";

let proxy: Awaited<ReturnType<typeof startFaultyProxy>>;

beforeEach(async () => {
  proxy = await startFaultyProxy(server.url);
});
afterEach(() => proxy.stop());

async function getOnlyRequest({ client }: ServerUser) {
  const { items } = (await api.listRequests({ client })).data;
  expect(items).toHaveLength(1);
  return (await api.getRequest({ client, path: { id: items[0].id } })).data;
}

/** For a call that is never queued: the user sees the failure and taps again. */
async function pressThroughCutAndRetry(name: string, cutPoint: CutPoint) {
  const button = await screen.findByRole("button", { name, disabled: false });
  proxy.state.cutPoint = cutPoint;
  fireEvent.press(button);
  await screen.findByText(/^You're offline/);

  proxy.state.cutPoint = null;
  fireEvent.press(screen.getByRole("button", { name, disabled: false }));
}

/** For a status tap, which the queue sends again by itself. */
async function pressThroughCut(
  name: string,
  status: api.RequestStatus,
  { cutPoint, driver, device }: { cutPoint: CutPoint; driver: ServerUser; device: FakeDevice },
) {
  const waitForStatus = () =>
    waitFor(async () => expect((await getOnlyRequest(driver)).status).toBe(status));
  const button = await screen.findByRole("button", { name, disabled: false });
  Object.assign(proxy.state, { cutPoint, cutCount: 0 });
  fireEvent.press(button);
  if (cutPoint === "before the response") await waitForStatus();
  await waitFor(() => expect(proxy.state.cutCount).toBeGreaterThan(0));

  proxy.state.cutPoint = null;
  await waitForStatus();
  await waitFor(() => expect([...device.storage.values()].join()).toContain('"status-queue":[]'));
}

it.each(["before the request", "before the response"] as const)(
  "a job cut %s at every stage has one request, one hire and one payment",
  async (cutPoint) => {
    const [driver, professional] = await Promise.all([
      createDriver(server),
      createProfessional(server),
    ]);
    await addVehicle(driver);

    const driverApp = await openApp(driver, proxy.url);
    await fillTowRequest();
    await pressThroughCutAndRetry("Send request", cutPoint);
    await screen.findByText("Looking for professionals");
    screen.unmount();

    const professionalApp = await openApp(professional, proxy.url);
    await pressThroughCutAndRetry("Accept", cutPoint);
    await screen.findByText("Offer sent");
    screen.unmount();

    await driverApp.reopen();
    await press("Hire Guincho Bandeirante");
    await pressThroughCutAndRetry("Confirm hire", cutPoint);
    await screen.findByTestId("marker-truck");
    screen.unmount();

    await professionalApp.reopen();
    const cut = { cutPoint, driver, device: professionalApp.device };
    await pressThroughCut("En route", "en_route", cut);
    await pressThroughCut("Arrived", "arrived", cut);
    await pressThroughCut("Started", "in_service", cut);
    await press("Completed");
    await press("Cash", "radio");
    await pressThroughCut("Confirm payment received", "completed", cut);

    const { timeline, payment } = await getOnlyRequest(driver);
    expect(timeline.map(({ status }) => status)).toEqual([
      "searching",
      "hired",
      "en_route",
      "arrived",
      "in_service",
      "completed",
    ]);
    expect(payment).toMatchObject({ method: "cash", amountCents: 23_000 });
  },
  240_000,
);
