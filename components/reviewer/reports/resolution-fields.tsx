import type { ReactElement } from "react";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { FormTextField } from "@/components/ui/form-text-field";
import { Option } from "@/components/ui/option";
import type { ReportDetail, ResolutionInput } from "@/lib/api/generated";
import { formatPartyName } from "@/lib/review/format";
import {
  listAvailableOutcomes,
  MAX_REASON_LENGTH,
  type ResolutionFormValues,
} from "@/lib/review/forms";

interface ResolutionFieldsProps {
  detail: ReportDetail;
  control: Control<ResolutionFormValues, unknown, ResolutionInput>;
}

export function ResolutionFields({ detail, control }: ResolutionFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: "outcome" });
  const reporterName = formatPartyName(detail.report.reporter.name);
  const reportedName = formatPartyName(detail.report.reportedUser.name);
  return (
    <>
      <View role="radiogroup" className="gap-2">
        {listAvailableOutcomes(detail).map((outcome) => (
          <Option
            key={outcome}
            label={t(`reviewer.resolution.outcomes.${outcome}.label`)}
            description={t(`reviewer.resolution.outcomes.${outcome}.description`, {
              name: reportedName,
            })}
            isSelected={field.value === outcome}
            onPress={() => field.onChange(outcome)}
          />
        ))}
      </View>
      <FormTextField
        control={control}
        name="note"
        label={t("reviewer.resolution.note")}
        hint={
          field.value === "job_closed"
            ? t("reviewer.resolution.visibleToBoth")
            : t("reviewer.resolution.visibleTo", { name: reporterName })
        }
        multiline
        maxLength={MAX_REASON_LENGTH}
      />
      {field.value === "user_suspended" && (
        <FormTextField
          control={control}
          name="suspensionReason"
          label={t("reviewer.resolution.suspensionReason")}
          hint={t("reviewer.resolution.visibleTo", { name: reportedName })}
          multiline
          maxLength={MAX_REASON_LENGTH}
        />
      )}
    </>
  );
}
