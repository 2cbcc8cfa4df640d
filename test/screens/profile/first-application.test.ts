import { screen } from "@testing-library/react-native";
import { createUploadStub } from "@/test/fixtures/photos";
import {
  createProfessionalProfile,
  createProfileWriteStubs,
  SAO_PAULO,
} from "@/test/fixtures/profile";
import { PROFESSIONAL } from "@/test/fixtures/users";
import { pasteText, press } from "@/test/support/actions";
import {
  completeApplicationSteps,
  completeBusinessStep,
  completeTruckStep,
} from "@/test/support/application-actions";
import {
  type ApiStubs,
  createErrorReply,
  createPage,
  NETWORK_ERROR,
} from "@/test/support/fake-api";
import { pressAndroidBack, renderApp, settle } from "@/test/support/render-app";

const SUBMIT_ROUTE = "PUT /me/professional/application";

function openApplication(api: ApiStubs = {}) {
  return renderApp({
    user: PROFESSIONAL,
    open: { name: "Application" },
    api: {
      ...createProfileWriteStubs(SUBMIT_ROUTE, null, () =>
        createProfessionalProfile({ status: "pending" }),
      ),
      "GET /cities": createPage([SAO_PAULO]),
      "POST /documents": createUploadStub(),
      ...api,
    },
  });
}

async function submitApplication(api?: ApiStubs) {
  const app = await openApplication(api);
  await completeApplicationSteps();
  await press("Submit");
  await settle();
  return app;
}

describe("submitting", () => {
  it("sends every step's values, normalized", async () => {
    const { api } = await submitApplication();

    expect(api.listCalls(SUBMIT_ROUTE).map(({ body }) => body)).toEqual([
      {
        legalName: "Reboque Mooca Ltda.",
        taxId: "12ABC34501DE35",
        baseCityIbgeCode: "3550308",
        truckType: "flatbed",
        truckPlate: "RMO5C21",
        licenceDocumentId: "upload-1",
        vehicleDocumentId: "upload-2",
        truckPhotoIds: ["upload-3"],
        services: ["tow"],
        classes: ["car"],
      },
    ]);
  });

  it("ends on Under review", async () => {
    await submitApplication();

    expect(screen.getByRole("heading", { name: "Under review" })).toBeOnTheScreen();
  });

  it("leaves no step for Android Back to return to", async () => {
    await submitApplication();

    expect(await pressAndroidBack()).toBe(false);
  });

  it("sends the same application after a failure and a restart", async () => {
    const { api, restart } = await submitApplication({ [SUBMIT_ROUTE]: NETWORK_ERROR });

    await restart();
    await press("Start my application");
    await press("Submit");
    await settle();

    const [firstCall, secondCall] = api.listCalls(SUBMIT_ROUTE);
    expect(secondCall).toMatchObject({ body: firstCall?.body });
  });

  it("asks again for a photo that the server has purged", async () => {
    await submitApplication({
      [SUBMIT_ROUTE]: createErrorReply("invalid_input", { licenceDocumentId: "invalid" }),
    });

    expect(screen.getByText("Add this photo.")).toBeOnTheScreen();
  });
});

describe("steps", () => {
  it("names the cause when the CNPJ is invalid", async () => {
    await openApplication();

    await pasteText("CPF or CNPJ", "11.222.333/0001-80");
    await press("Continue");

    expect(await screen.findByText("Invalid CNPJ. Check the 14 characters.")).toBeOnTheScreen();
  });

  it("removes an error once its field is corrected", async () => {
    await openApplication();
    await pasteText("CPF or CNPJ", "11.222.333/0001-80");
    await press("Continue");
    await screen.findByText(/Invalid CNPJ/);

    await pasteText("CPF or CNPJ", "11.222.333/0001-81");
    await settle();

    expect(screen.queryByText(/Invalid CNPJ/)).not.toBeOnTheScreen();
  });

  it("warns when the base city is not covered", async () => {
    await openApplication({ "GET /cities": createPage([{ ...SAO_PAULO, isActive: false }]) });

    await press("Choose a city");
    await pasteText("Search for a city", "sao paulo");
    await press("São Paulo – SP");

    expect(screen.getByText(/We don't cover this city yet/)).toBeOnTheScreen();
  });

  it("requires each of the three photos", async () => {
    await openApplication();
    await completeBusinessStep();
    await completeTruckStep();
    await screen.findByText("Add your photos");

    await press("Continue");

    expect(await screen.findAllByText("Add this photo.")).toHaveLength(3);
  });

  it("returns to the previous step, with its values, on Android Back", async () => {
    await openApplication();
    await completeBusinessStep();

    await pressAndroidBack();

    expect(screen.getByLabelText("CPF or CNPJ")).toHaveDisplayValue("12.ABC.345/01DE-35");
  });

  it("resumes at the same step after a restart", async () => {
    const { restart } = await openApplication();
    await completeBusinessStep();
    await pasteText("Plate", "RMO5");

    await restart();
    await press("Start my application");

    expect(await screen.findByLabelText("Plate")).toHaveDisplayValue("RMO5");
  });
});
