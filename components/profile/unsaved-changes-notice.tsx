import type { ReactElement } from "react";
import { type FieldValues, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui/notice";
import type { DraftForm } from "@/hooks/use-draft-form";

interface UnsavedChangesNoticeProps<Input extends FieldValues, Output> {
  form: DraftForm<Input, Output>;
  savedValues: Input;
}

/** Keeps a restored draft from being mistaken for what the server has. */
export function UnsavedChangesNotice<Input extends FieldValues, Output>({
  form,
  savedValues,
}: UnsavedChangesNoticeProps<Input, Output>): ReactElement | null {
  const { t } = useTranslation();
  const values = useWatch({ control: form.control });
  if (JSON.stringify(values) === JSON.stringify(savedValues)) return null;

  function discardChanges(): void {
    form.reset(savedValues);
    form.clearDraft();
  }

  return (
    <Notice
      tone="warning"
      icon="pencil"
      message={t("profile.unsavedChanges")}
      action={{ label: t("profile.discardChanges"), onPress: discardChanges }}
    />
  );
}
