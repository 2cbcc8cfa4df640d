import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BusinessStep } from "@/components/application/business-step";
import { DocumentsStep } from "@/components/application/documents-step";
import { ServicesStep } from "@/components/application/services-step";
import { StepIntroduction } from "@/components/application/step-introduction";
import { SubmitApplicationButton } from "@/components/application/submit-application-button";
import { SummaryStep } from "@/components/application/summary-step";
import { TruckStep } from "@/components/application/truck-step";
import { ProfileLoader } from "@/components/profile/profile-loader";
import { UnsavedChangesNotice } from "@/components/profile/unsaved-changes-notice";
import { Button } from "@/components/ui/button";
import { Header } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";
import { useApplicationForm } from "@/hooks/use-application-form";
import { useHardwareBack } from "@/hooks/use-hardware-back";
import type { ProfessionalProfile } from "@/lib/api/generated";
import { convertProfileToValues } from "@/lib/application/application-form";

function ApplicationEditor({ profile }: { profile: ProfessionalProfile | null }): ReactElement {
  const { t } = useTranslation();
  const application = useApplicationForm(profile);
  const { form, step, previousStep, openStep } = application;
  const openPreviousStep = previousStep && (() => openStep(previousStep));
  useHardwareBack(openPreviousStep);

  return (
    <Screen
      // Each step starts scrolled to the top.
      key={step}
      header={<Header title={t("application.title")} onBack={openPreviousStep} />}
      footer={
        step === "summary" ? (
          <SubmitApplicationButton profile={profile} application={application} />
        ) : (
          <Button label={t("common.next")} onPress={application.openNextStep} />
        )
      }
    >
      <StepIntroduction step={step} profile={profile} />
      {step === "business" && <BusinessStep form={form} />}
      {step === "truck" && <TruckStep form={form} />}
      {step === "documents" && <DocumentsStep form={form} />}
      {step === "services" && <ServicesStep form={form} />}
      {step === "summary" && profile && (
        <UnsavedChangesNotice form={form} savedValues={convertProfileToValues(profile)} />
      )}
      {step === "summary" && <SummaryStep form={form} onEdit={openStep} />}
    </Screen>
  );
}

export function ApplicationScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ProfileLoader title={t("application.title")}>
      {(profile) => <ApplicationEditor profile={profile} />}
    </ProfileLoader>
  );
}
