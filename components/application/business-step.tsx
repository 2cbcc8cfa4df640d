import type { ReactElement } from "react";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormTextField } from "@/components/ui/form-text-field";
import type { ApplicationForm } from "@/hooks/use-application-form";
import { maskTaxId } from "@/lib/input/identifiers";
import { CityField } from "./city-field";

export function BusinessStep({ form }: { form: ApplicationForm }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={form.control}
        name="legalName"
        label={t("application.legalName")}
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("taxId")}
      />
      <FormTextField
        control={form.control}
        name="taxId"
        label={t("application.taxId")}
        mask={maskTaxId}
        // A CNPJ may contain letters, so a numeric keypad does not do.
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <Controller
        control={form.control}
        name="baseCity"
        render={({ field, fieldState }) => (
          <CityField
            value={field.value}
            onChange={field.onChange}
            errorCode={fieldState.error?.message}
          />
        )}
      />
    </>
  );
}
