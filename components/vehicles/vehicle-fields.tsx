import type { ReactElement } from "react";
import { useController, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { type TextInputProps, View } from "react-native";
import { FormTextField } from "@/components/ui/form-text-field";
import {
  isPlateRequired,
  type VehicleFormOutput,
  type VehicleFormValues,
} from "@/lib/vehicles/vehicle-form";
import { VehicleClassPicker } from "./vehicle-class-picker";

const UNASSISTED_INPUT_PROPS = { autoComplete: "off", autoCorrect: false } as const;

interface VehicleFieldsProps {
  form: UseFormReturn<VehicleFormValues, unknown, VehicleFormOutput>;
}

export function VehicleFields({ form: { control, setFocus } }: VehicleFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { field: classField } = useController({ control, name: "class", rules: { deps: "plate" } });

  function createInputProps(nextField: keyof VehicleFormValues): TextInputProps {
    return {
      ...UNASSISTED_INPUT_PROPS,
      autoCapitalize: "words",
      enterKeyHint: "next",
      submitBehavior: "submit",
      onSubmitEditing: () => setFocus(nextField),
    };
  }

  return (
    <>
      <VehicleClassPicker value={classField.value} onChange={classField.onChange} />
      <FormTextField
        control={control}
        name="make"
        label={t("vehicles.fields.make")}
        {...createInputProps("model")}
      />
      <FormTextField
        control={control}
        name="model"
        label={t("vehicles.fields.model")}
        {...createInputProps("year")}
      />
      <View className="flex-row gap-3">
        <FormTextField
          control={control}
          name="year"
          label={t("vehicles.fields.year")}
          inputMode="numeric"
          className="flex-1"
          {...createInputProps("colour")}
        />
        <FormTextField
          control={control}
          name="colour"
          label={t("vehicles.fields.colour")}
          className="flex-1"
          {...createInputProps("plate")}
        />
      </View>
      <FormTextField
        control={control}
        name="plate"
        label={t(
          isPlateRequired(classField.value)
            ? "vehicles.fields.plate"
            : "vehicles.fields.optionalPlate",
        )}
        placeholder={t("vehicles.fields.platePlaceholder")}
        autoCapitalize="characters"
        enterKeyHint="done"
        {...UNASSISTED_INPUT_PROPS}
      />
    </>
  );
}
