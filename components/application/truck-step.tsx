import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { FieldError } from "@/components/ui/field-error";
import { FormTextField } from "@/components/ui/form-text-field";
import { Icon } from "@/components/ui/icon";
import { Option } from "@/components/ui/option";
import { Text } from "@/components/ui/text";
import type { IconName } from "@/constants/icons";
import type { ApplicationForm } from "@/hooks/use-application-form";
import type { TruckType } from "@/lib/api/generated";
import { TRUCK_TYPES } from "@/lib/application/application-form";

const TRUCK_TYPE_ICONS: Record<TruckType, IconName> = {
  flatbed: "truck-flatbed",
  wheel_lift: "tow-truck",
  heavy_wrecker: "truck",
  trailer: "truck-trailer",
  service_vehicle: "van-utility",
};

export function TruckStep({ form }: { form: ApplicationForm }): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: "truckType" });
  return (
    <>
      <FormTextField
        control={form.control}
        name="truckPlate"
        label={t("application.truckPlate")}
        placeholder="ABC1D23"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <View role="radiogroup" className="gap-2">
        <Text variant="smallStrong">{t("application.truckType")}</Text>
        <FieldError code={fieldState.error?.message} />
        {TRUCK_TYPES.map((truckType) => (
          <Option
            key={truckType}
            label={t(`catalog.truckTypes.${truckType}`)}
            leading={<Icon name={TRUCK_TYPE_ICONS[truckType]} color="primaryText" size={28} />}
            isSelected={field.value === truckType}
            onPress={() => field.onChange(truckType)}
          />
        ))}
      </View>
    </>
  );
}
