import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Header } from "@/components/ui/header";
import { IconTile } from "@/components/ui/icon-tile";
import { Notice } from "@/components/ui/notice";
import { Option } from "@/components/ui/option";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { PAYMENT_ICONS } from "@/constants/icons";
import { useHardwareBack } from "@/hooks/use-hardware-back";
import type { Job, PaymentMethod } from "@/lib/api/generated";
import { formatMoney } from "@/lib/i18n/format";
import { PixQrCode } from "./pix-qr-code";

interface MethodOptionsProps {
  job: Job;
  method: PaymentMethod | undefined;
  onSelect(method: PaymentMethod | undefined): void;
}

function MethodOptions({ job, method, onSelect }: MethodOptionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" className="gap-2">
      <Text role="heading" variant="heading" className="my-1">
        {t("jobs.payment.question")}
      </Text>
      {job.paymentMethods.map((option) => (
        <Option
          key={option}
          label={t(`catalog.paymentMethods.${option}`)}
          leading={<IconTile {...PAYMENT_ICONS[option]} size={40} />}
          isSelected={option === method}
          onPress={() => onSelect(option)}
        />
      ))}
    </View>
  );
}

interface PaymentViewProps extends MethodOptionsProps {
  onConfirm(): void;
  onBack(): void;
}

/** Asks for the payment method that was used. Pix replaces the options with its BR Code. */
export function PaymentView({
  job,
  method,
  onSelect,
  onConfirm,
  onBack,
}: PaymentViewProps): ReactElement {
  const { t } = useTranslation();
  const pixPayload = method === "pix" ? job.pixPayload : null;
  const clearMethod = (): void => onSelect(undefined);
  const handleBack = pixPayload ? clearMethod : onBack;
  useHardwareBack(handleBack);

  return (
    <Screen
      header={<Header title={t("jobs.payment.title")} onBack={handleBack} />}
      footer={
        <Button
          label={t("jobs.payment.confirm")}
          size="jobButton"
          isDisabled={!method}
          onPress={onConfirm}
        />
      }
    >
      <Card className="items-center gap-3">
        <View className="items-center">
          <Text variant="small" color="onSurfaceVariant" className="text-center">
            {t("jobs.payment.amountDue")}
          </Text>
          <Text variant="hero" isCompact>
            {formatMoney(job.priceCents)}
          </Text>
        </View>
        {pixPayload ? <PixQrCode payload={pixPayload} /> : null}
      </Card>
      {pixPayload ? (
        <>
          <Notice tone="info" message={t("jobs.payment.pixHint")} />
          <Button label={t("jobs.payment.changeMethod")} variant="link" onPress={clearMethod} />
        </>
      ) : (
        <MethodOptions job={job} method={method} onSelect={onSelect} />
      )}
    </Screen>
  );
}
