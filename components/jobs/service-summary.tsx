import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { SERVICE_ICONS } from "@/constants/icons";
import type { Job } from "@/lib/api/generated";
import { formatMoney } from "@/lib/i18n/format";

interface ServiceSummaryProps {
  request: Pick<Job, "service" | "priceCents">;
  location?: string | null;
  trailing: ReactNode;
}

/** The service, its price and where it is, for a card on the Jobs tab. */
export function ServiceSummary({ request, location, trailing }: ServiceSummaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="min-h-12 flex-row items-center gap-3">
      <IconTile {...SERVICE_ICONS[request.service]} />
      <View className="flex-1">
        <Text variant="bodyStrong">
          {t(`catalog.services.${request.service}`)} · {formatMoney(request.priceCents)}
        </Text>
        <Text variant="small" color="onSurfaceVariant" numberOfLines={2}>
          {location}
        </Text>
      </View>
      {trailing}
    </View>
  );
}
