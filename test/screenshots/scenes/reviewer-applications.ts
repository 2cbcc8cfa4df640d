import { DAY_MS, MINUTE_MS } from "@/constants/time";
import { LONGEST_PROFILE } from "@/test/fixtures/profile";
import {
  createApplicationDetail,
  createApplicationQueue,
  createReviewAction,
  SUSPENDED_SUMMARY,
} from "@/test/fixtures/reviewer";
import { createTimestamp } from "@/test/fixtures/time";
import { REVIEWER } from "@/test/fixtures/users";
import { createErrorReply, NETWORK_ERROR, NO_RESPONSE } from "@/test/support/fake-api";
import { createQueryStateScenes } from "../query-state-scenes";
import { type Scene, tap } from "../scene";

const user = REVIEWER;
const QUEUE_ROUTE = "GET /review/applications";
const DETAIL_ROUTE = "GET /review/applications/{id}";
const APPROVE_ROUTE = "POST /review/applications/{id}/approve";
const detail = {
  user,
  open: { name: "ApplicationReview", params: { professionalId: "professional-id" } },
} as const;
const queue = createApplicationQueue([
  {
    id: "oldest-id",
    legalName: "Auto Socorro Sé",
    truckPlate: "DKR4821",
    services: ["tire", "fuel"],
    submittedAt: createTimestamp(-DAY_MS),
  },
  {},
  { ...LONGEST_PROFILE, id: "longest-id", submittedAt: createTimestamp(-12 * MINUTE_MS) },
]);
const { user: applicant } = createApplicationDetail();

export const scenes: Scene[] = [
  ...createQueryStateScenes(QUEUE_ROUTE, {
    name: "reviewer-queue",
    user,
    api: { [QUEUE_ROUTE]: queue },
  }),
  { name: "reviewer-queue-empty", user, api: { [QUEUE_ROUTE]: createApplicationQueue([]) } },
  ...createQueryStateScenes(DETAIL_ROUTE, {
    name: "reviewer-application",
    ...detail,
    api: { [QUEUE_ROUTE]: queue },
  }),
  {
    name: "reviewer-application-duplicate-longest",
    ...detail,
    api: {
      [DETAIL_ROUTE]: createApplicationDetail(
        { ...LONGEST_PROFILE, status: "pending" },
        {
          duplicates: [{ field: "truckPlate", user: SUSPENDED_SUMMARY }],
        },
      ),
    },
  },
  {
    name: "reviewer-application-document",
    isMainFlow: true,
    ...detail,
    prepare: (page) => tap(page, "Ampliar: CNH"),
  },
  {
    name: "reviewer-application-document-zoomed",
    ...detail,
    async prepare(page) {
      await tap(page, "Ampliar: CNH");
      await page.getByLabel("Carregando").waitFor({ state: "detached" });
      await page.mouse.dblclick(195, 400, { delay: 40 });
    },
  },
  {
    name: "reviewer-application-document-error",
    ...detail,
    api: { "GET /documents/{id}": NETWORK_ERROR },
    prepare: (page) => tap(page, "Ampliar: CNH"),
  },
  {
    name: "reviewer-application-rejection",
    isMainFlow: true,
    ...detail,
    api: {
      [DETAIL_ROUTE]: createApplicationDetail({}, { user: { ...applicant, locale: "pt-BR" } }),
    },
    async prepare(page) {
      await tap(page, "Recusar");
      await tap(page, "Foto ilegível", "radio");
    },
  },
  {
    name: "reviewer-application-submitting",
    ...detail,
    api: { [APPROVE_ROUTE]: NO_RESPONSE },
    prepare: (page) => tap(page, "Aprovar"),
  },
  {
    name: "reviewer-application-changed",
    ...detail,
    api: { [APPROVE_ROUTE]: createErrorReply("application_changed") },
    prepare: (page) => tap(page, "Aprovar"),
  },
  {
    name: "reviewer-application-decided",
    ...detail,
    api: {
      [DETAIL_ROUTE]: createApplicationDetail(
        { status: "rejected" },
        { actions: [createReviewAction("application_rejected", "A foto da CNH está ilegível.")] },
      ),
    },
  },
];
