import type { Page } from "@playwright/test";
import type { Job, RequestStatus } from "@/lib/api/generated";
import {
  createCancelledJob,
  createJob,
  createJobStubs,
  LONGEST_JOB_DETAILS,
} from "@/test/fixtures/jobs";
import { PICKUP_POSITION, TRUCK_POSITION } from "@/test/fixtures/routes";
import { createTimestamp } from "@/test/fixtures/time";
import { PROFESSIONAL } from "@/test/fixtures/users";
import { createErrorReply, NO_RESPONSE } from "@/test/support/fake-api";
import { goOffline, type Scene, tap } from "../scene";
import { waitForButton } from "../wait-for-button";

function createSetup(status: RequestStatus, overrides?: Partial<Job>) {
  const position = ["hired", "en_route"].includes(status) ? TRUCK_POSITION : PICKUP_POSITION;
  return {
    user: PROFESSIONAL,
    api: createJobStubs(createJob(status, overrides)),
    device: { position },
    prepare: (page: Page) => waitForButton(page, /^(Estou a caminho|Cheguei|Iniciar|Concluir)/),
  };
}

async function selectPaymentMethod(page: Page, method: string) {
  await tap(page, "Concluir serviço");
  await tap(page, method, "radio");
}

async function completeJob(page: Page) {
  await selectPaymentMethod(page, "Dinheiro");
  await tap(page, "Confirmar recebimento");
}

const withoutJob = { user: PROFESSIONAL, open: { name: "ActiveJob" } } as const;

function createOutcomeSetup(job: Job) {
  return {
    ...withoutJob,
    api: { "GET /me/active-job": { job } },
    prepare: (page: Page) => waitForButton(page, "Voltar aos serviços"),
  };
}

export const scenes: Scene[] = [
  { name: "active-job-hired", ...createSetup("hired") },
  { name: "active-job-en-route", isMainFlow: true, ...createSetup("en_route") },
  { name: "active-job-stalled", ...createSetup("arrived", { closableAt: createTimestamp() }) },
  { name: "active-job-towing", ...createSetup("in_service") },
  { name: "active-job-longest", ...createSetup("en_route", LONGEST_JOB_DETAILS) },
  { name: "active-job-denied", ...createSetup("en_route"), device: { locationAccess: "blocked" } },
  {
    name: "active-job-offline",
    ...createSetup("hired"),
    async prepare(page) {
      await goOffline(page);
      await tap(page, "Estou a caminho");
      await page
        .getByText(/aguardando envio/)
        .last()
        .waitFor();
    },
  },
  {
    name: "active-job-no-maps-app",
    ...createSetup("en_route"),
    device: { canOpenUrls: false },
    prepare: (page) => tap(page, "Navegar"),
  },
  {
    name: "active-job-options",
    ...createSetup("en_route"),
    prepare: (page) => tap(page, "Detalhes e opções"),
  },
  {
    name: "active-job-cancel",
    ...createSetup("en_route"),
    async prepare(page) {
      await tap(page, "Detalhes e opções");
      await tap(page, "Cancelar serviço");
    },
  },
  {
    name: "active-job-payment",
    isMainFlow: true,
    ...createSetup("in_service"),
    prepare: (page) => selectPaymentMethod(page, "Dinheiro"),
  },
  {
    name: "active-job-pix",
    isMainFlow: true,
    ...createSetup("in_service"),
    prepare: (page) => selectPaymentMethod(page, "Pix"),
  },
  {
    name: "active-job-completed-offline",
    ...createSetup("in_service"),
    async prepare(page) {
      await goOffline(page);
      await completeJob(page);
      await page
        .getByText(/aguardando envio/)
        .last()
        .waitFor();
    },
  },
  {
    name: "active-job-completed",
    isMainFlow: true,
    ...createOutcomeSetup(createJob("completed")),
  },
  {
    name: "active-job-cancelled",
    ...createOutcomeSetup(createCancelledJob("driver")),
  },
  { name: "active-job-loading", ...withoutJob, api: { "GET /me/active-job": NO_RESPONSE } },
  {
    name: "active-job-error",
    ...withoutJob,
    api: { "GET /me/active-job": createErrorReply("internal_error") },
  },
  { name: "active-job-empty", ...withoutJob },
];
