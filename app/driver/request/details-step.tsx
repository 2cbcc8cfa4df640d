import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { RequestSummaryCard } from "@/components/request/request-summary-card";
import { RollsPicker } from "@/components/request/rolls-picker";
import { StepHeader } from "@/components/request/step-header";
import { WheelPicker } from "@/components/request/wheel-picker";
import { Button } from "@/components/ui/button";
import { FieldError } from "@/components/ui/field-error";
import { ErrorNotice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { useRequestDraft } from "@/hooks/use-request-draft";
import { useSendRequestMutation } from "@/hooks/use-send-request";
import { useToast } from "@/hooks/use-toast";
import { getErrorCode } from "@/lib/api/errors";
import {
  createRequestInput,
  isAnswerMissing,
  MAX_NOTES_LENGTH,
  type RequestOutline,
} from "@/lib/request-draft/request-input";

interface DetailsStepProps {
  outline: RequestOutline;
  onChangeVehicle(): void;
  onSent(requestId: string): void;
  onBack(): void;
}

export function DetailsStep({
  outline,
  onChangeVehicle,
  onSent,
  onBack,
}: DetailsStepProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const { draft, updateDraft } = useRequestDraft();
  const sendRequest = useSendRequestMutation({ onSent });
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { service, vehicle } = outline;
  const input = createRequestInput(outline, draft);

  function submitRequest(): void {
    setIsSubmitted(true);
    // The question may be scrolled out of view, so its own error is not enough.
    if (isAnswerMissing(input)) showToast(t("request.details.answerMissing"));
    else sendRequest.mutate(input);
  }

  return (
    <Screen
      header={<StepHeader service={service} step="details" onBack={onBack} />}
      footer={
        <>
          <ErrorNotice error={sendRequest.error} />
          <Button
            label={t("request.details.send")}
            isBusy={sendRequest.isPending}
            isDisabled={getErrorCode(sendRequest.error) === "not_covered"}
            onPress={submitRequest}
          />
        </>
      }
    >
      <RequestSummaryCard outline={outline} onChangeVehicle={onChangeVehicle} />
      {service === "tow" && (
        <>
          <Text variant="smallStrong">{t("request.details.rollsQuestion")}</Text>
          <RollsPicker value={draft.rolls} onChange={(rolls) => updateDraft({ rolls })} />
        </>
      )}
      {service === "tire" && (
        <>
          <Text variant="smallStrong">{t("request.details.wheelQuestion")}</Text>
          <WheelPicker
            vehicleClass={vehicle.class}
            value={draft.wheelPosition}
            onChange={(wheelPosition) => updateDraft({ wheelPosition })}
          />
        </>
      )}
      {isSubmitted && isAnswerMissing(input) && <FieldError code="selection_required" />}
      <TextField
        label={t("request.details.notes")}
        placeholder={t(`request.details.notesExamples.${service}`)}
        hint={t("request.details.notesHint")}
        multiline
        maxLength={MAX_NOTES_LENGTH}
        value={draft.notes}
        onChangeText={(notes) => updateDraft({ notes })}
      />
    </Screen>
  );
}
