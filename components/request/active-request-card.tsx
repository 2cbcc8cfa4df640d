import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StatusPill } from "@/components/status-pill";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { DetailRow } from "@/components/ui/detail-row";
import { Text } from "@/components/ui/text";
import type { ServiceRequest } from "@/lib/api/generated";
import { formatMoney } from "@/lib/i18n/format";
import { navigateTo } from "@/lib/navigation/navigation";
import { RequestOverview } from "./request-overview";

export function ActiveRequestCard({ request }: { request: ServiceRequest }): ReactElement {
  const { t } = useTranslation();
  const { id, status, professional, priceCents } = request;
  return (
    <Card borderColor="primary" className="gap-3">
      <RequestOverview {...request} trailing={<StatusPill status={status} />} />
      {professional && priceCents !== null && (
        <View className="border-t border-outline pt-3">
          <DetailRow
            label={professional.legalName}
            value={<Text variant="title">{formatMoney(priceCents)}</Text>}
          />
        </View>
      )}
      <Button
        label={t(status === "searching" ? "request.home.viewOffers" : "request.home.trackRequest")}
        onPress={() => navigateTo({ name: "RequestProgress", params: { requestId: id } })}
      />
    </Card>
  );
}
