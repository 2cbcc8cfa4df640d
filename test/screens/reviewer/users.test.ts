import { screen } from "@testing-library/react-native";
import { SECOND_MS } from "@/constants/time";
import {
  createReviewAction,
  createReviewedJob,
  createUserDetail,
  DRIVER_SUMMARY,
  ERASED_SUMMARY,
  SUSPENDED_SUMMARY,
} from "@/test/fixtures/reviewer";
import { REVIEWER } from "@/test/fixtures/users";
import { pasteText, press } from "@/test/support/actions";
import { type ApiCall, createErrorReply, createPage, NETWORK_ERROR } from "@/test/support/fake-api";
import { advanceTime, renderApp, settle } from "@/test/support/render-app";

const SEARCH_ROUTE = "GET /review/users";
const DETAIL_ROUTE = "GET /review/users/{id}";
const SUSPEND_ROUTE = "POST /review/users/professional-id/suspend";
const REINSTATE_ROUTE = "POST /review/users/suspended-id/reinstate";
const CLOSE_ROUTE = "POST /review/requests/arrived-job-id/close";
const SUSPENDED_DETAIL = createUserDetail({
  user: SUSPENDED_SUMMARY,
  actions: [createReviewAction("user_suspended", "Overcharging")],
});
const ACTIVE_JOB_DETAIL = createUserDetail({ activeJob: createReviewedJob("arrived") });

function openUser(detail = createUserDetail()) {
  return renderApp({
    user: REVIEWER,
    open: { name: "UserReview", params: { userId: detail.user.id } },
    api: {
      [DETAIL_ROUTE]: detail,
      [SUSPEND_ROUTE]: SUSPENDED_DETAIL,
      [REINSTATE_ROUTE]: createUserDetail(),
      [CLOSE_ROUTE]: {},
    },
  });
}

async function searchUsers(text: string) {
  await pasteText("Name, number or CPF", text);
  await advanceTime(SECOND_MS);
  await settle();
}

async function sendDecision(buttonLabel: string) {
  await press(buttonLabel);
  await pasteText("Reason", "Checked by phone");
  await press(/^Confirm/);
  await settle();
}

describe("searching", () => {
  it.each(["Marina", "(11) 99876-5432", "529.982.247-25"])("sends %j as typed", async (text) => {
    const { api } = await renderApp({ user: REVIEWER, open: { name: "Users" } });

    await searchUsers(text);

    expect(api.listCalls(SEARCH_ROUTE).at(-1)?.query).toEqual({ query: text });
  });

  it("ignores a late reply to an earlier search", async () => {
    const { api } = await renderApp({ user: REVIEWER, open: { name: "Users" } });
    const replyLate = () =>
      new Promise((resolve) => setTimeout(resolve, 5 * SECOND_MS, createPage([])));
    api.stub({
      [SEARCH_ROUTE]: ({ query }: ApiCall) =>
        query.query === "Marina" ? createPage([DRIVER_SUMMARY]) : replyLate(),
    });

    await searchUsers("Mx");
    await searchUsers("Marina");
    await advanceTime(5 * SECOND_MS);

    expect(screen.getByText("Marina Duarte")).toBeOnTheScreen();
  });

  it.each([
    ["the last result", "Marina Duarte"],
    ["a retry", "Retry"],
  ])("shows %s when a search fails", async (_, expectedText) => {
    const { api } = await renderApp({ user: REVIEWER, open: { name: "Users" } });
    api.stub({ [SEARCH_ROUTE]: NETWORK_ERROR });

    await searchUsers("Marina");

    expect(screen.getByRole("button", { name: new RegExp(expectedText) })).toBeOnTheScreen();
  });
});

describe("deciding", () => {
  it.each([
    ["Suspend account", SUSPEND_ROUTE, createUserDetail()],
    ["Reinstate account", REINSTATE_ROUTE, SUSPENDED_DETAIL],
    ["Close job", CLOSE_ROUTE, ACTIVE_JOB_DETAIL],
  ])("sends the reason for %j to %s", async (buttonLabel, route, detail) => {
    const { api } = await openUser(detail);

    await sendDecision(buttonLabel);

    expect(api.listCalls(route)).toMatchObject([{ body: { reason: "Checked by phone" } }]);
  });

  it("shows a suspension on the user's record", async () => {
    const { api } = await openUser();
    api.stub({ [DETAIL_ROUTE]: SUSPENDED_DETAIL });

    await sendDecision("Suspend account");

    expect(screen.getByText("Account suspended")).toBeOnTheScreen();
  });

  it("does not carry a failed suspension's error into the reinstatement", async () => {
    const { api } = await openUser();
    api.stub({ [SUSPEND_ROUTE]: NETWORK_ERROR, [DETAIL_ROUTE]: SUSPENDED_DETAIL });
    await sendDecision("Suspend account");
    await press("Close");

    await press("Reinstate account");

    expect(screen.queryByText(/You're offline/)).not.toBeOnTheScreen();
  });

  it("says when the job ended before it was closed", async () => {
    const { api } = await openUser(ACTIVE_JOB_DETAIL);
    api.stub({
      [CLOSE_ROUTE]: createErrorReply("job_not_active"),
      [DETAIL_ROUTE]: createUserDetail(),
    });

    await sendDecision("Close job");

    expect(screen.getByText("This job isn't in progress.")).toBeOnTheScreen();
  });

  it.each([
    ["the reviewer's own account", { ...DRIVER_SUMMARY, ...REVIEWER }],
    ["a deleted account", ERASED_SUMMARY],
  ])("offers no suspension of %s", async (_, user) => {
    await openUser(createUserDetail({ user }));

    expect(screen.queryByRole("button", { name: "Suspend account" })).not.toBeOnTheScreen();
  });
});
