import type { ReactElement } from "react";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PhotoField } from "@/components/photos/photo-field";
import type { ApplicationForm } from "@/hooks/use-application-form";
import { PHOTO_FIELDS } from "@/lib/application/application-form";

export function DocumentsStep({ form }: { form: ApplicationForm }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-4">
      {PHOTO_FIELDS.map(({ name, kind, maxCount }) => (
        <Controller
          key={name}
          control={form.control}
          name={name}
          render={({ field, fieldState }) => (
            <PhotoField
              label={t(`application.photoFields.${kind}.label`)}
              hint={t(`application.photoFields.${kind}.hint`)}
              kind={kind}
              maxCount={maxCount}
              value={field.value}
              onChange={field.onChange}
              errorCode={fieldState.error?.message}
            />
          )}
        />
      ))}
    </View>
  );
}
