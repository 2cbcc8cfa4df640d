import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { ErrorNotice } from "@/components/ui/notice";
import type { SteppedApplicationForm } from "@/hooks/use-application-form";
import { useSubmitApplicationMutation } from "@/hooks/use-professional-profile";
import { useToast } from "@/hooks/use-toast";
import type { ApplicationInput, ProfessionalProfile } from "@/lib/api/generated";
import { willReturnToReview } from "@/lib/application/status";
import { goBack } from "@/lib/navigation/navigation";

interface SubmitApplicationButtonProps {
  profile: ProfessionalProfile | null;
  application: SteppedApplicationForm;
}

export function SubmitApplicationButton({
  profile,
  application,
}: SubmitApplicationButtonProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const mutation = useSubmitApplicationMutation();
  const [unconfirmedInput, setUnconfirmedInput] = useState<ApplicationInput | null>(null);

  function sendApplication(input: ApplicationInput): void {
    setUnconfirmedInput(null);
    mutation.mutate(input, {
      onSuccess({ status }) {
        application.clearDraft();
        showToast(t(status === "approved" ? "application.saved" : "application.submitted"));
        goBack();
      },
      onError: application.showServerErrors,
    });
  }

  const submitForm = application.form.handleSubmit(
    (input) =>
      willReturnToReview(profile, input) ? setUnconfirmedInput(input) : sendApplication(input),
    (errors) => application.openFirstInvalidStep(Object.keys(errors)),
  );
  const editLabel = t(profile?.status === "rejected" ? "application.resubmit" : "common.save");

  return (
    <>
      <ErrorNotice error={mutation.error} />
      <Button
        label={profile ? editLabel : t("application.submit")}
        isBusy={mutation.isPending}
        onPress={submitForm}
      />
      {unconfirmedInput && (
        <ConfirmDialog
          isVisible
          title={t("application.reviewWarning.title")}
          message={t("application.reviewWarning.message")}
          confirmLabel={t("application.reviewWarning.confirm")}
          onConfirm={() => sendApplication(unconfirmedInput)}
          onDismiss={() => setUnconfirmedInput(null)}
        />
      )}
    </>
  );
}
