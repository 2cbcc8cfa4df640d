import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Button } from "@/components/ui/button";
import { Header } from "@/components/ui/header";
import { IconTile } from "@/components/ui/icon-tile";
import { ErrorNotice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { SECOND_MS } from "@/constants/time";
import { type PendingCode, useSendCodeMutation } from "@/hooks/use-auth";
import { useHardwareBack } from "@/hooks/use-hardware-back";
import { useRemainingSeconds } from "@/hooks/use-server-time";
import { useToast } from "@/hooks/use-toast";
import { translateError } from "@/lib/i18n/error-messages";
import { VERIFICATION_CODE_LENGTH, verificationCodeSchema } from "@/lib/input/identifiers";
import { maskPhone } from "@/lib/input/phone";
import { fontFamilies, sizes, typography } from "@/theme.config";

const RESEND_DELAY_MS = 30 * SECOND_MS;
const CODE_STYLE = {
  fontFamily: fontFamilies.bold,
  fontSize: typography.display.fontSize,
  letterSpacing: 8,
  minHeight: sizes.jobButton,
};

const codeFormSchema = z.object({ code: verificationCodeSchema });

function ResendButton({ phone, sentAt }: PendingCode): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const sendCode = useSendCodeMutation();
  const seconds = useRemainingSeconds(new Date(sentAt + RESEND_DELAY_MS).toISOString());

  if (seconds > 0) {
    return (
      <Text color="onSurfaceVariant" className="py-4 text-center" isTabular>
        {t("auth.code.resendIn", { seconds })}
      </Text>
    );
  }
  return (
    <Button
      label={t("auth.code.resend")}
      variant="link"
      isBusy={sendCode.isPending}
      onPress={() =>
        sendCode.mutate(phone, {
          onSuccess: () => showToast(t("auth.code.resent")),
          onError: (error) => showToast(translateError(error)),
        })
      }
    />
  );
}

interface CodeFormProps {
  pendingCode: PendingCode;
  isBusy: boolean;
  error: Error | null;
  onSubmit(code: string): void;
  onBack(): void;
}

/** The screen that takes an SMS code. It submits as soon as the code is complete. */
export function CodeForm({
  pendingCode,
  isBusy,
  error,
  onSubmit,
  onBack,
}: CodeFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(codeFormSchema), defaultValues: { code: "" } });
  const submitForm = form.handleSubmit(({ code }) => onSubmit(code));
  useHardwareBack(onBack);

  return (
    <Screen
      header={<Header title={t("auth.code.title")} onBack={onBack} />}
      footer={<Button label={t("auth.code.confirm")} isBusy={isBusy} onPress={submitForm} />}
    >
      <IconTile icon="message-text-lock" size={56} />
      <Text variant="display">{t("auth.code.heading")}</Text>
      <Text color="onSurfaceVariant">
        {t("auth.code.sentTo", { phone: maskPhone(pendingCode.phone) })}
      </Text>
      <Controller
        control={form.control}
        name="code"
        render={({ field, fieldState }) => (
          <TextField
            label={t("auth.code.label")}
            value={field.value}
            errorCode={fieldState.error?.message}
            onChangeText={(text) => {
              const code = text.replace(/\D/g, "");
              field.onChange(code);
              if (code.length === VERIFICATION_CODE_LENGTH && code !== field.value && !isBusy) {
                void submitForm();
              }
            }}
            placeholder="••••••"
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
            className="mt-2"
            style={CODE_STYLE}
          />
        )}
      />
      <ErrorNotice error={error} />
      <ResendButton {...pendingCode} />
    </Screen>
  );
}
