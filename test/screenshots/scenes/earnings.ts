import { EMPTY_RATING_PAGE, OWN_RATING, REQUEST_ID } from "@/test/fixtures/activity";
import { createEarnings } from "@/test/fixtures/earnings";
import {
  createCancelledJob,
  createJob,
  createJobStubs,
  ERASED_JOB_DETAILS,
  LONGEST_JOB_DETAILS,
} from "@/test/fixtures/jobs";
import { PROFESSIONAL } from "@/test/fixtures/users";
import { createErrorReply, createPage, NO_RESPONSE } from "@/test/support/fake-api";
import { goOffline, type Scene, tap } from "../scene";

const earnings: Scene = { name: "earnings", user: PROFESSIONAL, open: { name: "Earnings" } };
const ratings: Scene = {
  name: "ratings-received",
  user: PROFESSIONAL,
  open: { name: "RatingsReceived" },
};
const jobDetail: Scene = {
  name: "job-detail",
  user: PROFESSIONAL,
  open: { name: "JobDetail", params: { requestId: REQUEST_ID } },
  api: createJobStubs(createJob("completed", { rating: OWN_RATING })),
};

/** Returns `scene` with its variants for each state of the query on `route`. */
function listQueryScenes(scene: Scene, route: string): Scene[] {
  return [
    { ...scene, isMainFlow: true },
    { ...scene, name: `${scene.name}-loading`, api: { [route]: NO_RESPONSE } },
    { ...scene, name: `${scene.name}-error`, api: { [route]: createErrorReply("internal_error") } },
    { ...scene, name: `${scene.name}-offline`, prepare: goOffline },
  ];
}

export const scenes: Scene[] = [
  ...listQueryScenes(earnings, "GET /me/earnings"),
  { ...earnings, name: "earnings-week", prepare: (page) => tap(page, "Semana", "radio") },
  { ...earnings, name: "earnings-month", prepare: (page) => tap(page, "Mês", "radio") },
  {
    ...earnings,
    name: "earnings-empty",
    api: { "GET /me/earnings": createEarnings([]), "GET /jobs": createPage([]) },
  },
  ...listQueryScenes(jobDetail, "GET /jobs/{id}"),
  {
    ...jobDetail,
    name: "job-detail-longest",
    api: createJobStubs(createJob("completed", LONGEST_JOB_DETAILS)),
  },
  { ...jobDetail, name: "job-detail-cancelled", api: createJobStubs(createCancelledJob("driver")) },
  {
    ...jobDetail,
    name: "job-detail-erased",
    api: createJobStubs(createJob("completed", ERASED_JOB_DETAILS)),
  },
  ...listQueryScenes(ratings, "GET /professionals/{id}/ratings"),
  {
    ...ratings,
    name: "ratings-received-empty",
    api: { "GET /professionals/{id}/ratings": EMPTY_RATING_PAGE },
  },
];
