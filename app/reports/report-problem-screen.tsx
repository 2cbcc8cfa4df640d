import type { ReactElement } from "react";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "@/app/navigation/screen-definition";
import { PhotoField } from "@/components/photos/photo-field";
import { CategoryPicker } from "@/components/reports/category-picker";
import { Button } from "@/components/ui/button";
import { FormTextField } from "@/components/ui/form-text-field";
import { Header } from "@/components/ui/header";
import { ErrorNotice, Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { useDraftForm } from "@/hooks/use-draft-form";
import { useCreateReportMutation } from "@/hooks/use-own-reports";
import { useToast } from "@/hooks/use-toast";
import {
  MAX_DESCRIPTION_LENGTH,
  MAX_REPORT_PHOTO_COUNT,
  reportFormSchema,
} from "@/lib/input/problem-report";
import { goBack } from "@/lib/navigation/navigation";

export function ReportProblemScreen({ requestId }: ScreenProps<"ReportProblem">): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const form = useDraftForm({
    draftKey: `report:${requestId}`,
    schema: reportFormSchema,
    defaultValues: { description: "", photoIds: [] },
  });
  const createReport = useCreateReportMutation(requestId, () => {
    form.clearDraft();
    showToast(t("reports.sent"));
  });
  const submitForm = form.handleSubmit((values) =>
    createReport.mutate(values, { onSuccess: goBack, onError: form.showServerErrors }),
  );

  return (
    <Screen
      header={<Header title={t("reports.title")} />}
      footer={
        <>
          <ErrorNotice error={createReport.error} />
          <Button
            label={t("reports.submit")}
            isBusy={createReport.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <Controller
        control={form.control}
        name="category"
        render={({ field, fieldState }) => (
          <CategoryPicker
            value={field.value}
            onChange={field.onChange}
            errorCode={fieldState.error?.message}
          />
        )}
      />
      <FormTextField
        control={form.control}
        name="description"
        label={t("reports.description")}
        placeholder={t("reports.descriptionPlaceholder")}
        maxLength={MAX_DESCRIPTION_LENGTH}
        multiline
      />
      <Controller
        control={form.control}
        name="photoIds"
        render={({ field, fieldState }) => (
          <PhotoField
            label={t("reports.photos")}
            hint={t("reports.photosHint", { maximum: MAX_REPORT_PHOTO_COUNT })}
            kind="report_photo"
            maxCount={MAX_REPORT_PHOTO_COUNT}
            value={field.value}
            onChange={field.onChange}
            errorCode={fieldState.error?.message}
          />
        )}
      />
      <Notice tone="info" icon="lock-outline" message={t("reports.privacyHint")} />
    </Screen>
  );
}
