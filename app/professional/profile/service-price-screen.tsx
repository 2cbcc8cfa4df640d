import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "@/app/navigation/screen-definition";
import { PriceExample } from "@/components/pricing/price-example";
import { RateFields } from "@/components/pricing/rate-fields";
import { ProfileLoader } from "@/components/profile/profile-loader";
import { UnsavedChangesNotice } from "@/components/profile/unsaved-changes-notice";
import { Button } from "@/components/ui/button";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { Header } from "@/components/ui/header";
import { ErrorNotice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { useDraftForm } from "@/hooks/use-draft-form";
import { useSavePricesMutation } from "@/hooks/use-professional-profile";
import { useToast } from "@/hooks/use-toast";
import type { PriceRule, Service } from "@/lib/api/generated";
import { goBack } from "@/lib/navigation/navigation";
import { createRatesFormValues, ratesFormSchema } from "@/lib/pricing/rates";

function PriceEditor({ service, prices }: { service: Service; prices: PriceRule[] }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const mutation = useSavePricesMutation();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const savedPrice = prices.find((price) => price.service === service);
  const otherPrices = prices.filter((price) => price.service !== service);
  const savedValues = createRatesFormValues(service, savedPrice);
  const form = useDraftForm({
    draftKey: `price:${service}`,
    schema: ratesFormSchema,
    defaultValues: savedValues,
  });

  function savePrices(newPrices: PriceRule[]): void {
    setIsConfirmingRemoval(false);
    mutation.mutate(
      { prices: newPrices },
      {
        onSuccess() {
          form.clearDraft();
          showToast(t("pricing.saved"));
          goBack();
        },
      },
    );
  }

  const submitForm = form.handleSubmit((rates) =>
    savePrices([...otherPrices, { service, ...rates }]),
  );

  return (
    <Screen
      header={<Header title={t(`catalog.services.${service}`)} />}
      footer={
        <>
          <ErrorNotice error={mutation.error} />
          <Button label={t("common.save")} isBusy={mutation.isPending} onPress={submitForm} />
        </>
      }
    >
      <PriceExample service={service} control={form.control} />
      <RateFields service={service} control={form.control} />
      {savedPrice && <UnsavedChangesNotice form={form} savedValues={savedValues} />}
      {savedPrice && (
        <Button
          label={t("pricing.removal.action")}
          variant="dangerText"
          isDisabled={mutation.isPending}
          onPress={() => setIsConfirmingRemoval(true)}
        />
      )}
      <ConfirmDialog
        isVisible={isConfirmingRemoval}
        title={t("pricing.removal.title")}
        message={t("pricing.removal.message")}
        confirmLabel={t("pricing.removal.confirm")}
        isDestructive
        onConfirm={() => savePrices(otherPrices)}
        onDismiss={() => setIsConfirmingRemoval(false)}
      />
    </Screen>
  );
}

export function ServicePriceScreen({ service }: ScreenProps<"ServicePrice">): ReactElement {
  const { t } = useTranslation();
  return (
    <ProfileLoader title={t(`catalog.services.${service}`)}>
      {(profile) => profile && <PriceEditor service={service} prices={profile.prices} />}
    </ProfileLoader>
  );
}
