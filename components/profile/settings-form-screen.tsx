import type { PropsWithChildren, ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { Header } from "@/components/ui/header";
import { ErrorNotice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import type { DraftForm } from "@/hooks/use-draft-form";
import { useSaveSettingsMutation } from "@/hooks/use-professional-profile";
import { useToast } from "@/hooks/use-toast";
import type { ProfessionalSettingsInput } from "@/lib/api/generated";
import { goBack } from "@/lib/navigation/navigation";
import { UnsavedChangesNotice } from "./unsaved-changes-notice";

interface SettingsFormScreenProps<Input extends FieldValues, Output> extends PropsWithChildren {
  title: string;
  form: DraftForm<Input, Output>;
  savedValues: Input;
}

/** A screen whose Save button sends `form` as a change to the professional's settings. */
export function SettingsFormScreen<
  Input extends FieldValues,
  Output extends ProfessionalSettingsInput,
>({ title, form, savedValues, children }: SettingsFormScreenProps<Input, Output>): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const mutation = useSaveSettingsMutation();
  const submitForm = form.handleSubmit((settings) =>
    mutation.mutate(settings, {
      onSuccess() {
        form.clearDraft();
        showToast(t("profile.saved"));
        goBack();
      },
      onError: form.showServerErrors,
    }),
  );

  return (
    <Screen
      header={<Header title={title} />}
      footer={
        <>
          <ErrorNotice error={mutation.error} />
          <Button label={t("common.save")} isBusy={mutation.isPending} onPress={submitForm} />
        </>
      }
    >
      {children}
      <UnsavedChangesNotice form={form} savedValues={savedValues} />
    </Screen>
  );
}
