import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Notice } from "@/components/ui/notice";
import { useAnnouncement } from "@/hooks/use-announcement";
import type { ServiceRequest } from "@/lib/api/generated";
import { isSearchRestart } from "@/lib/requests/request-state";

/** Shows nothing unless the search restarted because the hired professional cancelled. */
export function SearchRestartNotice({ request }: { request: ServiceRequest }): ReactElement | null {
  const { t } = useTranslation();
  const title = isSearchRestart(request.timeline.at(-1)) ? t("offers.restarted") : null;
  useAnnouncement(title);
  if (!title) return null;

  return (
    <View className="pb-3">
      <Notice tone="warning" title={title} message={t("offers.restartedHint")} />
    </View>
  );
}
