import { screen } from "@testing-library/react-native";
import type { Job } from "@/lib/api/generated";
import { OWN_RATING, REQUEST_ID } from "@/test/fixtures/activity";
import { EARNINGS, ENDED_JOBS } from "@/test/fixtures/earnings";
import { createJob, createJobStubs, ERASED_JOB_DETAILS } from "@/test/fixtures/jobs";
import { press } from "@/test/support/actions";
import { type ApiCall, type ApiStubs, createErrorReply, createPage } from "@/test/support/fake-api";
import { renderProfessional } from "@/test/support/render-job";

function renderEarnings(api?: ApiStubs) {
  return renderProfessional({ api, open: { name: "Earnings" } });
}

function renderJobDetail(job: Job) {
  return renderProfessional({
    api: createJobStubs(job),
    open: { name: "JobDetail", params: { requestId: REQUEST_ID } },
  });
}

describe("Earnings", () => {
  it.each([
    ["Today", "R$860"],
    ["Week", "R$1,880"],
    ["Month", "R$9,080"],
  ])("shows the total for %s", async (period, total) => {
    await renderEarnings();

    await press(period, "radio");

    expect(screen.getByText(total)).toBeOnTheScreen();
  });

  it.each(["Cash: R$258", "Debit card: R$129", "Credit card: R$172", "Pix: R$301"])(
    "totals the payment method %s",
    async (label) => {
      await renderEarnings();

      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    },
  );

  it("describes the chart's days to a screen reader", async () => {
    await renderEarnings();

    await press("Week", "radio");

    expect(
      screen.getByLabelText("March 15: R$580, March 16: R$440, March 17: R$860"),
    ).toBeOnTheScreen();
  });

  it("shows no amount for a cancelled job", async () => {
    await renderEarnings();

    expect(
      screen.getByRole("button", { name: /^Fuel delivery · .*, Cancelled$/ }),
    ).toBeOnTheScreen();
  });

  it("loads the next page at the end of the list", async () => {
    await renderEarnings({
      "GET /jobs": ({ query }: ApiCall) =>
        query.cursor
          ? createPage(ENDED_JOBS.slice(1))
          : createPage(ENDED_JOBS.slice(0, 1), "page-2"),
    });

    expect(await screen.findByRole("button", { name: /^Locksmith/ })).toBeOnTheScreen();
  });

  it("recovers from an error on Retry", async () => {
    const { api } = await renderEarnings({
      "GET /me/earnings": createErrorReply("internal_error"),
    });
    api.stub({ "GET /me/earnings": EARNINGS });

    await press("Retry");

    expect(await screen.findByText("R$860")).toBeOnTheScreen();
  });

  it("opens a job's detail", async () => {
    await renderEarnings(createJobStubs(createJob("completed")));

    await press(/R\$230/);

    expect(await screen.findByText("Price calculation")).toBeOnTheScreen();
  });
});

describe("job detail", () => {
  it.each([
    "R$150 + 20 km × R$4",
    "Marina Duarte",
    "Rua do Gasômetro, 600",
    "Driver's rating",
    "Report a problem",
  ])("shows %s", async (text) => {
    await renderJobDetail(createJob("completed", { rating: OWN_RATING }));

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it("keeps the amount after the driver's data is erased", async () => {
    await renderJobDetail(createJob("completed", ERASED_JOB_DETAILS));

    expect(screen.getByText("R$230")).toBeOnTheScreen();
  });
});
