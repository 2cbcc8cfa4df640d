import { listAvailableOutcomes, resolutionFormSchema } from "@/lib/review/forms";
import {
  createReportDetail,
  createReviewedJob,
  ERASED_SUMMARY,
  SUSPENDED_SUMMARY,
} from "@/test/fixtures/reviewer";

describe("listAvailableOutcomes", () => {
  it("includes job_closed for an active job", () => {
    expect(
      listAvailableOutcomes(createReportDetail({ job: createReviewedJob("arrived") })),
    ).toContain("job_closed");
  });

  it("omits job_closed for an ended job", () => {
    expect(listAvailableOutcomes(createReportDetail())).not.toContain("job_closed");
  });

  it("omits job_closed when another professional has the job", () => {
    const job = {
      ...createReviewedJob("arrived"),
      professional: { id: "other-id", role: "professional" as const, name: "Outro" },
    };

    expect(listAvailableOutcomes(createReportDetail({ job }))).not.toContain("job_closed");
  });

  it.each([SUSPENDED_SUMMARY, ERASED_SUMMARY])("omits user_suspended for $id", (user) => {
    const detail = createReportDetail();

    const outcomes = listAvailableOutcomes({
      ...detail,
      reportedUser: { ...detail.reportedUser, user },
    });

    expect(outcomes).not.toContain("user_suspended");
  });
});

describe("resolutionFormSchema", () => {
  it("drops a suspension reason that was typed for another outcome", () => {
    const input = resolutionFormSchema.parse({
      outcome: "dismissed",
      note: "Sem provas",
      suspensionReason: "Fraude",
    });

    expect(input).toEqual({ outcome: "dismissed", note: "Sem provas" });
  });
});
