// Users on the real server, created through its public API.
import { readFileSync } from "node:fs";
import { randomInt, randomUUID } from "node:crypto";
import { toFormData } from "axios";
import * as api from "@/lib/api/generated";
import { createClient } from "@/lib/api/generated/client";
import type { ServerProcess } from "./server-process";

// The test server's road distance is the straight line × 1.3.
const ROAD_KM_PER_LATITUDE_DEGREE = 111.195 * 1.3;

export const SAO_PAULO = { lat: -23.5585, lng: -46.6455 };
export const PHOTO_PATH = "assets/splash-icon.png";

export function moveNorthByRoad(origin: api.Coordinates, roadKm: number) {
  return { lat: origin.lat + roadKm / ROAD_KM_PER_LATITUDE_DEGREE, lng: origin.lng };
}

export function generatePhone() {
  return `+551198${randomInt(1_000_000, 10_000_000)}`;
}

async function signIn(server: ServerProcess, phone = generatePhone()) {
  const client = createClient({ baseURL: server.url, throwOnError: true });
  await api.sendVerificationCode({ client, body: { phone } });
  const code = await server.readVerificationCode(phone);
  const { data } = await api.signIn({ client, body: { phone, code, locale: "en" } });
  client.setConfig({ auth: data.token });
  return { client, phone, token: data.token, id: data.user.id };
}

export type ServerUser = Awaited<ReturnType<typeof signIn>>;

export async function getSession({ client, token }: ServerUser) {
  return { token, user: (await api.getCurrentUser({ client })).data };
}

export async function createReviewer(server: ServerProcess) {
  const phone = generatePhone();
  await server.createReviewer(phone);
  return signIn(server, phone);
}

export async function createDriver(server: ServerProcess) {
  const driver = await signIn(server);
  await api.saveProfile({
    client: driver.client,
    body: { role: "driver", name: "Marina Duarte", cpf: "52998224725" },
  });
  return driver;
}

export async function addVehicle({ client }: ServerUser, vehicleClass: api.VehicleClass = "car") {
  const body = {
    class: vehicleClass,
    make: "Fiat",
    model: "Argo",
    year: 2021,
    plate: "ABC1D23",
    colour: "Prata",
  };
  return (await api.createVehicle({ client, body })).data;
}

/** Adds a car and requests a 20 km tow from SAO_PAULO. */
export async function requestTow(driver: ServerUser) {
  const vehicle = await addVehicle(driver);
  const { data } = await api.createRequest({
    client: driver.client,
    headers: { "idempotency-key": randomUUID() },
    body: {
      service: "tow",
      vehicleId: vehicle.id,
      pickup: { ...SAO_PAULO, address: "Rua Treze de Maio, 820" },
      dropoff: { ...moveNorthByRoad(SAO_PAULO, 20), address: "Estrada da Roseira, 600" },
      rolls: true,
    },
  });
  return data;
}

async function uploadPhoto(
  { client }: ServerUser,
  kind: "licence" | "vehicle_doc" | "truck_photo",
) {
  const { data } = await client.post<{ 201: { id: string } }, unknown, true>({
    url: "/documents",
    security: [{ scheme: "bearer", type: "http" }],
    body: { kind },
    bodySerializer(body) {
      const formData = toFormData(body as object);
      formData.append("file", readFileSync(PHOTO_PATH), "photo.png");
      return formData;
    },
  });
  return data.id;
}

/** A professional under review, who tows at R$150 + R$4 a km + R$300 for a heavy vehicle. */
export async function createApplicant(server: ServerProcess) {
  const applicant = await signIn(server);
  const { client } = applicant;
  await api.saveProfile({
    client,
    body: { role: "professional", name: "Carlos Menezes", cpf: "11144477735" },
  });
  const { data: profile } = await api.submitApplication({
    client,
    body: {
      legalName: "Guincho Bandeirante",
      taxId: "11222333000181",
      truckType: "flatbed",
      truckPlate: "GUI2C40",
      licenceDocumentId: await uploadPhoto(applicant, "licence"),
      vehicleDocumentId: await uploadPhoto(applicant, "vehicle_doc"),
      truckPhotoIds: [await uploadPhoto(applicant, "truck_photo")],
      services: ["tow"],
      classes: ["car", "truck"],
      baseCityIbgeCode: "3550308",
    },
  });
  const prices = [
    { service: "tow" as const, baseFeeCents: 15_000, perKmCents: 400, heavySurchargeCents: 30_000 },
  ];
  await api.savePrices({ client, body: { prices } });
  return { ...applicant, applicationVersion: profile.version };
}

/** An approved applicant, by default online 5 km by road from SAO_PAULO. */
export async function createProfessional(
  server: ServerProcess,
  { acceptsCard = true, isOnline = true } = {},
) {
  const [professional, reviewer] = await Promise.all([
    createApplicant(server),
    createReviewer(server),
  ]);
  const { client, id, applicationVersion } = professional;
  const position = moveNorthByRoad(SAO_PAULO, 5);
  await api.approveApplication({
    client: reviewer.client,
    path: { id },
    body: { version: applicationVersion },
  });
  await api.saveProfessionalSettings({ client, body: { acceptsCard } });
  await api.savePresence({ client, body: { isOnline, position } });
  return { ...professional, position };
}

export async function acceptIncomingRequests({ client }: ServerUser) {
  const { data } = await api.listIncomingRequests({ client });
  for (const { requestId } of data.items) {
    await api.acceptIncomingRequest({ client, path: { id: requestId } });
  }
}

export async function hireFirstOffer({ client }: ServerUser, requestId: string) {
  const path = { id: requestId };
  const { data } = await api.listOffers({ client, path });
  await api.hireOffer({ client, path, body: { offerId: data.items[0].id } });
}

export async function advanceJob(
  { client }: ServerUser,
  requestId: string,
  ...statuses: api.JobStatusInput["status"][]
) {
  for (const status of statuses) {
    const paymentMethod = status === "completed" ? "cash" : undefined;
    await api.changeJobStatus({ client, path: { id: requestId }, body: { status, paymentMethod } });
  }
}

export async function createHiredJob(server: ServerProcess) {
  const [driver, professional] = await Promise.all([
    createDriver(server),
    createProfessional(server),
  ]);
  const { id: requestId } = await requestTow(driver);
  await acceptIncomingRequests(professional);
  await hireFirstOffer(driver, requestId);
  return { driver, professional, requestId };
}
