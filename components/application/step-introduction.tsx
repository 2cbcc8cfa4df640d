import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Notice } from "@/components/ui/notice";
import { Stepper } from "@/components/ui/stepper";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/hooks/use-announcement";
import type { ProfessionalProfile } from "@/lib/api/generated";
import { APPLICATION_STEPS, type ApplicationStep } from "@/lib/application/steps";

interface StepIntroductionProps {
  step: ApplicationStep;
  profile: ProfessionalProfile | null;
}

export function StepIntroduction({ step, profile }: StepIntroductionProps): ReactElement {
  const { t } = useTranslation();
  const title = t(`application.steps.${step}.title`);
  const isSavedSummary = profile !== null && step === "summary";
  useAnnouncement(isSavedSummary ? null : title);

  return (
    <>
      {!profile && (
        <Stepper
          labels={APPLICATION_STEPS.map((name) => t(`application.steps.${name}.label`))}
          currentIndex={APPLICATION_STEPS.indexOf(step)}
        />
      )}
      {profile?.rejectReason ? (
        <Notice
          tone="error"
          title={t("application.rejected.title")}
          message={profile.rejectReason}
        />
      ) : null}
      {isSavedSummary && profile.status === "approved" && (
        <Notice tone="info" message={t("application.reviewWarning.notice")} />
      )}
      {!isSavedSummary && (
        <View className="gap-1 py-1">
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text variant="small" color="onSurfaceVariant">
            {t(`application.steps.${step}.message`)}
          </Text>
        </View>
      )}
    </>
  );
}
