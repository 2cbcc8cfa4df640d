import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FeatureRow } from "@/components/profile/feature-row";
import { ProfileLoader } from "@/components/profile/profile-loader";
import { SettingsFormScreen } from "@/components/profile/settings-form-screen";
import { Card } from "@/components/ui/card";
import { FormTextField } from "@/components/ui/form-text-field";
import { IconTile } from "@/components/ui/icon-tile";
import { SwitchRow } from "@/components/ui/switch-row";
import { Text } from "@/components/ui/text";
import { useDraftForm } from "@/hooks/use-draft-form";
import type { ProfessionalProfile } from "@/lib/api/generated";
import {
  instantQuotesFormSchema,
  MAX_INSTANT_QUOTE_PICKUP_KM,
  MAX_INSTANT_QUOTE_TOW_KM,
} from "@/lib/pricing/settings-forms";

const SAFEGUARDS = [
  { name: "withdrawal", icon: "bell-ring", color: "info" },
  { name: "lockedWheels", icon: "car-brake-alert", color: "tertiary" },
] as const;

function DistanceUnit({ maxKm }: { maxKm: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Text variant="small" color="onSurfaceVariant" isCompact>
      {t("profile.instantQuotes.unit", { maxKm })}
    </Text>
  );
}

function InstantQuotesEditor({ profile }: { profile: ProfessionalProfile }): ReactElement {
  const { t } = useTranslation();
  const savedValues = {
    isInstantQuoteEnabled: profile.isInstantQuoteEnabled,
    instantQuoteMaxPickupKm: String(profile.instantQuoteMaxPickupKm),
    instantQuoteMaxTowKm: String(profile.instantQuoteMaxTowKm),
  };
  const form = useDraftForm({
    draftKey: "instant-quotes",
    schema: instantQuotesFormSchema,
    defaultValues: savedValues,
  });
  const { field: switchField } = useController({
    control: form.control,
    name: "isInstantQuoteEnabled",
  });
  const distanceProps = {
    control: form.control,
    inputMode: "numeric",
    hint: t("profile.instantQuotes.limitHint"),
  } as const;

  return (
    <SettingsFormScreen
      title={t("profile.instantQuotes.title")}
      form={form}
      savedValues={savedValues}
    >
      <Card borderColor={switchField.value ? "success" : "outline"}>
        <SwitchRow
          label={t("profile.instantQuotes.switchLabel")}
          description={t("profile.instantQuotes.description")}
          leading={<IconTile icon="lightning-bolt" color="warning" />}
          isOn={switchField.value}
          onChange={switchField.onChange}
        />
      </Card>
      <FormTextField
        name="instantQuoteMaxPickupKm"
        label={t("profile.instantQuotes.maxPickup")}
        trailing={<DistanceUnit maxKm={MAX_INSTANT_QUOTE_PICKUP_KM} />}
        {...distanceProps}
      />
      {profile.services.includes("tow") && (
        <FormTextField
          name="instantQuoteMaxTowKm"
          label={t("profile.instantQuotes.maxTow")}
          trailing={<DistanceUnit maxKm={MAX_INSTANT_QUOTE_TOW_KM} />}
          {...distanceProps}
        />
      )}
      <Card className="mt-1 gap-4">
        {SAFEGUARDS.map(({ name, ...tile }) => (
          <FeatureRow
            key={name}
            {...tile}
            title={t(`profile.instantQuotes.${name}.title`)}
            description={t(`profile.instantQuotes.${name}.description`)}
          />
        ))}
      </Card>
    </SettingsFormScreen>
  );
}

export function InstantQuotesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ProfileLoader title={t("profile.instantQuotes.title")}>
      {(profile) => profile && <InstantQuotesEditor profile={profile} />}
    </ProfileLoader>
  );
}
