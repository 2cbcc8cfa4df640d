import { screen, userEvent } from "@testing-library/react-native";
import { navigationRef } from "@/lib/navigation/navigation";
import { createRequestStubs, createServiceRequest, REQUEST_ID } from "@/test/fixtures/activity";
import { pasteText } from "@/test/support/actions";
import {
  createErrorReply,
  type FakeApi,
  NETWORK_ERROR,
  NO_RESPONSE,
} from "@/test/support/fake-api";
import { advanceTime } from "@/test/support/render-app";
import { openDetailsStep, pressAndSettle, sendRequest } from "@/test/support/request-flow";

function listIdempotencyKeys(api: FakeApi) {
  return api.listCalls("POST /requests").map(({ headers }) => headers["idempotency-key"]);
}

async function loseResponse() {
  const app = await openDetailsStep("jump", { api: { "POST /requests": NETWORK_ERROR } });
  await sendRequest(app.api);
  return app;
}

describe("Send", () => {
  it("opens the request's progress", async () => {
    const { api } = await openDetailsStep("jump");

    await sendRequest(api);

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: "RequestProgress",
      params: { requestId: REQUEST_ID },
    });
  });

  it("shows no toast when the status event arrives before the response", async () => {
    const { api, emit } = await openDetailsStep("jump", { api: { "POST /requests": NO_RESPONSE } });
    await sendRequest(api);

    await emit("request:status", { requestId: REQUEST_ID, status: "searching", version: 1 });

    expect(screen.queryByText(/^Your request:/)).not.toBeOnTheScreen();
  });

  it("ignores a second tap", async () => {
    const { api } = await openDetailsStep("jump", { api: { "POST /requests": NO_RESPONSE } });
    await sendRequest(api);

    await userEvent.press(screen.getByRole("button", { name: "Send request" }));

    expect(api.listCalls("POST /requests")).toHaveLength(1);
  });

  it("says that the phone is offline after the 10 s timeout", async () => {
    const { api } = await openDetailsStep("jump", { api: { "POST /requests": NO_RESPONSE } });
    await sendRequest(api);

    await advanceTime(10_000);

    expect(await screen.findByText(/^You're offline\. Check/)).toBeOnTheScreen();
  });

  it("is not queued while offline", async () => {
    const { api, setOnline } = await openDetailsStep("jump");
    await setOnline(false);
    await sendRequest(api);

    await setOnline(true);

    expect(api.listCalls("POST /requests")).toEqual([]);
  });

  it("is disabled when the coverage has ended meanwhile", async () => {
    const { api } = await openDetailsStep("jump", {
      api: { "POST /requests": createErrorReply("not_covered") },
    });

    await sendRequest(api);

    expect(screen.getByText("Not yet covered here")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Send request" })).toBeDisabled();
  });
});

describe("after a lost response", () => {
  it("repeats the idempotency key", async () => {
    const { api } = await loseResponse();
    const [firstKey] = listIdempotencyKeys(api);

    await sendRequest(api);

    expect(listIdempotencyKeys(api)).toEqual([expect.any(String), firstKey]);
  });

  it("repeats the idempotency key after a restart", async () => {
    const { api, restart } = await loseResponse();
    const [firstKey] = listIdempotencyKeys(api);
    await restart();
    await pressAndSettle("Continue request");

    await sendRequest(api);

    expect(listIdempotencyKeys(api)).toEqual([expect.any(String), firstKey]);
  });

  it("uses a new idempotency key for changed details", async () => {
    const { api } = await loseResponse();
    await pasteText("Notes (optional)", "Level B2");

    await sendRequest(api);

    expect(new Set(listIdempotencyKeys(api)).size).toBe(2);
  });

  it("opens the request that the server did create", async () => {
    const { api, emit } = await loseResponse();
    api.stub(createRequestStubs(createServiceRequest()));

    await emit("connected");

    expect(navigationRef.getCurrentRoute()?.name).toBe("RequestProgress");
  });

  it("removes the draft of the request that the server did create", async () => {
    const { api, emit, restart } = await loseResponse();
    api.stub(createRequestStubs(createServiceRequest()));
    await emit("connected");
    api.stub(createRequestStubs(createServiceRequest({ status: "cancelled", version: 2 })));
    await emit("connected");

    await restart();

    expect(screen.getByText("What happened?")).toBeOnTheScreen();
    expect(screen.queryByText("Unfinished request")).not.toBeOnTheScreen();
  });
});
