import type { UseMutationResult } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Button } from "@/components/ui/button";
import { FormTextField } from "@/components/ui/form-text-field";
import { ErrorNotice, Notice } from "@/components/ui/notice";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useDraftForm } from "@/hooks/use-draft-form";
import { useHasPassed } from "@/hooks/use-has-passed";
import type { CloseJobInput, Job } from "@/lib/api/generated";
import { createRequiredTextSchema } from "@/lib/input/text";

const MAX_REASON_LENGTH = 300;
const closeFormSchema = z.object({ reason: createRequiredTextSchema(MAX_REASON_LENGTH) });

interface CloseStalledJobProps {
  job: Pick<Job, "id" | "closableAt">;
  mutation: UseMutationResult<unknown, Error, CloseJobInput>;
}

/** Lets either party close a stalled job with a reason. It shows nothing before `closableAt`. */
export function CloseStalledJob({ job, mutation }: CloseStalledJobProps): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const isClosable = useHasPassed(job.closableAt);
  const form = useDraftForm({
    draftKey: `close-job:${job.id}`,
    schema: closeFormSchema,
    defaultValues: { reason: "" },
  });
  if (!isClosable) return null;

  // Success unmounts this component, and the callbacks of `mutate` do not run after that.
  const submitForm = form.handleSubmit((values) =>
    mutation.mutateAsync(values).then(form.clearDraft, form.showServerErrors),
  );

  return (
    <>
      <Notice
        tone="warning"
        message={t("tracking.close.hint")}
        action={{ label: t("tracking.close.action"), onPress: () => setIsOpen(true) }}
      />
      <Sheet
        isVisible={isOpen}
        title={t("tracking.close.title")}
        onClose={() => setIsOpen(false)}
        footer={
          <>
            <ErrorNotice error={mutation.error} />
            <Button
              label={t("tracking.close.confirm")}
              variant="danger"
              isBusy={mutation.isPending}
              onPress={submitForm}
            />
          </>
        }
      >
        <Text color="onSurfaceVariant">{t("tracking.close.message")}</Text>
        <FormTextField
          control={form.control}
          name="reason"
          label={t("tracking.close.reason")}
          maxLength={MAX_REASON_LENGTH}
          multiline
        />
      </Sheet>
    </>
  );
}
