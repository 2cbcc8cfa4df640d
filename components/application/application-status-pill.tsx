import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pill } from "@/components/ui/pill";
import type { ProfessionalStatus } from "@/lib/api/generated";
import type { ColorName } from "@/theme.config";

const STATUS_COLORS: Record<ProfessionalStatus, ColorName> = {
  pending: "warning",
  approved: "success",
  rejected: "error",
  suspended: "error",
};

export function ApplicationStatusPill({ status }: { status: ProfessionalStatus }): ReactElement {
  const { t } = useTranslation();
  return <Pill label={t(`application.statuses.${status}`)} color={STATUS_COLORS[status]} />;
}
