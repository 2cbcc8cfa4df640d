import type { ReactElement } from "react";
import { View } from "react-native";
import { ServicePills } from "@/components/application/service-pills";
import { LicencePlate } from "@/components/licence-plate";
import { IdentityRow } from "@/components/reviewer/identity-row";
import { RecordAge } from "@/components/reviewer/record-age";
import { Card } from "@/components/ui/card";
import type { ApplicationSummary } from "@/lib/api/generated";
import { formatCity } from "@/lib/application/format";
import { navigateTo } from "@/lib/navigation/navigation";

export function ApplicationCard({
  application,
}: {
  application: ApplicationSummary;
}): ReactElement {
  return (
    <Card
      onPress={() =>
        navigateTo({ name: "ApplicationReview", params: { professionalId: application.id } })
      }
      className="gap-3"
    >
      <IdentityRow
        variant="link"
        name={application.legalName}
        subtitle={formatCity(application.baseCity)}
      >
        <RecordAge timestamp={application.submittedAt} />
      </IdentityRow>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <ServicePills services={application.services} classes={[]} />
        </View>
        <LicencePlate plate={application.truckPlate} />
      </View>
    </Card>
  );
}
