import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { FieldError } from "@/components/ui/field-error";
import { Icon } from "@/components/ui/icon";
import { Option } from "@/components/ui/option";
import { Text } from "@/components/ui/text";
import { useCurrentUser } from "@/hooks/use-session";
import type { ReportCategory } from "@/lib/api/generated";
import { listReportCategories } from "@/lib/input/problem-report";
import { CATEGORY_ICONS } from "./category-icons";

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
          leading={
            <Icon name={CATEGORY_ICONS[category].icon} color={CATEGORY_ICONS[category].color} />
          }
          isSelected={category === value}
          onPress={() => onChange(category)}
        />
      ))}
      <FieldError code={errorCode} />
    </View>
  );
}
