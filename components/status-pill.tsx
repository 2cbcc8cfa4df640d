import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pill } from "@/components/ui/pill";
import { STATUS_COLORS } from "@/constants/icons";
import type { RequestStatus } from "@/lib/api/generated";

export function StatusPill({ status }: { status: RequestStatus }): ReactElement {
  const { t } = useTranslation();
  return <Pill label={t(`catalog.statuses.${status}`)} color={STATUS_COLORS[status]} />;
}
