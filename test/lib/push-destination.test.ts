import { getPushDestination } from "@/lib/navigation/push-destination";

it.each([
  ["professional", "incoming_request", "IncomingRequest"],
  ["professional", "instant_quote_sent", "Jobs"],
  ["professional", "hired", "ActiveJob"],
  ["professional", "cancelled", "Jobs"],
  ["professional", "review_decision", "Jobs"],
  ["professional", "report_outcome", "JobDetail"],
  ["driver", "first_offer", "RequestProgress"],
  ["driver", "status_changed", "RequestProgress"],
  ["driver", "cancelled", "RequestProgress"],
  ["driver", "report_outcome", "RequestDetail"],
  ["reviewer", "hired", undefined],
] as const)("a %s's tap on %s opens %s", (role, kind, expectedName) => {
  expect(getPushDestination(role, { kind, requestId: "request-id" })?.name).toBe(expectedName);
});
