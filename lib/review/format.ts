import type { ReportSummary, ReviewAction, UserSummary } from "@/lib/api/generated";
import { formatDateTime } from "@/lib/i18n/format";
import { i18n } from "@/lib/i18n/i18n";

/** `name` is null once its account is erased. */
export function formatPartyName(name: string | null): string {
  return name ?? i18n.t("reviewer.users.deletedAccount");
}

export function formatUserName({ legalName, name, deletionRequestedAt }: UserSummary): string {
  const hasNoProfile = name === null && deletionRequestedAt === null;
  return hasNoProfile ? i18n.t("reviewer.users.unnamed") : formatPartyName(legalName ?? name);
}

export function formatReportParties({ reporter, reportedUser }: ReportSummary): string {
  return i18n.t("reviewer.reports.parties", {
    reporter: formatPartyName(reporter.name),
    reportedUser: formatPartyName(reportedUser.name),
  });
}

/** "Renata Alves · 17 de mar. de 2027 · 21:40". */
export function formatActionAuthor({ reviewerName, createdAt }: ReviewAction): string {
  return `${formatPartyName(reviewerName)} · ${formatDateTime(createdAt)}`;
}
