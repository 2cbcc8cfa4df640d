import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SafetyAdvice } from "@/components/emergency/safety-advice";
import { ActiveRequestCard } from "@/components/request/active-request-card";
import { DraftCard } from "@/components/request/draft-card";
import { FixedPriceCard } from "@/components/request/fixed-price-card";
import { HomeHeader } from "@/components/request/home-header";
import { ServiceTiles } from "@/components/request/service-tiles";
import { SuspensionNotice } from "@/components/suspension-notice";
import { Card } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { usePickupExpiry, useRequestDraft, useSentDraftRemoval } from "@/hooks/use-request-draft";
import { useActiveRequestQuery } from "@/hooks/use-requests";
import { useCurrentUser } from "@/hooks/use-session";
import { useVehiclesQuery } from "@/hooks/use-vehicles";
import type { Service } from "@/lib/api/generated";
import { navigateTo } from "@/lib/navigation/navigation";
import { hasUserInput } from "@/lib/request-draft/draft";

function NoVehicleNotice(): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      tone="info"
      icon="car-hatchback"
      title={t("request.home.noVehicle")}
      message={t("vehicles.benefit")}
      action={{ label: t("vehicles.add"), onPress: () => navigateTo({ name: "AddVehicle" }) }}
    />
  );
}

function ServiceChoice(): ReactElement {
  const { t } = useTranslation();
  const { data: vehicles } = useVehiclesQuery();
  const { draft, updateDraft, clearDraft } = useRequestDraft();
  usePickupExpiry();

  function startRequest(service: Service): void {
    updateDraft({ service });
    navigateTo({ name: "NewRequest", params: { service } });
  }

  return (
    <>
      {draft.service !== undefined && hasUserInput(draft) && (
        <DraftCard service={draft.service} onResume={startRequest} onDiscard={clearDraft} />
      )}
      <Text role="heading" variant="heading">
        {t("request.home.question")}
      </Text>
      <ServiceTiles onSelect={startRequest} />
      {vehicles?.length === 0 ? <NoVehicleNotice /> : <FixedPriceCard />}
    </>
  );
}

function HomeContent(): ReactElement {
  const { t } = useTranslation();
  const { suspensionReason } = useCurrentUser();
  const { data: activeRequest } = useActiveRequestQuery();

  // A suspended driver may still finish a job whose professional has arrived.
  if (!activeRequest) return suspensionReason === null ? <ServiceChoice /> : <SuspensionNotice />;
  return (
    <>
      <Text role="heading" variant="heading">
        {t("request.home.activeRequest")}
      </Text>
      <ActiveRequestCard request={activeRequest} />
      <Card>
        <SafetyAdvice />
      </Card>
    </>
  );
}

export function RequestScreen(): ReactElement {
  useSentDraftRemoval();
  return (
    <Screen header={<HomeHeader />}>
      <HomeContent />
    </Screen>
  );
}
