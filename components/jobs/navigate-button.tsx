import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { MissingAppDialog } from "@/components/missing-app-dialog";
import { Button } from "@/components/ui/button";
import { useServices } from "@/hooks/use-runtime";
import type { RequestLocation } from "@/lib/api/generated";
import { openDirections } from "@/lib/jobs/directions";

export function NavigateButton({ destination }: { destination: RequestLocation }): ReactElement {
  const { t } = useTranslation();
  const { linking } = useServices();
  const [isMapsAppMissing, setIsMapsAppMissing] = useState(false);

  async function openMapsApp(): Promise<void> {
    const isOpened = await openDirections(linking, destination);
    setIsMapsAppMissing(!isOpened);
  }

  return (
    <>
      <Button
        label={t("jobs.active.navigate")}
        icon="navigation-variant"
        variant="secondary"
        className="min-w-32 grow"
        onPress={openMapsApp}
      />
      <MissingAppDialog
        isVisible={isMapsAppMissing}
        title={t("jobs.active.navigate")}
        message={t("jobs.active.noMapsApp")}
        value={[destination.address, destination.area].filter(Boolean).join(" – ")}
        onDismiss={() => setIsMapsAppMissing(false)}
      />
    </>
  );
}
