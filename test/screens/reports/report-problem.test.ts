import { screen } from "@testing-library/react-native";
import {
  createCompletedRequest,
  createDetailSetup,
  createHiredRequest,
  EXPIRED_REQUEST,
  OWN_REPORT,
  REQUEST_ID,
  RESOLVED_REPORT,
} from "@/test/fixtures/activity";
import { createUploadStub } from "@/test/fixtures/photos";
import { DRIVER, PROFESSIONAL } from "@/test/fixtures/users";
import { pasteText, press } from "@/test/support/actions";
import { type ApiStubs, createErrorReply, createPage, NO_RESPONSE } from "@/test/support/fake-api";
import { renderApp, settle } from "@/test/support/render-app";
import { renderRequest } from "@/test/support/render-request";

const REPORT_ROUTE = "POST /requests/{id}/reports";

function renderForm(api: ApiStubs = {}, user = DRIVER) {
  return renderApp({
    user,
    api: { [REPORT_ROUTE]: OWN_REPORT, "POST /documents": createUploadStub(), ...api },
    open: { name: "ReportProblem", params: { requestId: REQUEST_ID } },
  });
}

async function fillReport() {
  await press("No-show", "radio");
  await pasteText("Tell us the details", "Nobody came");
}

async function sendReport() {
  await fillReport();
  await press("Send report");
  await settle();
}

async function addPhoto() {
  await press("Add photo: Photos");
  await press("Take a photo");
  await settle();
}

describe("form", () => {
  it.each([DRIVER, PROFESSIONAL])("sends the report of a $role", async (user) => {
    const { api } = await renderForm({}, user);
    await addPhoto();

    await sendReport();

    expect(api.listCalls(REPORT_ROUTE)).toMatchObject([
      { body: { category: "no_show", description: "Nobody came", photoIds: ["upload-1"] } },
    ]);
  });

  it.each(["Choose an option.", "Fill in this field."])(
    "shows %s when it is sent empty",
    async (message) => {
      await renderForm();

      await press("Send report");

      expect(await screen.findByText(message)).toBeOnTheScreen();
    },
  );

  it("does not offer overcharging to a professional", async () => {
    await renderForm({}, PROFESSIONAL);

    expect(screen.queryByText("Charged more than the fixed price")).not.toBeOnTheScreen();
  });

  it("takes at most three photos", async () => {
    await renderForm();

    await addPhoto();
    await addPhoto();
    await addPhoto();

    expect(screen.queryByLabelText("Add photo: Photos")).not.toBeOnTheScreen();
  });

  it("is not sent while a photo is uploading", async () => {
    const { api } = await renderForm({ "POST /documents": NO_RESPONSE });
    await addPhoto();

    await sendReport();

    expect(api.listCalls(REPORT_ROUTE)).toEqual([]);
  });

  it("shows why the server rejected the report", async () => {
    await renderForm({ [REPORT_ROUTE]: createErrorReply("report_not_allowed") });

    await sendReport();

    expect(screen.getByText("A problem can't be reported on this request.")).toBeOnTheScreen();
  });
});

describe("draft", () => {
  async function openFromTracking() {
    const app = await renderRequest(createHiredRequest("en_route"), { [REPORT_ROUTE]: OWN_REPORT });
    await press("Report a problem");
    return app;
  }

  it("is kept across a restart", async () => {
    const { restart } = await openFromTracking();
    await fillReport();

    await restart();
    await press("Report a problem");

    expect(screen.getByRole("radio", { name: "No-show" })).toBeChecked();
    expect(screen.getByLabelText("Tell us the details")).toHaveDisplayValue("Nobody came");
  });

  it("is cleared once the report is sent", async () => {
    await openFromTracking();
    await sendReport();

    await press("Report a problem");

    expect(screen.getByLabelText("Tell us the details")).toHaveDisplayValue("");
  });
});

describe("outcome", () => {
  it("shows a new report as under review on the request's detail", async () => {
    const { api } = await renderApp(
      createDetailSetup(createCompletedRequest(), { [REPORT_ROUTE]: OWN_REPORT }),
    );
    await press("Report a problem");
    api.stub({ "GET /me/reports": createPage([OWN_REPORT]) });

    await sendReport();

    expect(screen.getByText("Under review")).toBeOnTheScreen();
  });

  it("shows the outcome with the reviewer's note as soon as it is decided", async () => {
    const { api, emit } = await renderApp(
      createDetailSetup(createCompletedRequest(), { "GET /me/reports": createPage([OWN_REPORT]) }),
    );
    api.stub({ "GET /me/reports": createPage([RESOLVED_REPORT]) });

    await emit("account:changed", { userId: DRIVER.id });

    expect(screen.getByText("Resolved")).toBeOnTheScreen();
    expect(screen.getByText("O profissional devolveu a diferença.")).toBeOnTheScreen();
  });

  it("still shows a report after its professional cancelled and the search expired", async () => {
    await renderApp(
      createDetailSetup(EXPIRED_REQUEST, { "GET /me/reports": createPage([RESOLVED_REPORT]) }),
    );

    expect(screen.getByText("Resolved")).toBeOnTheScreen();
  });
});
