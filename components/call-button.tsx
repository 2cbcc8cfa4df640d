import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { MissingAppDialog } from "@/components/missing-app-dialog";
import { Button, type ButtonProps } from "@/components/ui/button";
import { useServices } from "@/hooks/use-runtime";
import { maskPhone } from "@/lib/input/phone";

interface CallButtonProps extends Partial<ButtonProps> {
  /** In E.164, or a short number such as 190. */
  phone: string;
}

export function CallButton({ phone, ...buttonProps }: CallButtonProps): ReactElement {
  const { t } = useTranslation();
  const { linking } = useServices();
  const [isDialerMissing, setIsDialerMissing] = useState(false);

  async function openDialer(): Promise<void> {
    const isOpened = await linking.openUrl(`tel:${phone}`);
    setIsDialerMissing(!isOpened);
  }

  return (
    <>
      <Button label={t("common.call")} icon="phone" onPress={openDialer} {...buttonProps} />
      <MissingAppDialog
        isVisible={isDialerMissing}
        title={t("common.call")}
        message={t("common.noDialer")}
        value={phone.startsWith("+") ? maskPhone(phone) : phone}
        onDismiss={() => setIsDialerMissing(false)}
      />
    </>
  );
}
