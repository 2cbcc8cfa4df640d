import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Chip } from "@/components/ui/chip";
import { FieldError } from "@/components/ui/field-error";
import { Icon } from "@/components/ui/icon";
import { Option } from "@/components/ui/option";
import { Text } from "@/components/ui/text";
import { SERVICES, VEHICLE_CLASSES } from "@/constants/catalog";
import { SERVICE_ICONS, VEHICLE_CLASS_ICONS } from "@/constants/icons";
import type { ApplicationForm } from "@/hooks/use-application-form";

function toggleItem<Item>(items: Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((otherItem) => otherItem !== item) : [...items, item];
}

export function ServicesStep({ form }: { form: ApplicationForm }): ReactElement {
  const { t } = useTranslation();
  const services = useController({ control: form.control, name: "services" });
  const classes = useController({ control: form.control, name: "classes" });
  return (
    <>
      <View className="gap-2">
        <Text variant="smallStrong">{t("application.services")}</Text>
        <FieldError code={services.fieldState.error?.message} />
        {SERVICES.map((service) => (
          <Option
            key={service}
            role="checkbox"
            label={t(`catalog.services.${service}`)}
            leading={
              <Icon name={SERVICE_ICONS[service].icon} color={SERVICE_ICONS[service].color} />
            }
            isSelected={services.field.value.includes(service)}
            onPress={() => services.field.onChange(toggleItem(services.field.value, service))}
          />
        ))}
      </View>
      <View className="gap-1">
        <Text variant="smallStrong">{t("application.classes")}</Text>
        <FieldError code={classes.fieldState.error?.message} />
        <View className="flex-row flex-wrap gap-x-2">
          {VEHICLE_CLASSES.map((vehicleClass) => (
            <Chip
              key={vehicleClass}
              role="checkbox"
              label={t(`catalog.vehicleClasses.${vehicleClass}`)}
              icon={VEHICLE_CLASS_ICONS[vehicleClass]}
              isSelected={classes.field.value.includes(vehicleClass)}
              onPress={() => classes.field.onChange(toggleItem(classes.field.value, vehicleClass))}
            />
          ))}
        </View>
      </View>
    </>
  );
}
