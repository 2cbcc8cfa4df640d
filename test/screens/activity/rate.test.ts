import { screen } from "@testing-library/react-native";
import {
  createCompletedRequest,
  createDetailSetup,
  createHiredRequest,
  createRequestStubs,
  OWN_RATING,
} from "@/test/fixtures/activity";
import { createTimestamp } from "@/test/fixtures/time";
import { pasteText, press } from "@/test/support/actions";
import { type ApiStub, NETWORK_ERROR } from "@/test/support/fake-api";
import { pressAndroidBack, renderApp, settle } from "@/test/support/render-app";
import { changeRequest, renderRequest } from "@/test/support/render-request";

const RATING_ROUTE = "PUT /requests/{id}/rating";

async function completeJob(ratingStub: ApiStub = OWN_RATING) {
  const app = await renderRequest(createHiredRequest("in_service"), { [RATING_ROUTE]: ratingStub });
  await changeRequest(app, createCompletedRequest());
  return app;
}

async function fillRating() {
  await press("4 stars", "radio");
  await pasteText("Comment", "On time");
}

async function sendRating() {
  await fillRating();
  await press("Send rating");
  await settle();
}

describe("first rating", () => {
  it("shows how the job was paid", async () => {
    await completeJob();

    expect(screen.getByText("Paid in cash · Guincho Bandeirante")).toBeOnTheScreen();
  });

  it("sends the stars and the comment", async () => {
    const { api } = await completeJob();

    await sendRating();

    expect(api.listCalls(RATING_ROUTE)).toMatchObject([{ body: { stars: 4, comment: "On time" } }]);
  });

  it("requires stars", async () => {
    await completeJob();

    await press("Send rating");

    expect(await screen.findByRole("alert")).toHaveTextContent("Choose an option.");
  });

  it("opens Activity", async () => {
    const { api } = await completeJob();
    api.stub(createRequestStubs(createCompletedRequest({ rating: OWN_RATING })));

    await sendRating();

    expect(screen.getByRole("tab", { name: "Activity" })).toBeSelected();
  });

  it("shows the rating in Activity", async () => {
    const { api } = await completeJob();
    api.stub(createRequestStubs(createCompletedRequest({ rating: OWN_RATING })));

    await sendRating();

    expect(screen.getByRole("img", { name: "4 stars" })).toBeOnTheScreen();
  });

  it("makes Android Back skip the finished flow", async () => {
    await completeJob();
    await sendRating();

    await pressAndroidBack();

    expect(screen.getByRole("tab", { name: "Request" })).toBeSelected();
  });

  it("shows why sending failed", async () => {
    await completeJob(NETWORK_ERROR);

    await sendRating();

    expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
  });

  it("keeps the comment when sending fails", async () => {
    await completeJob(NETWORK_ERROR);

    await sendRating();

    expect(screen.getByLabelText("Comment")).toHaveDisplayValue("On time");
  });

  it("keeps its draft across a restart", async () => {
    const { restart } = await completeJob();
    await fillRating();

    await restart();

    expect(screen.getByRole("radio", { name: "4 stars" })).toBeChecked();
    expect(screen.getByLabelText("Comment")).toHaveDisplayValue("On time");
  });
});

describe("editing", () => {
  it("changes the stars and keeps the comment", async () => {
    const { api } = await renderApp(
      createDetailSetup(createCompletedRequest({ rating: OWN_RATING }), {
        [RATING_ROUTE]: OWN_RATING,
      }),
    );
    await press("Edit rating");
    await press("5 stars", "radio");

    await press("Save");
    await settle();

    expect(api.listCalls(RATING_ROUTE)).toMatchObject([
      { body: { stars: 5, comment: OWN_RATING.comment } },
    ]);
  });

  it("shows the rating read-only after 24 hours", async () => {
    await renderRequest(
      createCompletedRequest({ rating: { ...OWN_RATING, editableUntil: createTimestamp() } }),
    );

    expect(screen.getByText("Your rating")).toBeOnTheScreen();
    expect(screen.queryByText("Edit rating")).not.toBeOnTheScreen();
  });
});
