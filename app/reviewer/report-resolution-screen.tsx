import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "@/app/navigation/screen-definition";
import { ActionHistory } from "@/components/reviewer/action-history";
import { ResolutionFields } from "@/components/reviewer/reports/resolution-fields";
import { Button } from "@/components/ui/button";
import { Header } from "@/components/ui/header";
import { ErrorNotice } from "@/components/ui/notice";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { ListSkeleton } from "@/components/ui/skeleton";
import { useDraftForm } from "@/hooks/use-draft-form";
import { useReportQuery, useResolveReportMutation } from "@/hooks/use-review-reports";
import { useToast } from "@/hooks/use-toast";
import { goBack } from "@/lib/navigation/navigation";
import { DEFAULT_RESOLUTION_VALUES, resolutionFormSchema } from "@/lib/review/forms";

export function ReportResolutionScreen({
  reportId,
}: ScreenProps<"ReportResolution">): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const query = useReportQuery(reportId);
  const mutation = useResolveReportMutation(reportId);
  const form = useDraftForm({
    draftKey: `resolution:${reportId}`,
    schema: resolutionFormSchema,
    defaultValues: DEFAULT_RESOLUTION_VALUES,
  });
  const submitForm = form.handleSubmit((resolution) =>
    mutation.mutate(resolution, {
      onSuccess() {
        form.clearDraft();
        showToast(t("reviewer.resolution.done"));
        goBack();
      },
      onError: form.showServerErrors,
    }),
  );
  const isOpen = query.data?.report.outcome === null;

  return (
    <Screen
      header={<Header title={t("reviewer.resolution.title")} />}
      footer={
        <>
          <ErrorNotice error={mutation.error} />
          {isOpen && (
            <Button
              label={t("reviewer.resolution.confirm")}
              isBusy={mutation.isPending}
              onPress={submitForm}
            />
          )}
        </>
      }
    >
      <QueryView query={query} skeleton={<ListSkeleton />}>
        {(detail) =>
          isOpen ? (
            <ResolutionFields detail={detail} control={form.control} />
          ) : (
            <ActionHistory actions={detail.actions} />
          )
        }
      </QueryView>
    </Screen>
  );
}
