import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PhotoGrid } from "@/components/photos/photo-grid";
import type { ApplicationValues } from "@/lib/application/application-form";

export function ApplicationPhotos({ values }: { values: ApplicationValues }): ReactElement {
  const { t } = useTranslation();
  const photos = [
    ...values.licence.map((photo) => ({ ...photo, label: t("application.photoLabels.licence") })),
    ...values.vehicleDocument.map((photo) => ({
      ...photo,
      label: t("application.photoLabels.vehicleDocument"),
    })),
    ...values.truckPhotos.map((photo, index) => ({
      ...photo,
      label: t("application.photoLabels.truck", { number: index + 1 }),
    })),
  ];
  return <PhotoGrid photos={photos} showsLabels />;
}
