import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CodeForm } from "@/components/account/code-form";
import { PHONE_DRAFT_KEY, PhoneForm } from "@/components/account/phone-form";
import { Header } from "@/components/ui/header";
import { Text } from "@/components/ui/text";
import { usePendingCode } from "@/hooks/use-auth";
import { useCurrentUser } from "@/hooks/use-session";
import { useStoredValue } from "@/hooks/use-stored-value";
import { useToast } from "@/hooks/use-toast";
import { useChangePhoneMutation } from "@/hooks/use-user";
import { maskPhone } from "@/lib/input/phone";
import { goBack } from "@/lib/navigation/navigation";

export function ChangePhoneScreen(): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const user = useCurrentUser();
  const phoneDraft = useStoredValue(PHONE_DRAFT_KEY);
  const [pendingCode, setPendingCode] = usePendingCode();
  const changePhone = useChangePhoneMutation({
    onSaved() {
      phoneDraft.set(undefined);
      setPendingCode(undefined);
      showToast(t("account.phone.changed"));
    },
  });

  if (pendingCode) {
    return (
      <CodeForm
        pendingCode={pendingCode}
        isBusy={changePhone.isPending}
        error={changePhone.error}
        onSubmit={(code) =>
          changePhone.mutate({ phone: pendingCode.phone, code }, { onSuccess: goBack })
        }
        onBack={() => {
          changePhone.reset();
          setPendingCode(undefined);
        }}
      />
    );
  }
  return (
    <PhoneForm header={<Header title={t("account.phone.title")} />}>
      <Text variant="title">{t("account.phone.heading")}</Text>
      <Text color="onSurfaceVariant" className="mb-2">
        {t("account.phone.hint", { phone: maskPhone(user.phone ?? "") })}
      </Text>
    </PhoneForm>
  );
}
