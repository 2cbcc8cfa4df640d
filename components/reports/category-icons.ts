import type { IconName } from "@/constants/icons";
import type { ReportCategory } from "@/lib/api/generated";
import type { ColorName } from "@/theme.config";

export const CATEGORY_ICONS: Record<ReportCategory, { icon: IconName; color: ColorName }> = {
  overcharge: { icon: "cash-plus", color: "success" },
  no_show: { icon: "account-clock-outline", color: "info" },
  damage: { icon: "car-wrench", color: "warning" },
  unsafe_conduct: { icon: "shield-alert-outline", color: "error" },
  other: { icon: "message-text-outline", color: "tertiary" },
};
