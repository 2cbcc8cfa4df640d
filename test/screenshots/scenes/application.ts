import type { Page } from "@playwright/test";
import { createUploadStub, PICKED_IMAGE } from "@/test/fixtures/photos";
import { createProfileStubs, LONGEST_PROFILE, SAO_PAULO } from "@/test/fixtures/profile";
import { PROFESSIONAL } from "@/test/fixtures/users";
import { createErrorReply, createPage, NETWORK_ERROR, NO_RESPONSE } from "@/test/support/fake-api";
import { type Scene, tap } from "../scene";

const api = {
  ...createProfileStubs(null),
  "GET /cities": createPage([
    SAO_PAULO,
    { ibgeCode: "1303908", city: "São Paulo de Olivença", state: "AM", isActive: false },
    { ibgeCode: "2412609", city: "São Paulo do Potengi", state: "RN", isActive: false },
  ]),
};
const saved = { user: PROFESSIONAL, open: { name: "Application" } } as const;
const first = { ...saved, api, device: { imagePickResult: PICKED_IMAGE } };

function createUploadingStubs() {
  return { ...api, "POST /documents": createUploadStub(["licence-id", "vehicle-document-id"]) };
}

async function searchCity(page: Page) {
  await tap(page, "Escolher cidade");
  await page.getByLabel("Buscar cidade").fill("sao paulo");
  await page.getByText("São Paulo – SP").waitFor();
}

async function openTruckStep(page: Page) {
  await searchCity(page);
  await tap(page, "São Paulo – SP");
  await tap(page, "Continuar");
  await page.getByRole("textbox", { name: "Placa" }).fill("RMO5C21");
  await tap(page, "Plataforma", "radio");
}

async function openPhotosStep(page: Page) {
  await openTruckStep(page);
  await tap(page, "Continuar");
}

async function takePhoto(page: Page, label: string) {
  await tap(page, `Adicionar foto: ${label}`);
  await tap(page, "Tirar foto");
}

async function openServicesStep(page: Page) {
  await openPhotosStep(page);
  for (const label of ["CNH", "Documento do veículo (CRLV)", "Fotos do caminhão"]) {
    await takePhoto(page, label);
  }
  await page.getByText("Enviada", { exact: true }).nth(2).waitFor();
  await tap(page, "Continuar");
  for (const name of ["Carro", "SUV", "Bateria", "Guincho"]) await tap(page, name, "checkbox");
}

async function addTruckPhoto(page: Page) {
  await tap(page, "Editar: Fotos");
  await takePhoto(page, "Fotos do caminhão");
}

export const scenes: Scene[] = [
  { name: "application-business", isMainFlow: true, ...first },
  {
    name: "application-business-invalid",
    ...first,
    async prepare(page) {
      await page.getByLabel("CPF ou CNPJ").fill("11222333000180");
      await tap(page, "Continuar");
    },
  },
  { name: "application-city-search", ...first, prepare: searchCity },
  {
    name: "application-city-not-covered",
    ...first,
    async prepare(page) {
      await searchCity(page);
      await tap(page, "São Paulo do Potengi – RN");
    },
  },
  { name: "application-truck", isMainFlow: true, ...first, prepare: openTruckStep },
  { name: "application-photos-empty", ...first, prepare: openPhotosStep },
  {
    name: "application-photos-invalid",
    ...first,
    api: createUploadingStubs(),
    async prepare(page) {
      await openPhotosStep(page);
      await takePhoto(page, "CNH");
      await tap(page, "Continuar");
    },
  },
  {
    name: "application-photos-uploading",
    isMainFlow: true,
    ...first,
    api: { "POST /documents": NO_RESPONSE },
    prepare: addTruckPhoto,
  },
  {
    name: "application-photos-failed",
    ...first,
    api: { "POST /documents": NETWORK_ERROR },
    prepare: addTruckPhoto,
  },
  ...(["denied", "blocked"] as const).map((status): Scene => ({
    name: `application-photos-camera-${status}`,
    ...saved,
    device: { imagePickResult: { status } },
    prepare: addTruckPhoto,
  })),
  {
    name: "application-services",
    isMainFlow: true,
    ...first,
    api: createUploadingStubs(),
    prepare: openServicesStep,
  },
  {
    name: "application-summary",
    isMainFlow: true,
    ...first,
    api: createUploadingStubs(),
    async prepare(page) {
      await openServicesStep(page);
      await tap(page, "Continuar");
    },
  },
  { name: "application-edit-longest", ...saved, api: createProfileStubs(LONGEST_PROFILE) },
  {
    name: "application-edit-rejected",
    ...saved,
    api: createProfileStubs({ status: "rejected", rejectReason: "A foto da CNH está ilegível." }),
  },
  {
    name: "application-edit-submitting",
    ...saved,
    api: { "PUT /me/professional/application": NO_RESPONSE },
    prepare: (page) => tap(page, "Salvar"),
  },
  {
    name: "application-edit-error",
    ...saved,
    api: { "PUT /me/professional/application": createErrorReply("active_job_exists") },
    prepare: (page) => tap(page, "Salvar"),
  },
  {
    name: "application-edit-review-warning",
    ...saved,
    async prepare(page) {
      await tap(page, "Editar: Caminhão");
      await tap(page, "Asa-delta", "radio");
      await tap(page, "Continuar");
      await tap(page, "Salvar");
    },
  },
];
