import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/card";
import { DetailRow } from "@/components/ui/detail-row";
import { Text } from "@/components/ui/text";

const EXAMPLES = ["address", "highway", "postcode", "coordinates"] as const;

export function SearchExamples(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card className="gap-3">
      <Text role="heading" variant="bodyStrong">
        {t("location.search.examplesTitle")}
      </Text>
      {EXAMPLES.map((name) => (
        <DetailRow
          key={name}
          label={t(`location.search.examples.${name}.label`)}
          value={t(`location.search.examples.${name}.value`)}
        />
      ))}
    </Card>
  );
}
