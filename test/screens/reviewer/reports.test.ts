import { screen } from "@testing-library/react-native";
import {
  createReportDetail,
  createReportPage,
  createReviewedJob,
  EARLIER_REPORT,
  RESOLVED_REPORT_DETAIL,
} from "@/test/fixtures/reviewer";
import { REVIEWER } from "@/test/fixtures/users";
import { pasteText, press } from "@/test/support/actions";
import { type ApiCall, createErrorReply } from "@/test/support/fake-api";
import { renderApp, settle } from "@/test/support/render-app";

const DETAIL_ROUTE = "GET /review/reports/{id}";
const RESOLVE_ROUTE = "POST /review/reports/report-id/resolve";

async function openReport(detail = createReportDetail()) {
  const app = await renderApp({
    user: REVIEWER,
    open: { name: "Reports" },
    api: { [DETAIL_ROUTE]: detail, [RESOLVE_ROUTE]: RESOLVED_REPORT_DETAIL },
  });
  await press(/From Marina Duarte/);
  await settle();
  return app;
}

async function fillResolution(outcomeLabel: string) {
  const app = await openReport(createReportDetail({ job: createReviewedJob("arrived") }));
  await press("Decide report");
  await press(outcomeLabel, "radio");
  await pasteText("Reply", "We spoke to both.");
  return app;
}

async function confirmResolution() {
  await press("Confirm decision");
  await settle();
}

describe("the list", () => {
  it("shows decided reports under their own filter", async () => {
    await renderApp({
      user: REVIEWER,
      open: { name: "Reports" },
      api: {
        "GET /review/reports": ({ query }: ApiCall) =>
          createReportPage(query.status === "resolved" ? [EARLIER_REPORT] : []),
      },
    });

    await press("Decided", "radio");

    expect(await screen.findByText(/From João Batista/)).toBeOnTheScreen();
  });
});

describe("the record", () => {
  it.each([
    ["the agreed price", "R$230"],
    ["the payment method", "Cash"],
    ["an earlier report about a party", "Esperei uma hora e ninguém apareceu."],
    ["a party's earlier cancellation", "Cancelled: Jump start"],
  ])("shows %s", async (_, expectedText) => {
    await openReport();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it("shows the report's photos", async () => {
    await openReport();

    expect(screen.getAllByRole("button", { name: /^Enlarge/ })).toHaveLength(2);
  });

  it("draws the route driven", async () => {
    const detail = createReportDetail();

    await openReport(detail);

    expect(screen.getByTestId("map", { includeHiddenElements: true }).props.route.geometry).toEqual(
      detail.drivenRoute,
    );
  });

  it("says when no route is stored", async () => {
    await openReport(createReportDetail({ drivenRoute: [] }));

    expect(screen.getByText(/No route is stored/)).toBeOnTheScreen();
  });
});

describe("deciding", () => {
  it.each([
    ["Resolve", "resolved"],
    ["Dismiss", "dismissed"],
    ["Close the job", "job_closed"],
  ])("sends %j as %s", async (label, outcome) => {
    const { api } = await fillResolution(label);

    await confirmResolution();

    expect(api.listCalls(RESOLVE_ROUTE)[0]?.body).toEqual({ outcome, note: "We spoke to both." });
  });

  it("requires a reason for a suspension", async () => {
    await fillResolution("Suspend the account");

    await confirmResolution();

    expect(screen.getByText("Fill in this field.")).toBeOnTheScreen();
  });

  it("sends a suspension with its own reason", async () => {
    const { api } = await fillResolution("Suspend the account");

    await pasteText("Reason for the suspension", "Overcharging");
    await confirmResolution();

    expect(api.listCalls(RESOLVE_ROUTE)).toMatchObject([
      { body: { outcome: "user_suspended", suspensionReason: "Overcharging" } },
    ]);
  });

  it("shows the decision on the report", async () => {
    const { api } = await fillResolution("Resolve");
    api.stub({ [DETAIL_ROUTE]: RESOLVED_REPORT_DETAIL });

    await confirmResolution();

    expect(screen.getByText("Report decided")).toBeOnTheScreen();
  });

  it("says when another reviewer decided first", async () => {
    const { api } = await fillResolution("Resolve");
    api.stub({
      [RESOLVE_ROUTE]: createErrorReply("report_already_resolved"),
      [DETAIL_ROUTE]: RESOLVED_REPORT_DETAIL,
    });

    await confirmResolution();

    expect(
      screen.getByText("Another reviewer has already resolved this report."),
    ).toBeOnTheScreen();
  });
});
