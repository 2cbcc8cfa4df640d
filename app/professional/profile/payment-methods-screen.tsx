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
import { PAYMENT_ICONS } from "@/constants/icons";
import { useDraftForm } from "@/hooks/use-draft-form";
import type { ProfessionalProfile } from "@/lib/api/generated";
import { paymentMethodsFormSchema } from "@/lib/pricing/settings-forms";

function PaymentMethodsEditor({ profile }: { profile: ProfessionalProfile }): ReactElement {
  const { t } = useTranslation();
  const savedValues = { acceptsCard: profile.acceptsCard, pixKey: profile.pixKey ?? "" };
  const form = useDraftForm({
    draftKey: "payment-methods",
    schema: paymentMethodsFormSchema,
    defaultValues: savedValues,
  });
  const { field: cardField } = useController({ control: form.control, name: "acceptsCard" });

  return (
    <SettingsFormScreen title={t("profile.payment.title")} form={form} savedValues={savedValues}>
      <Text color="onSurfaceVariant">{t("profile.payment.introduction")}</Text>
      <Card>
        <FeatureRow
          {...PAYMENT_ICONS.cash}
          title={t("catalog.paymentMethods.cash")}
          description={t("profile.payment.cash")}
        />
      </Card>
      <Card>
        <SwitchRow
          label={t("catalog.paymentMethods.card")}
          description={t("profile.payment.card")}
          leading={<IconTile {...PAYMENT_ICONS.card} />}
          isOn={cardField.value}
          onChange={cardField.onChange}
        />
      </Card>
      <Card className="gap-3">
        <FeatureRow
          {...PAYMENT_ICONS.pix}
          title={t("catalog.paymentMethods.pix")}
          description={t("profile.payment.pix")}
        />
        <FormTextField
          control={form.control}
          name="pixKey"
          label={t("profile.payment.pixKey")}
          hint={t("profile.payment.pixKeyHint")}
          placeholder={t("profile.payment.pixKeyPlaceholder")}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
        />
      </Card>
    </SettingsFormScreen>
  );
}

export function PaymentMethodsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ProfileLoader title={t("profile.payment.title")}>
      {(profile) => profile && <PaymentMethodsEditor profile={profile} />}
    </ProfileLoader>
  );
}
