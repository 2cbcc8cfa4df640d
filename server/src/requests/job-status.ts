import type { AppContext } from "../context";
import { runInTransaction } from "../core/database/transaction";
import { ApiError, ValidationError } from "../core/errors";
import { recordPayment } from "../payments/payments";
import { enqueuePush } from "../push/enqueue-push";
import { retainLastPing } from "../tracking/location-pings";
import { JOB_STAGES, type JobStatusInput } from "./input-schemas";
import { lockPartyRequest } from "./locking";
import type { RequestStatus, TransitionName } from "./state-machine";
import { applyTransition } from "./transitions";

type JobStage = JobStatusInput["status"];

const TRANSITION_BY_STAGE: Record<JobStage, TransitionName> = {
  en_route: "depart",
  arrived: "arrive",
  in_service: "startService",
  completed: "complete",
};

function hasReachedStage(status: RequestStatus, stage: JobStage): boolean {
  return JOB_STAGES.slice(JOB_STAGES.indexOf(stage)).some((laterStage) => laterStage === status);
}

/** The app replays queued changes, so a stage that the job has already reached changes nothing. */
export function changeJobStatus(
  context: AppContext,
  professionalId: string,
  requestId: string,
  { status, paymentMethod }: JobStatusInput,
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const request = await lockPartyRequest(transaction, professionalId, requestId);
    if (hasReachedStage(request.status, status)) return;
    if (request.status === "cancelled") {
      throw new ApiError(
        "job_not_active",
        `Request ${requestId} was cancelled by the ${request.cancelledBy}`,
      );
    }

    await applyTransition(transaction, request, TRANSITION_BY_STAGE[status], {
      actor: { role: "professional", userId: professionalId },
    });
    if (status === "completed") {
      if (!paymentMethod) throw new ValidationError({ paymentMethod: "required" });
      await recordPayment(transaction, requestId, paymentMethod);
      await retainLastPing(transaction, requestId);
    }
    await enqueuePush(transaction, [request.driverId], {
      kind: "status_changed",
      requestId,
      status,
    });
  });
}
