import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { SECOND_MS } from "@/constants/time";
import { TRACKING_INTERVAL_MS } from "@/lib/services/location-tracker";
import { REQUEST_ID } from "@/test/fixtures/activity";
import {
  createJob,
  createJobStubs,
  createOnlineStubs,
  INCOMING_TOW,
  SENT_OFFER,
} from "@/test/fixtures/jobs";
import { DROPOFF_POSITION } from "@/test/fixtures/routes";
import { press } from "@/test/support/actions";
import { advanceTime, pressAndroidBack, settle } from "@/test/support/render-app";
import {
  pressAfterTapLock,
  renderJob,
  renderProfessional,
  renderRequests,
} from "@/test/support/render-job";

const HIRE_EVENT = { requestId: REQUEST_ID, status: "hired", version: 2 };
const STOPS = {
  pickup: { lat: -23.5, lng: -46.5, address: "Rua Augusta, 10", area: "Consolação, São Paulo" },
  dropoff: { lat: -23.7, lng: -46.7, address: "Rua Vergueiro, 20", area: null },
};

async function renderBeforeHire() {
  const app = await renderProfessional({ api: createOnlineStubs(), open: { name: "Account" } });
  app.api.stub(createJobStubs(createJob("hired")));
  return app;
}

describe("a hire", () => {
  it("opens the job from any tab", async () => {
    const { emit } = await renderBeforeHire();

    await emit("request:status", HIRE_EVENT);

    expect(screen.getByRole("heading", { name: "Rua Treze de Maio, 820" })).toBeOnTheScreen();
  });

  it("sounds the alert on any tab", async () => {
    const { device, emit } = await renderBeforeHire();

    await emit("request:status", HIRE_EVENT);

    expect(device.feedback).toEqual(["alert"]);
  });

  it("is found within 10 s when its event was lost", async () => {
    await renderBeforeHire();

    await advanceTime(10 * SECOND_MS);

    expect(await screen.findByRole("button", { name: "En route" })).toBeOnTheScreen();
  });
});

describe("a response that arrives after the hire", () => {
  async function answerBeforeHire(buttonLabel: string) {
    const { api, emit } = await renderRequests(INCOMING_TOW);
    const replyLate = () => new Promise((resolve) => setTimeout(resolve, SECOND_MS, SENT_OFFER));
    api.stub({
      "POST /incoming-requests/{id}/accept": replyLate,
      "POST /incoming-requests/{id}/decline": replyLate,
    });
    await pressAfterTapLock(buttonLabel);
    api.stub(createJobStubs(createJob("hired")));
    await emit("request:status", HIRE_EVENT);
    await advanceTime(SECOND_MS);
    await settle();
  }

  it("to Decline leaves the job open", async () => {
    await answerBeforeHire("Decline");

    expect(screen.getByRole("button", { name: "En route" })).toBeOnTheScreen();
  });

  it("to Accept leaves no offer on the Jobs tab", async () => {
    await answerBeforeHire("Accept");

    await pressAndroidBack();

    expect(screen.queryByText("Offer sent")).not.toBeOnTheScreen();
  });
});

describe("a tow in service", () => {
  it("shows the drop-off on the Jobs tab", async () => {
    await renderJob(createJob("in_service", STOPS));

    await pressAndroidBack();

    expect(screen.getByText("Rua Vergueiro, 20")).toBeOnTheScreen();
  });

  it("does not show the pick-up's notes under the drop-off", async () => {
    await renderJob(createJob("in_service", { notes: "Beside the fuel station" }));

    expect(screen.queryByText("Beside the fuel station")).not.toBeOnTheScreen();
  });
});

describe("a cold start with no signal", () => {
  it.each(["R$230", "ABC1D23", "Call", "Navigate"])("shows %s of the active job", async (text) => {
    const { restart, setOnline } = await renderJob(createJob("en_route"));
    await setOnline(false);

    await restart();

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it("does not repeat the hire's alert", async () => {
    const { device, restart, setOnline } = await renderJob(createJob("hired"));
    await setOnline(false);

    await restart();

    expect(device.feedback).toEqual(["alert"]);
  });
});

describe("stages", () => {
  it.each([
    ["hired", "En route", "en_route"],
    ["en_route", "Arrived", "arrived"],
    ["arrived", "Started", "in_service"],
  ] as const)("advance from %s with the button %s", async (status, label, nextStatus) => {
    const { listSentPayloads } = await renderJob(createJob(status));

    await pressAfterTapLock(label);

    expect(listSentPayloads("job:status")).toEqual([{ requestId: REQUEST_ID, status: nextStatus }]);
  });

  it("are not skipped by a double tap", async () => {
    await renderJob(createJob("hired"));

    await pressAfterTapLock("En route");

    expect(screen.getByRole("button", { name: "Arrived" })).toBeDisabled();
  });

  it("are reachable again from the card on the Jobs tab", async () => {
    await renderJob(createJob("arrived"));
    await pressAndroidBack();

    await press(/Job in progress/);

    expect(await screen.findByRole("button", { name: "Started" })).toBeOnTheScreen();
  });
});

describe("hand-offs", () => {
  it.each([
    ["pick-up", "en_route", "-23.50000,-46.50000"],
    ["drop-off", "in_service", "-23.70000,-46.70000"],
  ] as const)("navigate to the %s while %s", async (_, status, point) => {
    const { device } = await renderJob(createJob(status, STOPS));

    await press("Navigate");

    expect(device.openedUrls).toEqual([
      Platform.select({
        ios: `waze://?ll=${point}&navigate=yes`,
        android: `geo:${point}?q=${point}`,
      }),
    ]);
  });

  it("show the address on a phone with no maps app", async () => {
    await renderJob(createJob("en_route", STOPS), { device: { canOpenUrls: false } });

    await press("Navigate");

    expect(await screen.findByText("Rua Augusta, 10 – Consolação, São Paulo")).toBeOnTheScreen();
  });

  it("call the driver", async () => {
    const { device } = await renderJob(createJob("en_route"));

    await press("Call");

    expect(device.openedUrls).toEqual(["tel:+5511998765432"]);
  });
});

describe("a new position", () => {
  it("moves the truck's marker", async () => {
    const { device } = await renderJob(createJob("en_route"));
    device.state.setState({ position: DROPOFF_POSITION });

    await advanceTime(TRACKING_INTERVAL_MS);

    expect(screen.getByTestId("marker-truck").props.coordinates).toEqual(DROPOFF_POSITION);
  });

  it("does not render the job's details", async () => {
    const { device } = await renderJob(createJob("en_route"));
    const priceProps = screen.getByText("R$230").props;
    device.state.setState({ position: DROPOFF_POSITION });

    await advanceTime(TRACKING_INTERVAL_MS);

    expect(screen.getByText("R$230").props).toBe(priceProps);
  });
});
