import { screen } from "@testing-library/react-native";
import {
  createApplicationDetail,
  createApplicationQueue,
  createReviewAction,
  PROFESSIONAL_SUMMARY,
  SUSPENDED_SUMMARY,
} from "@/test/fixtures/reviewer";
import { REVIEWER } from "@/test/fixtures/users";
import { pasteText, press } from "@/test/support/actions";
import { createErrorReply } from "@/test/support/fake-api";
import { renderApp, settle } from "@/test/support/render-app";

const DETAIL_ROUTE = "GET /review/applications/{id}";
const APPROVE_ROUTE = "POST /review/applications/professional-id/approve";
const REJECT_ROUTE = "POST /review/applications/professional-id/reject";
const DUPLICATE = createApplicationDetail(
  {},
  { duplicates: [{ field: "truckPlate", user: SUSPENDED_SUMMARY }] },
);

async function openApplication(detail = createApplicationDetail({ version: 3 })) {
  const app = await renderApp({
    user: REVIEWER,
    api: {
      [DETAIL_ROUTE]: detail,
      [APPROVE_ROUTE]: createApplicationDetail({ status: "approved" }),
      [REJECT_ROUTE]: createApplicationDetail({ status: "rejected" }),
    },
  });
  await press(/Reboque Mooca/);
  await settle();
  return app;
}

async function approveApplication() {
  await press("Approve");
  await settle();
}

async function rejectApplication(reason = "The plate differs.") {
  await press("Reject");
  await pasteText("Reason", reason);
  await press("Confirm rejection");
  await settle();
}

describe("approving", () => {
  it("sends the version that the reviewer saw", async () => {
    const { api } = await openApplication();

    await approveApplication();

    expect(api.listCalls(APPROVE_ROUTE)).toMatchObject([{ body: { version: 3 } }]);
  });

  it("warns of another account with the same plate", async () => {
    await openApplication(DUPLICATE);

    expect(screen.getByText("Plate is on another account")).toBeOnTheScreen();
  });

  it("asks before approving a duplicate", async () => {
    await openApplication(DUPLICATE);

    await approveApplication();

    expect(screen.getByText("Approve anyway?")).toBeOnTheScreen();
  });
});

describe("rejecting", () => {
  it("sends a typed reason", async () => {
    const { api } = await openApplication();

    await rejectApplication("The plate differs.");

    expect(api.listCalls(REJECT_ROUTE)).toMatchObject([
      { body: { version: 3, reason: "The plate differs." } },
    ]);
  });

  it("fills in a preset in the applicant's language", async () => {
    await openApplication(
      createApplicationDetail({}, { user: { ...PROFESSIONAL_SUMMARY, locale: "pt-BR" } }),
    );

    await press("Reject");
    await press("Expired document", "radio");

    expect(screen.getByLabelText("Reason")).toHaveDisplayValue(
      "A CNH ou o CRLV venceu. Envie o documento atual.",
    );
  });

  it("requires a reason", async () => {
    await openApplication();

    await rejectApplication("  ");

    expect(screen.getByText("Fill in this field.")).toBeOnTheScreen();
  });

  it("keeps the typed reason across a restart", async () => {
    const { restart } = await openApplication();
    await press("Reject");
    await pasteText("Reason", "The plate");

    await restart();
    await press(/Reboque Mooca/);
    await press("Reject");

    expect(await screen.findByLabelText("Reason")).toHaveDisplayValue("The plate");
  });
});

describe.each([
  ["an approval", APPROVE_ROUTE, approveApplication],
  ["a rejection", REJECT_ROUTE, rejectApplication],
])("%s", (_, route, decideApplication) => {
  async function decideAfterAnotherReviewer() {
    const { api } = await openApplication();
    api.stub({
      [route]: createErrorReply("application_already_decided"),
      [DETAIL_ROUTE]: createApplicationDetail(
        { status: "approved" },
        { actions: [createReviewAction("application_approved")] },
      ),
    });
    await decideApplication();
  }

  it("returns to a queue without the application", async () => {
    const { api } = await openApplication();
    api.stub({ "GET /review/applications": createApplicationQueue([]) });

    await decideApplication();

    expect(screen.getByText("All caught up")).toBeOnTheScreen();
  });

  it("says when another reviewer decided first", async () => {
    await decideAfterAnotherReviewer();

    expect(
      screen.getByText("Another reviewer has already decided this application."),
    ).toBeOnTheScreen();
  });

  it("shows who decided first", async () => {
    await decideAfterAnotherReviewer();

    expect(screen.getByText(/^Paulo Nunes/)).toBeOnTheScreen();
  });
});
