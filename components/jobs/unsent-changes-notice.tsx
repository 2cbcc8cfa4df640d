import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useDebounce } from "use-debounce";
import { Notice } from "@/components/ui/notice";
import { SECOND_MS } from "@/constants/time";
import { useStatusQueue } from "@/hooks/use-status-queue";

// A change that is acknowledged at the usual speed is not worth a notice.
export const UNSENT_NOTICE_DELAY_MS = 2 * SECOND_MS;

export function UnsentChangesNotice(): ReactElement | null {
  const { t } = useTranslation();
  const count = useStatusQueue().changes.length;
  const [isDelayed] = useDebounce(count > 0, UNSENT_NOTICE_DELAY_MS);
  if (count === 0 || !isDelayed) return null;

  return (
    <Notice
      tone="warning"
      icon="cloud-upload-outline"
      message={t("jobs.queue.unsent", { count })}
    />
  );
}
