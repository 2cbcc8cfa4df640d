import type { ReactElement } from "react";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { CompletionSummary } from "@/components/ratings/completion-summary";
import { StarInput } from "@/components/ratings/star-input";
import { Button } from "@/components/ui/button";
import { FormTextField } from "@/components/ui/form-text-field";
import { Header } from "@/components/ui/header";
import { IconButton } from "@/components/ui/icon-button";
import { ErrorNotice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useDraftForm } from "@/hooks/use-draft-form";
import { useUnfollowRequest } from "@/hooks/use-followed-request";
import { useHardwareBack } from "@/hooks/use-hardware-back";
import { useSaveRatingMutation } from "@/hooks/use-ratings";
import { useToast } from "@/hooks/use-toast";
import type { ServiceRequest } from "@/lib/api/generated";
import { formatDateTime } from "@/lib/i18n/format";
import { MAX_COMMENT_LENGTH, ratingFormSchema } from "@/lib/input/rating";
import { goBack, navigateTo, resetHistory } from "@/lib/navigation/navigation";

export function RateScreen({ request }: { request: ServiceRequest }): ReactElement {
  const { t } = useTranslation();
  const { id: requestId, rating } = request;
  const showToast = useToast();
  const unfollowRequest = useUnfollowRequest(requestId);
  const form = useDraftForm({
    draftKey: `rating:${requestId}`,
    schema: ratingFormSchema,
    defaultValues: { stars: rating?.stars ?? 0, comment: rating?.comment ?? "" },
  });
  const saveRating = useSaveRatingMutation(request, () => {
    form.clearDraft();
    showToast(t("rating.saved"));
  });
  const submitForm = form.handleSubmit((values) =>
    saveRating.mutate(values, { onSuccess: openActivity, onError: form.showServerErrors }),
  );
  useAnnouncement(rating ? null : t("rating.title"));
  useHardwareBack(leaveScreen);

  function openActivity(): void {
    unfollowRequest();
    resetHistory({ name: "Request" }, { name: "Activity" });
  }

  function leaveScreen(): void {
    unfollowRequest();
    goBack();
  }

  const reportButton = (
    <IconButton
      icon="flag-outline"
      color="onSurfaceVariant"
      accessibilityLabel={t("reports.title")}
      onPress={() => navigateTo({ name: "ReportProblem", params: { requestId } })}
    />
  );
  return (
    <Screen
      header={
        <Header
          title={t(rating ? "rating.editTitle" : "rating.title")}
          onBack={leaveScreen}
          trailing={reportButton}
        />
      }
      footer={
        <>
          <ErrorNotice error={saveRating.error} />
          <Button
            label={t(rating ? "common.save" : "rating.submit")}
            isBusy={saveRating.isPending}
            onPress={submitForm}
          />
          {!rating && (
            <Button
              label={t("rating.skip")}
              variant="text"
              size="touchTarget"
              onPress={openActivity}
            />
          )}
        </>
      }
    >
      <CompletionSummary request={request} />
      <Controller
        control={form.control}
        name="stars"
        render={({ field, fieldState }) => (
          <StarInput
            value={field.value}
            onChange={field.onChange}
            errorCode={fieldState.error?.message}
          />
        )}
      />
      <FormTextField
        control={form.control}
        name="comment"
        label={t("rating.comment")}
        isLabelHidden
        placeholder={t("rating.commentPlaceholder")}
        hint={
          rating
            ? t("rating.editableUntil", { time: formatDateTime(rating.editableUntil) })
            : t("rating.commentHint")
        }
        maxLength={MAX_COMMENT_LENGTH}
        multiline
      />
    </Screen>
  );
}
