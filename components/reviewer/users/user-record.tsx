import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ApplicationStatusPill } from "@/components/application/application-status-pill";
import { LicencePlate } from "@/components/licence-plate";
import { ActionHistory } from "@/components/reviewer/action-history";
import { IdentityRow } from "@/components/reviewer/identity-row";
import { RecordSection } from "@/components/reviewer/record-section";
import { RatingSummary } from "@/components/stars";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { DetailRow } from "@/components/ui/detail-row";
import { Notice } from "@/components/ui/notice";
import type { UserDetail, UserSummary } from "@/lib/api/generated";
import { formatCity } from "@/lib/application/format";
import { formatDate } from "@/lib/i18n/format";
import { maskCpf } from "@/lib/input/identifiers";
import { maskPhone } from "@/lib/input/phone";
import { navigateTo } from "@/lib/navigation/navigation";
import { formatUserName } from "@/lib/review/format";
import { AccountPills } from "./account-pills";
import { UserJobCard } from "./user-job-card";

function AccountCard({ user }: { user: UserSummary }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card className="gap-2.5">
      {user.name !== null && <DetailRow label={t("reviewer.users.holder")} value={user.name} />}
      {user.cpf !== null && <DetailRow label="CPF" value={maskCpf(user.cpf)} />}
      {user.phone !== null && (
        <DetailRow label={t("reviewer.users.phone")} value={maskPhone(user.phone)} />
      )}
      <DetailRow label={t("reviewer.users.createdAt")} value={formatDate(user.createdAt)} />
    </Card>
  );
}

function ProfessionalCard({
  userId,
  profile,
}: {
  userId: string;
  profile: NonNullable<UserDetail["profile"]>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Card className="gap-2.5">
      <DetailRow
        label={t("application.title")}
        value={<ApplicationStatusPill status={profile.status} />}
      />
      <DetailRow
        label={t("reviewer.users.rating")}
        value={<RatingSummary average={profile.ratingAverage} count={profile.ratingCount} />}
      />
      <DetailRow label={t("application.baseCity")} value={formatCity(profile.baseCity)} />
      <DetailRow
        label={t(`catalog.truckTypes.${profile.truckType}`)}
        value={<LicencePlate plate={profile.truckPlate} />}
      />
      <Button
        label={t("reviewer.users.openApplication")}
        variant="secondary"
        size="touchTarget"
        onPress={() =>
          navigateTo({ name: "ApplicationReview", params: { professionalId: userId } })
        }
      />
    </Card>
  );
}

export function UserRecord({ detail }: { detail: UserDetail }): ReactElement {
  const { t } = useTranslation();
  const { user, profile, activeJob, pastJobs, actions } = detail;
  return (
    <>
      <IdentityRow variant="heading" name={formatUserName(user)}>
        <AccountPills user={user} />
      </IdentityRow>
      {user.suspensionReason !== null && (
        <Notice
          tone="error"
          title={t("reviewer.resolution.suspensionReason")}
          message={user.suspensionReason}
        />
      )}
      {user.deletionRequestedAt !== null && (
        <Notice
          tone="info"
          message={t("reviewer.users.deletionNotice", {
            date: formatDate(user.deletionRequestedAt),
          })}
        />
      )}
      <AccountCard user={user} />
      {activeJob && (
        <RecordSection title={t("reviewer.jobs.active")}>
          <UserJobCard key={activeJob.id} job={activeJob} />
        </RecordSection>
      )}
      {profile && <ProfessionalCard userId={user.id} profile={profile} />}
      <ActionHistory actions={actions} />
      {pastJobs.length > 0 && (
        <RecordSection title={t("reviewer.jobs.past")}>
          {pastJobs.map((job) => (
            <UserJobCard key={job.id} job={job} />
          ))}
        </RecordSection>
      )}
    </>
  );
}
