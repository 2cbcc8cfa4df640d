import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ApplicationPhotos } from "@/components/application/application-photos";
import { ApplicationStatusPill } from "@/components/application/application-status-pill";
import { ServicePills } from "@/components/application/service-pills";
import { LicencePlate } from "@/components/licence-plate";
import { ActionHistory } from "@/components/reviewer/action-history";
import { IdentityRow } from "@/components/reviewer/identity-row";
import { RecordAge } from "@/components/reviewer/record-age";
import { RecordSection } from "@/components/reviewer/record-section";
import { Card } from "@/components/ui/card";
import { DetailRow } from "@/components/ui/detail-row";
import { Notice } from "@/components/ui/notice";
import type { ApplicationDetail, DuplicateWarning } from "@/lib/api/generated";
import { convertProfileToValues } from "@/lib/application/application-form";
import { formatCity, getTaxIdLabel } from "@/lib/application/format";
import { maskTaxId } from "@/lib/input/identifiers";
import { maskPhone } from "@/lib/input/phone";
import { navigateTo } from "@/lib/navigation/navigation";
import { formatUserName } from "@/lib/review/format";

function DuplicateNotice({ field, user }: DuplicateWarning): ReactElement {
  const { t } = useTranslation();
  const name = formatUserName(user);
  return (
    <Notice
      tone="warning"
      title={t(`reviewer.applications.duplicates.${field}`)}
      message={user.suspensionReason === null ? name : `${name} · ${t("reviewer.users.suspended")}`}
      action={{
        label: t("reviewer.applications.duplicates.open"),
        onPress: () => navigateTo({ name: "UserReview", params: { userId: user.id } }),
      }}
    />
  );
}

export function ApplicationRecord({
  application,
}: {
  application: ApplicationDetail;
}): ReactElement {
  const { t } = useTranslation();
  const { user, profile, duplicates, actions } = application;
  return (
    <>
      <IdentityRow
        variant="heading"
        name={profile.legalName}
        subtitle={formatCity(profile.baseCity)}
      >
        <RecordAge timestamp={profile.submittedAt} />
        <ApplicationStatusPill status={profile.status} />
      </IdentityRow>
      {duplicates.map((duplicate) => (
        <DuplicateNotice key={`${duplicate.field}-${duplicate.user.id}`} {...duplicate} />
      ))}
      <Card className="gap-2.5">
        <DetailRow label={getTaxIdLabel(profile.taxId)} value={maskTaxId(profile.taxId)} />
        {user.name !== null && <DetailRow label={t("reviewer.users.holder")} value={user.name} />}
        {user.cpf !== null && (
          <DetailRow label={t("reviewer.applications.holderCpf")} value={maskTaxId(user.cpf)} />
        )}
        {user.phone !== null && (
          <DetailRow label={t("reviewer.users.phone")} value={maskPhone(user.phone)} />
        )}
        <DetailRow
          label={t("application.truckType")}
          value={t(`catalog.truckTypes.${profile.truckType}`)}
        />
        <DetailRow
          label={t("application.truckPlate")}
          value={<LicencePlate plate={profile.truckPlate} />}
        />
      </Card>
      <RecordSection title={t("reviewer.applications.documents")}>
        <ApplicationPhotos values={convertProfileToValues(profile)} />
      </RecordSection>
      <RecordSection title={t("reviewer.applications.serves")}>
        <ServicePills services={profile.services} classes={profile.classes} />
      </RecordSection>
      <ActionHistory actions={actions} />
    </>
  );
}
