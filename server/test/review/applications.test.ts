import { describe, expect, it } from "vitest";
import { MINUTE_MS } from "../../src/core/clock";
import { createApprovedApplicant, createPendingApplicant } from "../support/applications";
import { server } from "../support/test-server";
import { createTestDriver, createTestReviewer, type TestUser } from "../support/users";

const OTHER_BUSINESS = { taxId: "12ABC34501DE35", truckPlate: "GUI2C40" };

async function getQueue(query: object = {}) {
  const reviewer = await createTestReviewer();
  return (await reviewer.get("/review/applications", query).expect(200)).body;
}

async function getApplication(applicant: TestUser) {
  const reviewer = await createTestReviewer();
  return (await reviewer.get(`/review/applications/${applicant.id}`).expect(200)).body;
}

async function createApplicantsInOrder() {
  const older = await createPendingApplicant();
  await server.advanceClock(MINUTE_MS);
  const newer = await createPendingApplicant();
  await server.advanceClock(MINUTE_MS);
  return { older, newer };
}

describe("GET /review/applications", () => {
  it("starts with the oldest application and counts all of them", async () => {
    const { older } = await createApplicantsInOrder();

    const queue = await getQueue({ limit: 1 });

    expect(queue).toMatchObject({ items: [{ id: older.id }], totalCount: 2 });
  });

  it("continues from the cursor", async () => {
    const { newer } = await createApplicantsInOrder();
    const { nextCursor } = await getQueue({ limit: 1 });

    const queue = await getQueue({ cursor: nextCursor });

    expect(queue).toMatchObject({ items: [{ id: newer.id }], nextCursor: null });
  });

  it("keeps the position of an application that is edited while pending", async () => {
    const { older, newer } = await createApplicantsInOrder();
    await older.submitApplication(OTHER_BUSINESS).expect(200);

    const queue = await getQueue();

    expect(queue.items).toMatchObject([{ id: older.id }, { id: newer.id }]);
  });

  it("omits a decided application", async () => {
    await createApprovedApplicant();

    expect(await getQueue()).toMatchObject({ items: [], totalCount: 0 });
  });

  it("omits the application of a deleted account before its erasure", async () => {
    const applicant = await createPendingApplicant();
    await applicant.delete("/me").expect(204);

    expect(await getQueue()).toMatchObject({ items: [], totalCount: 0 });
  });
});

describe("GET /review/applications/{id}", () => {
  it("returns the applicant's phone, tax id and documents", async () => {
    const applicant = await createPendingApplicant();
    const { taxId, licenceDocumentId, vehicleDocumentId, truckPhotoIds } = applicant.application;

    const application = await getApplication(applicant);

    expect(application).toMatchObject({
      user: { phone: applicant.phone },
      profile: { taxId, licenceDocumentId, vehicleDocumentId, truckPhotoIds },
    });
  });

  it("omits the Pix key", async () => {
    const applicant = await createPendingApplicant();
    await applicant.put("/me/professional/settings", { pixKey: "pix@reboque.example" }).expect(200);

    const application = await getApplication(applicant);

    expect(JSON.stringify(application)).not.toContain("pix@reboque.example");
  });

  it.each([
    ["taxId", "12.abc.345/01de-35"],
    ["truckPlate", "gui-2c40"],
    ["truckPlate", "GUI-2240"],
  ])("warns that %s %s is on another account", async (field, value) => {
    const holder = await createApprovedApplicant(OTHER_BUSINESS);
    const applicant = await createPendingApplicant({ [field]: value });

    const { duplicates } = await getApplication(applicant);

    expect(duplicates).toMatchObject([{ field, user: { id: holder.id } }]);
  });

  it("warns that the applicant's personal CPF is on a driver's account", async () => {
    const driver = await createTestDriver();
    const applicant = await createPendingApplicant({}, { cpf: driver.cpf });

    const { duplicates } = await getApplication(applicant);

    expect(duplicates).toMatchObject([{ field: "taxId", user: { id: driver.id, role: "driver" } }]);
  });

  it("does not warn about the applicant's own account", async () => {
    const applicant = await createPendingApplicant(
      { taxId: "01234567890" },
      { cpf: "01234567890" },
    );

    const { duplicates } = await getApplication(applicant);

    expect(duplicates).toEqual([]);
  });
});
