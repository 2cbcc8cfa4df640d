import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Button } from "@/components/ui/button";
import { FormTextField } from "@/components/ui/form-text-field";
import { ErrorNotice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useSendCodeMutation } from "@/hooks/use-auth";
import { useDraftForm } from "@/hooks/use-draft-form";
import { maskPhone, phoneSchema } from "@/lib/input/phone";

export const PHONE_DRAFT_KEY = "phone-form";

const phoneFormSchema = z.object({ phone: phoneSchema });

interface PhoneFormProps extends PropsWithChildren {
  header: ReactNode;
  /** Shown below the button. */
  footnote?: ReactNode;
}

/** The screen that sends a code to a number, for sign-in and for a change of number. */
export function PhoneForm({ header, footnote, children }: PhoneFormProps): ReactElement {
  const { t } = useTranslation();
  const sendCode = useSendCodeMutation();
  const form = useDraftForm({
    draftKey: PHONE_DRAFT_KEY,
    schema: phoneFormSchema,
    defaultValues: { phone: "" },
  });
  const submitForm = form.handleSubmit(({ phone }) =>
    sendCode.mutate(phone, { onError: form.showServerErrors }),
  );

  return (
    <Screen
      header={header}
      footer={
        <>
          <ErrorNotice error={sendCode.error} />
          <Button label={t("auth.sendCode")} isBusy={sendCode.isPending} onPress={submitForm} />
          {footnote}
        </>
      }
    >
      {children}
      <FormTextField
        control={form.control}
        name="phone"
        label={t("auth.phone")}
        placeholder={t("auth.phonePlaceholder")}
        leading={<Text color="onSurfaceVariant">+55</Text>}
        mask={maskPhone}
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={submitForm}
      />
    </Screen>
  );
}
