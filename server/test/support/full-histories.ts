import { SECOND_MS } from "../../src/core/clock";
import { approveApplication, createPendingApplicant, rejectApplication } from "./applications";
import { createTestDocument } from "./documents";
import { registerPushToken } from "./push-tokens";
import { postReport, resolveReport } from "./reports";
import { createTestJob } from "./requests";
import { createSharedJob } from "./share-links";
import { requestCode } from "./sign-in";
import { server } from "./test-server";
import { createTestDriver, createTestReviewer, type TestUser } from "./users";

// No value occurs in the bundled geographic data, so a match in the database is the user's.
const DRIVER = { name: "Zuleika Wojcik", cpf: "52998224725", phone: "+5511991230001" };
const VEHICLE = { make: "Gurgel", model: "Supermini", plate: "ZLK9W87", colour: "Magenta" };
const PICKUP = { lat: -23.561417, lng: -46.655923, address: "Rua Kowalczyk, 820" };
const DROPOFF = { lat: -23.663911, lng: -46.538317, address: "Avenida Szymanski, 600" };
const NOTES = "Portão verde-limão, interfone 71";
const COMMENT = "Recomendo. Assinado, Zuleika";

const PROFESSIONAL = {
  name: "Wenceslaw Krzyzanowski",
  cpf: "11144477735",
  phone: "+5511991230002",
};
const BUSINESS = {
  legalName: "Reboques Yamashiro",
  taxId: "12ABC34501DE35",
  truckPlate: "WKZ4Y21",
};
const PIX_KEY = "recebimentos@reboques.example";
const TRUCK_POSITION = { lat: -23.540019, lng: -46.640037 };

/** How PostGIS writes a coordinate in the text form of a geography value. */
function encodeCoordinate(degrees: number) {
  const bytes = Buffer.alloc(8);
  bytes.writeDoubleLE(degrees);
  return bytes.toString("hex");
}

export const PERSONAL_VALUES = {
  driver: [
    ...DRIVER.name.split(" "),
    DRIVER.cpf,
    DRIVER.phone.slice(-9),
    ...[VEHICLE, PICKUP, DROPOFF].flatMap((record) => Object.values(record).map(String)),
    NOTES,
    "driver-push-token",
  ],
  professional: [
    ...PROFESSIONAL.name.split(" "),
    PROFESSIONAL.cpf,
    PROFESSIONAL.phone.slice(-9),
    ...Object.values(BUSINESS),
    PIX_KEY,
    "professional-push-token",
  ],
};

export const ENCODED_TRUCK_POSITION = Object.values(TRUCK_POSITION).map(encodeCoordinate);

async function createProfessionalAfterRejection(reviewer: TestUser) {
  const applicant = await createPendingApplicant(BUSINESS, PROFESSIONAL);
  await rejectApplication(reviewer, applicant, `CNH de ${PROFESSIONAL.name} ilegível`).expect(200);
  await applicant.submitApplication({
    ...BUSINESS,
    licenceDocumentId: await createTestDocument(applicant, "licence"),
  });
  await approveApplication(reviewer, applicant, 2).expect(200);

  const prices = [{ service: "tow", baseFeeCents: 23_000, perKmCents: 0, heavySurchargeCents: 0 }];
  await applicant.put("/me/professional/prices", { prices }).expect(200);
  await applicant.put("/me/professional/settings", { pixKey: PIX_KEY }).expect(200);
  await applicant.put("/me/presence", { isOnline: true, position: TRUCK_POSITION }).expect(200);
  return {
    ...applicant,
    position: TRUCK_POSITION,
    sendPing: () => applicant.post("/me/pings", TRUCK_POSITION).expect(204),
  };
}

async function createResolvedReport(reporter: TestUser, reviewer: TestUser, requestId: string) {
  const photoIds = [await createTestDocument(reporter, "report_photo")];
  const response = await postReport(reporter, requestId, {
    description: `Aqui é ${reporter.name}`,
    photoIds,
  }).expect(201);
  await resolveReport(reviewer, response.body.id, { note: `Obrigado, ${reporter.name}` }).expect(
    200,
  );
}

/**
 * A driver and a professional who have used every feature: a shared, rated and reported job paid by
 * Pix, a job closed by a reviewer, and a suspension. Each appears in free text as well as in fields.
 */
export async function createFullHistories() {
  const reviewer = await createTestReviewer();
  const driver = await createTestDriver(DRIVER);
  const professional = await createProfessionalAfterRejection(reviewer);
  const jobOptions = {
    driver,
    professional,
    vehicle: VEHICLE,
    input: { pickup: PICKUP, dropoff: DROPOFF, notes: NOTES },
  };

  const { request } = await createSharedJob({ ...jobOptions, status: "in_service" });
  await server.advanceClock(SECOND_MS);
  await professional.sendPing();
  await professional
    .post(`/jobs/${request.id}/status`, { status: "completed", paymentMethod: "pix" })
    .expect(200);
  await driver.put(`/requests/${request.id}/rating`, { stars: 4, comment: COMMENT }).expect(200);

  const closedJob = await createTestJob(jobOptions);
  await reviewer
    .post(`/review/requests/${closedJob.request.id}/close`, {
      reason: `${DRIVER.name} não achou ${PROFESSIONAL.name}`,
    })
    .expect(200);

  for (const user of [driver, professional]) {
    await registerPushToken(user, `${user.role}-push-token`);
    await requestCode(String(user.phone));
    await createResolvedReport(user, reviewer, request.id);
    await reviewer
      .post(`/review/users/${user.id}/suspend`, { reason: `CPF ${user.cpf} em análise` })
      .expect(200);
  }
  return { driver, professional, reviewer, request };
}
