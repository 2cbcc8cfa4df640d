import type { PushData, Role } from "@/lib/api/generated";
import type { Destination } from "./navigation";

function getProfessionalDestination({ kind, requestId }: Partial<PushData>): Destination {
  if (kind === "incoming_request") return { name: "IncomingRequest" };
  if (kind === "hired") return { name: "ActiveJob" };
  if (kind === "report_outcome" && requestId) return { name: "JobDetail", params: { requestId } };
  return { name: "Jobs" };
}

/** Returns the screen that a tap on a push message opens, if there is one for `role`. */
export function getPushDestination(
  role: Role | null,
  data: Partial<PushData>,
): Destination | undefined {
  if (role === "professional") return getProfessionalDestination(data);
  if (role !== "driver" || !data.requestId) return undefined;

  const params = { requestId: data.requestId };
  return { name: data.kind === "report_outcome" ? "RequestDetail" : "RequestProgress", params };
}
