import { EMPTY_DRAFT, type RequestDraft } from "@/lib/request-draft/draft";
import { createRequestInput } from "@/lib/request-draft/request-input";
import { createServiceRequest } from "@/test/fixtures/activity";
import { CAR, MOTORCYCLE } from "@/test/fixtures/request";

const { pickup } = createServiceRequest();
const ANSWERED_DRAFT: RequestDraft = { ...EMPTY_DRAFT, rolls: false, wheelPosition: "rear_left" };

it("leaves out the answers given for other services", () => {
  const input = createRequestInput({ service: "jump", vehicle: CAR, pickup }, ANSWERED_DRAFT);

  expect(input).toMatchObject({ rolls: undefined, wheelPosition: undefined });
});

it("leaves out a car's wheel for a motorcycle", () => {
  const input = createRequestInput(
    { service: "tire", vehicle: MOTORCYCLE, pickup },
    ANSWERED_DRAFT,
  );

  expect(input.wheelPosition).toBeUndefined();
});
