import type { PropsWithChildren, ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { LicencePlate } from "@/components/licence-plate";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { DetailRow } from "@/components/ui/detail-row";
import { Text } from "@/components/ui/text";
import type { ApplicationForm } from "@/hooks/use-application-form";
import { formatCity, getTaxIdLabel } from "@/lib/application/format";
import type { ApplicationStep } from "@/lib/application/steps";
import { normalizeIdentifier } from "@/lib/input/identifiers";
import { ApplicationPhotos } from "./application-photos";
import { ServicePills } from "./service-pills";

interface StepCardProps extends PropsWithChildren {
  step: ApplicationStep;
  onEdit(step: ApplicationStep): void;
}

function StepCard({ step, onEdit, children }: StepCardProps): ReactElement {
  const { t } = useTranslation();
  const label = t(`application.steps.${step}.label`);
  return (
    <Card className="gap-2">
      <View className="-my-3 -mr-3 flex-row items-center">
        <Text role="heading" variant="bodyStrong" className="flex-1">
          {label}
        </Text>
        <Button
          label={t("application.edit")}
          accessibilityLabel={t("application.editStep", { step: label })}
          variant="link"
          size="touchTarget"
          onPress={() => onEdit(step)}
        />
      </View>
      {children}
    </Card>
  );
}

interface SummaryStepProps extends Pick<StepCardProps, "onEdit"> {
  form: ApplicationForm;
}

export function SummaryStep({ form, onEdit }: SummaryStepProps): ReactElement {
  const { t } = useTranslation();
  const values = useWatch({ control: form.control, compute: (formValues) => formValues });
  const { legalName, taxId, baseCity, truckType, truckPlate, services, classes } = values;
  return (
    <>
      <StepCard step="business" onEdit={onEdit}>
        <DetailRow label={t("application.name")} value={legalName} />
        <DetailRow label={getTaxIdLabel(taxId)} value={taxId} />
        {baseCity && <DetailRow label={t("application.baseCity")} value={formatCity(baseCity)} />}
      </StepCard>
      <StepCard step="truck" onEdit={onEdit}>
        {truckType && (
          <DetailRow
            label={t(`catalog.truckTypes.${truckType}`)}
            value={<LicencePlate plate={normalizeIdentifier(truckPlate)} />}
          />
        )}
      </StepCard>
      <StepCard step="documents" onEdit={onEdit}>
        <ApplicationPhotos values={values} />
      </StepCard>
      <StepCard step="services" onEdit={onEdit}>
        <ServicePills services={services} classes={classes} />
      </StepCard>
    </>
  );
}
