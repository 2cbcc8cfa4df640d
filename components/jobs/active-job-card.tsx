import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StatusPill } from "@/components/status-pill";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useActiveJob } from "@/hooks/use-current-job";
import { getDestination } from "@/lib/jobs/destination";
import { navigateTo } from "@/lib/navigation/navigation";
import { ServiceSummary } from "./service-summary";

export function ActiveJobCard(): ReactElement | null {
  const { t } = useTranslation();
  const job = useActiveJob();
  if (!job) return null;

  return (
    <Card borderColor="primary" className="gap-2" onPress={() => navigateTo({ name: "ActiveJob" })}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="smallStrong" color="primaryText" className="max-w-full">
          {t("jobs.active.title")}
        </Text>
        <StatusPill status={job.status} />
      </View>
      <ServiceSummary
        request={job}
        location={getDestination(job)?.address}
        trailing={<Icon name="chevron-right" color="onSurfaceVariant" />}
      />
    </Card>
  );
}
