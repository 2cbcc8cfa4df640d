import type { Page } from "@playwright/test";
import { DAY_MS } from "@/constants/time";
import {
  CANCELLED_REQUEST,
  createClosedRequest,
  createCompletedRequest,
  createDetailSetup,
  createHiredRequest,
  EXPIRED_REQUEST,
  LONGEST_PROFESSIONAL,
  OWN_RATING,
  OWN_REPORT,
  REQUEST_ID,
  RESOLVED_REPORT,
} from "@/test/fixtures/activity";
import { createUploadStub, PICKED_IMAGE } from "@/test/fixtures/photos";
import { createTimestamp } from "@/test/fixtures/time";
import { DRIVER } from "@/test/fixtures/users";
import { createErrorReply, createPage, NETWORK_ERROR, NO_RESPONSE } from "@/test/support/fake-api";
import { goOffline, type Scene, tap } from "../scene";

const activity = { user: DRIVER, open: { name: "Activity" } } as const;
const report = {
  user: DRIVER,
  open: { name: "ReportProblem", params: { requestId: REQUEST_ID } },
} as const;
const COMPLETED_REQUEST = createCompletedRequest();
const HISTORY = createPage(
  [
    createHiredRequest("en_route"),
    createCompletedRequest({ service: "jump", priceCents: 9000 }),
    createCompletedRequest({ service: "tire", priceCents: 8000, rating: OWN_RATING }),
    { ...CANCELLED_REQUEST, service: "locksmith" },
    { ...EXPIRED_REQUEST, service: "fuel" },
  ].map((request, index) => ({
    ...request,
    id: `request-${index}`,
    createdAt: createTimestamp(-index * 17.3 * DAY_MS),
  })),
);

async function fillReport(page: Page) {
  await tap(page, "Dano ao veículo", "radio");
  await page.getByLabel("Conte os detalhes").fill("O para-choque riscou ao subir na plataforma.");
}

export const scenes: Scene[] = [
  { name: "activity", isMainFlow: true, ...activity, api: { "GET /requests": HISTORY } },
  { name: "activity-empty", ...activity },
  { name: "activity-loading", ...activity, api: { "GET /requests": NO_RESPONSE } },
  {
    name: "activity-error",
    ...activity,
    api: { "GET /requests": createErrorReply("internal_error") },
    prepare: (page) => page.getByText("Não foi possível carregar").waitFor(),
  },
  { name: "activity-offline", ...activity, api: { "GET /requests": HISTORY }, prepare: goOffline },
  { name: "activity-detail", isMainFlow: true, ...createDetailSetup(COMPLETED_REQUEST) },
  {
    name: "activity-detail-longest",
    ...createDetailSetup(
      createCompletedRequest({
        priceCents: 1_234_500,
        professional: LONGEST_PROFESSIONAL,
        rating: OWN_RATING,
      }),
    ),
  },
  {
    name: "activity-detail-loading",
    ...createDetailSetup(COMPLETED_REQUEST, { "GET /requests/{id}": NO_RESPONSE }),
  },
  {
    name: "activity-detail-error",
    ...createDetailSetup(COMPLETED_REQUEST, { "GET /requests/{id}": NETWORK_ERROR }),
  },
  {
    name: "activity-detail-reports",
    ...createDetailSetup(createClosedRequest("professional", "O carro não cabe na plataforma."), {
      "GET /me/reports": createPage([
        {
          ...OWN_REPORT,
          id: "open-report",
          category: "damage",
          description: "Riscou o para-choque.",
          photoIds: ["truck-photo-1"],
        },
        RESOLVED_REPORT,
      ]),
    }),
    prepare: (page) => page.getByText("Relatar um problema").scrollIntoViewIfNeeded(),
  },
  { name: "problem-report", isMainFlow: true, ...report },
  { name: "problem-report-invalid", ...report, prepare: (page) => tap(page, "Enviar relato") },
  {
    name: "problem-report-submitting",
    ...report,
    device: { imagePickResult: PICKED_IMAGE },
    api: { "POST /documents": createUploadStub(), "POST /requests/{id}/reports": NO_RESPONSE },
    async prepare(page) {
      await fillReport(page);
      await tap(page, /: Fotos$/);
      await tap(page, /^Tirar/);
      await page.getByText(/^Enviada/).waitFor();
      await tap(page, "Enviar relato");
    },
  },
  {
    name: "problem-report-offline",
    ...report,
    device: { isOnline: false },
    async prepare(page) {
      await fillReport(page);
      await tap(page, "Enviar relato");
    },
  },
];
