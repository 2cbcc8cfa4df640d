import {
  createReviewAction,
  createReviewedJob,
  createUserDetail,
  DRIVER_SUMMARY,
  ERASED_SUMMARY,
  SUSPENDED_SUMMARY,
} from "@/test/fixtures/reviewer";
import { REVIEWER } from "@/test/fixtures/users";
import { createPage } from "@/test/support/fake-api";
import { createQueryStateScenes } from "../query-state-scenes";
import { type Scene, tap } from "../scene";

const DETAIL_ROUTE = "GET /review/users/{id}";
const list = { user: REVIEWER, open: { name: "Users" } } as const;
const detail = {
  user: REVIEWER,
  open: { name: "UserReview", params: { userId: "user-id" } },
} as const;
const activeJobStubs = {
  [DETAIL_ROUTE]: createUserDetail({
    user: DRIVER_SUMMARY,
    profile: null,
    activeJob: createReviewedJob("arrived"),
  }),
};

export const scenes: Scene[] = [
  ...createQueryStateScenes("GET /review/users", { name: "reviewer-users", ...list }),
  { name: "reviewer-users-empty", ...list, api: { "GET /review/users": createPage([]) } },
  ...createQueryStateScenes(DETAIL_ROUTE, { name: "reviewer-user", ...detail }),
  { name: "reviewer-user-active-job", ...detail, api: activeJobStubs },
  {
    name: "reviewer-user-close-job",
    ...detail,
    api: activeJobStubs,
    prepare: (page) => tap(page, "Encerrar serviço"),
  },
  {
    name: "reviewer-user-suspension-invalid",
    ...detail,
    async prepare(page) {
      await tap(page, "Suspender conta");
      await tap(page, "Confirmar suspensão");
    },
  },
  {
    name: "reviewer-user-suspended",
    ...detail,
    api: {
      [DETAIL_ROUTE]: createUserDetail({
        user: SUSPENDED_SUMMARY,
        profile: null,
        actions: [createReviewAction("user_suspended", SUSPENDED_SUMMARY.suspensionReason)],
      }),
    },
  },
  {
    name: "reviewer-user-erased",
    ...detail,
    api: {
      [DETAIL_ROUTE]: createUserDetail({ user: ERASED_SUMMARY, profile: null, pastJobs: [] }),
    },
  },
];
