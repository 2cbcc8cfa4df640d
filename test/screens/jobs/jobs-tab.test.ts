import { screen } from "@testing-library/react-native";
import { createJob, createOnlineStubs } from "@/test/fixtures/jobs";
import { createProfileStubs } from "@/test/fixtures/profile";
import { PROFESSIONAL } from "@/test/fixtures/users";
import { press } from "@/test/support/actions";
import { createErrorReply, createPage } from "@/test/support/fake-api";
import { completeJob, renderJob, renderProfessional } from "@/test/support/render-job";

const SUSPENDED_PROFESSIONAL = { ...PROFESSIONAL, suspensionReason: "Overcharging" };

describe("Jobs tab", () => {
  it.each(["R$860", "R$4,120 in 7 days", "4.8"])("shows the figure %s", async (figure) => {
    await renderProfessional();

    expect(screen.getByText(figure)).toBeOnTheScreen();
  });

  it("lists only the four latest jobs", async () => {
    await renderProfessional();

    expect(screen.getAllByRole("button", { name: / · / })).toHaveLength(4);
  });

  it("has an empty state before the first job", async () => {
    await renderProfessional({ api: { "GET /jobs": createPage([]) } });

    expect(screen.getByText("No jobs yet")).toBeOnTheScreen();
  });

  it("keeps the toggle when the earnings fail to load", async () => {
    await renderProfessional({ api: { "GET /me/earnings": createErrorReply("internal_error") } });

    expect(screen.getByRole("switch", { name: "Online" })).toBeOnTheScreen();
  });

  it("opens the ratings received from the average", async () => {
    await renderProfessional();

    await press("Your rating: 4.8");

    expect(await screen.findByText("Luciana")).toBeOnTheScreen();
  });

  it("says that requests do not arrive with no connection", async () => {
    const { setOnline } = await renderProfessional({ api: createOnlineStubs() });

    await setOnline(false);

    expect(screen.getByText("Requests can't reach you now")).toBeOnTheScreen();
  });

  it("offers to turn notifications on", async () => {
    await renderProfessional({ device: { notificationPermission: "denied" } });

    expect(screen.getByText("Notifications are off")).toBeOnTheScreen();
  });

  it.each([
    ["has not applied", null],
    ["was rejected", { status: "rejected" as const }],
    ["has no prices", { prices: [] }],
  ])("has no toggle for a professional who %s", async (_, profile) => {
    await renderProfessional({ api: createProfileStubs(profile) });

    expect(screen.queryByRole("switch")).not.toBeOnTheScreen();
  });
});

describe("a suspended professional", () => {
  it("sees the reason", async () => {
    await renderProfessional({ user: SUSPENDED_PROFESSIONAL });

    expect(screen.getByText("Reason: Overcharging")).toBeOnTheScreen();
  });

  it("can finish a job that is in service", async () => {
    await renderJob(createJob("in_service"), { user: SUSPENDED_PROFESSIONAL });

    await completeJob("Cash");

    expect(screen.getByText("Job completed")).toBeOnTheScreen();
  });
});
