import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { SERVICE_ICONS } from "@/constants/icons";
import type { Service } from "@/lib/api/generated";

interface DraftCardProps {
  service: Service;
  onResume(service: Service): void;
  onDiscard(): void;
}

export function DraftCard({ service, onResume, onDiscard }: DraftCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile {...SERVICE_ICONS[service]} />
        <View className="flex-1">
          <Text variant="bodyStrong">{t("request.draft.title")}</Text>
          <Text variant="small" color="onSurfaceVariant">
            {t("request.draft.description", { service: t(`catalog.services.${service}`) })}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t("request.draft.discard")}
          variant="text"
          size="touchTarget"
          className="grow"
          onPress={onDiscard}
        />
        <Button
          label={t("request.draft.resume")}
          variant="secondary"
          size="touchTarget"
          className="max-w-full grow"
          onPress={() => onResume(service)}
        />
      </View>
    </Card>
  );
}
