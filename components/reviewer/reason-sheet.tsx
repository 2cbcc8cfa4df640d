import type { UseMutationResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { FormTextField } from "@/components/ui/form-text-field";
import { ErrorNotice } from "@/components/ui/notice";
import { Sheet } from "@/components/ui/sheet";
import { useDraftForm } from "@/hooks/use-draft-form";
import { useToast } from "@/hooks/use-toast";
import type { ReviewReasonInput } from "@/lib/api/generated";
import { MAX_REASON_LENGTH, reasonFormSchema } from "@/lib/review/forms";

interface ReasonSheetProps<Data> {
  decision: "reject" | "suspend" | "reinstate" | "closeJob";
  recordId: string;
  mutation: UseMutationResult<Data, Error, ReviewReasonInput>;
  presets?: { label: string; text: string }[];
  onClose(): void;
  onDecided?(): void;
  onError?(error: Error): void;
}

/** Asks for the reason of a reviewer's decision, and sends the decision. */
export function ReasonSheet<Data>({
  decision,
  recordId,
  mutation,
  presets,
  onClose,
  onDecided = onClose,
  onError,
}: ReasonSheetProps<Data>): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const form = useDraftForm({
    draftKey: `${decision}:${recordId}`,
    schema: reasonFormSchema,
    defaultValues: { reason: "" },
  });
  const reason = useWatch({ control: form.control, name: "reason" });
  const submitForm = form.handleSubmit((input) =>
    mutation.mutate(input, {
      onSuccess() {
        form.clearDraft();
        showToast(t(`reviewer.decisions.${decision}.done`));
        onDecided();
      },
      onError,
    }),
  );

  return (
    <Sheet
      isVisible
      title={t(`reviewer.decisions.${decision}.title`)}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={mutation.error} />
          <Button
            label={t(`reviewer.decisions.${decision}.confirm`)}
            variant={decision === "reinstate" ? "primary" : "danger"}
            isBusy={mutation.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <FormTextField
        control={form.control}
        name="reason"
        label={t("reviewer.reason")}
        hint={t(`reviewer.decisions.${decision}.hint`)}
        multiline
        maxLength={MAX_REASON_LENGTH}
      />
      {presets && (
        <View role="radiogroup" className="flex-row flex-wrap gap-x-2">
          {presets.map(({ label, text }) => (
            <Chip
              key={label}
              label={label}
              isSelected={reason === text}
              onPress={() => form.setValue("reason", text, { shouldValidate: true })}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
}
