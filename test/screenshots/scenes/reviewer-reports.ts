import {
  createReportDetail,
  createReportPage,
  createReportSummary,
  createReviewedJob,
  EARLIER_REPORT,
  ERASED_SUMMARY,
  RESOLVED_REPORT_DETAIL,
} from "@/test/fixtures/reviewer";
import { REVIEWER } from "@/test/fixtures/users";
import { createQueryStateScenes } from "../query-state-scenes";
import { type Scene, tap } from "../scene";

const LIST_ROUTE = "GET /review/reports";
const DETAIL_ROUTE = "GET /review/reports/{id}";
const params = { reportId: "report-id" };
const list = { user: REVIEWER, open: { name: "Reports" } } as const;
const detail = { user: REVIEWER, open: { name: "ReportReview", params } } as const;
const resolution = {
  user: REVIEWER,
  open: { name: "ReportResolution", params },
  api: { [DETAIL_ROUTE]: createReportDetail({ job: createReviewedJob("arrived") }) },
} as const;
const erasedReport = createReportSummary({
  id: "erased-report-id",
  category: "unsafe_conduct",
  description: null,
  photoIds: [],
  reporter: ERASED_SUMMARY,
});

export const scenes: Scene[] = [
  ...createQueryStateScenes(LIST_ROUTE, {
    name: "reviewer-reports",
    ...list,
    api: {
      [LIST_ROUTE]: createReportPage([
        { ...EARLIER_REPORT, outcome: null },
        createReportSummary(),
        erasedReport,
      ]),
    },
  }),
  { name: "reviewer-reports-empty", ...list, api: { [LIST_ROUTE]: createReportPage([]) } },
  {
    name: "reviewer-reports-decided",
    ...list,
    api: { [LIST_ROUTE]: createReportPage([RESOLVED_REPORT_DETAIL.report, EARLIER_REPORT]) },
    prepare: (page) => tap(page, "Decididos", "radio"),
  },
  ...createQueryStateScenes(DETAIL_ROUTE, { name: "reviewer-report", ...detail }),
  {
    name: "reviewer-report-route",
    ...detail,
    prepare: (page) =>
      page.getByText("Trajeto percorrido").evaluate((heading) => heading.scrollIntoView()),
  },
  {
    name: "reviewer-report-parties",
    ...detail,
    prepare: (page) =>
      page.getByText("Sobre quem é o relato").evaluate((heading) => heading.scrollIntoView()),
  },
  { name: "reviewer-report-decided", ...detail, api: { [DETAIL_ROUTE]: RESOLVED_REPORT_DETAIL } },
  {
    name: "reviewer-report-erased",
    ...detail,
    api: {
      [DETAIL_ROUTE]: createReportDetail({
        report: erasedReport,
        job: {
          ...createReviewedJob("completed"),
          pickup: null,
          dropoff: null,
          vehicle: null,
          notes: null,
        },
        drivenRoute: [],
      }),
    },
  },
  { name: "reviewer-report-resolution", isMainFlow: true, ...resolution },
  {
    name: "reviewer-report-resolution-invalid",
    ...resolution,
    async prepare(page) {
      await tap(page, "Suspender a conta", "radio");
      await tap(page, "Confirmar decisão");
    },
  },
];
