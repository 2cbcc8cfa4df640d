import type { ReactElement } from "react";
import { JobOutcomeView } from "@/components/jobs/job-outcome-view";
import { JobProgressView } from "@/components/jobs/job-progress-view";
import { PaymentView } from "@/components/jobs/payment-view";
import { UnavailableJobView } from "@/components/jobs/unavailable-job-view";
import { useCurrentJobQuery } from "@/hooks/use-current-job";
import { useServices } from "@/hooks/use-runtime";
import { useStatusQueue } from "@/hooks/use-status-queue";
import { useStoredState } from "@/hooks/use-stored-value";
import type { Job } from "@/lib/api/generated";
import { getNextStage, type StatusChange } from "@/lib/jobs/job-status";

function JobSteps({ job }: { job: Job }): ReactElement {
  const { feedback } = useServices();
  const { enqueueChange } = useStatusQueue();
  // Stored, because the professional leaves for their bank's app to check a Pix payment.
  const [completionDraft, setCompletionDraft] = useStoredState<StatusChange>(
    `job-completion:${job.id}`,
  );
  const nextStage = getNextStage(job);
  if (!nextStage) return <JobOutcomeView job={job} />;

  function advanceJob(change: StatusChange): void {
    if (change.status === "completed") setCompletionDraft(change);
    else submitChange(change);
  }

  function submitChange(change: StatusChange): void {
    enqueueChange(change);
    setCompletionDraft(undefined);
    feedback.vibrateSuccess();
  }

  if (completionDraft && nextStage === "completed") {
    return (
      <PaymentView
        job={job}
        method={completionDraft.paymentMethod}
        onSelect={(paymentMethod) => setCompletionDraft({ ...completionDraft, paymentMethod })}
        onConfirm={() => submitChange(completionDraft)}
        onBack={() => setCompletionDraft(undefined)}
      />
    );
  }
  return (
    <JobProgressView
      job={job}
      nextStage={nextStage}
      onAdvance={() => advanceJob({ requestId: job.id, status: nextStage })}
    />
  );
}

export function ActiveJobScreen(): ReactElement {
  const jobQuery = useCurrentJobQuery();
  return jobQuery.data ? (
    <JobSteps job={jobQuery.data} />
  ) : (
    <UnavailableJobView kind="active" query={jobQuery} />
  );
}
