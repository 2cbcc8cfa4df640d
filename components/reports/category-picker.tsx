import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { FieldError } from "@/components/ui/field-error";
import { Icon } from "@/components/ui/icon";
import { Option } from "@/components/ui/option";
import { Text } from "@/components/ui/text";
import type { IconName } from "@/constants/icons";
import { useCurrentUser } from "@/hooks/use-session";
import type { ReportCategory } from "@/lib/api/generated";
import { listReportCategories } from "@/lib/input/problem-report";
import type { ColorName } from "@/theme.config";

const CATEGORY_ICONS: Record<ReportCategory, { name: IconName; color: ColorName }> = {
  overcharge: { name: "cash-plus", color: "success" },
  no_show: { name: "account-clock-outline", color: "info" },
  damage: { name: "car-wrench", color: "warning" },
  unsafe_conduct: { name: "shield-alert-outline", color: "error" },
  other: { name: "message-text-outline", color: "tertiary" },
};

interface CategoryPickerProps {
  value: ReportCategory | undefined;
  onChange(category: ReportCategory): void;
  errorCode?: string;
}

export function CategoryPicker({ value, onChange, errorCode }: CategoryPickerProps): ReactElement {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  return (
    <View role="radiogroup" className="gap-2">
      <Text role="heading" variant="heading">
        {t("reports.question")}
      </Text>
      {listReportCategories(role).map((category) => (
        <Option
          key={category}
          label={t(`reports.categories.${category}`)}
          leading={<Icon {...CATEGORY_ICONS[category]} />}
          isSelected={category === value}
          onPress={() => onChange(category)}
        />
      ))}
      <FieldError code={errorCode} />
    </View>
  );
}
