import type { ReactElement } from "react";
import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormTextField } from "@/components/ui/form-text-field";
import { Text } from "@/components/ui/text";
import type { PriceBreakdown, Service } from "@/lib/api/generated";
import type { RatesFormValues } from "@/lib/pricing/rates";

interface RateFieldsProps {
  service: Service;
  control: Control<RatesFormValues, unknown, PriceBreakdown>;
}

export function RateFields({ service, control }: RateFieldsProps): ReactElement {
  const { t } = useTranslation();
  const amountProps = {
    control,
    inputMode: "decimal",
    placeholder: "0",
    leading: <Text color="onSurfaceVariant">R$</Text>,
  } as const;
  return (
    <>
      <FormTextField name="baseFee" label={t("pricing.baseFee")} {...amountProps} />
      {service === "tow" && (
        <FormTextField name="perKm" label={t("pricing.perKm")} {...amountProps} />
      )}
      <FormTextField
        name="heavySurcharge"
        label={t("pricing.heavySurcharge")}
        hint={t("pricing.heavySurchargeHint")}
        {...amountProps}
      />
    </>
  );
}
