import type { ReactElement } from "react";
import type { UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormTextField } from "@/components/ui/form-text-field";
import { maskCpf } from "@/lib/input/identifiers";
import type { ProfileFormValues } from "@/lib/input/profile";

export function ProfileFields({ form }: { form: UseFormReturn<ProfileFormValues> }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label={t("auth.profile.name")}
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("cpf")}
      />
      <FormTextField
        control={form.control}
        name="cpf"
        label={t("auth.profile.cpf")}
        hint={t("auth.profile.cpfHint")}
        placeholder="000.000.000-00"
        mask={maskCpf}
        inputMode="numeric"
        autoComplete="off"
      />
    </>
  );
}
