import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { SERVICES } from "@/constants/catalog";
import { SERVICE_ICONS } from "@/constants/icons";
import type { Service } from "@/lib/api/generated";
import { gradients } from "@/theme.config";

const ON_SITE_SERVICES = SERVICES.filter((service) => service !== "tow");
const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

function TowTile({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t("catalog.services.tow")}
      onPress={() => onPress()}
      className="min-h-28 flex-row items-center gap-6 overflow-hidden rounded-card px-5 py-4 active:opacity-80"
    >
      <LinearGradient
        colors={gradients.primary}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View className="flex-1 gap-1">
        <Text variant="title" color="onPrimary" isCompact>
          {t("catalog.services.tow")}
        </Text>
        <Text variant="small" color="onPrimary">
          {t("request.serviceHints.tow")}
        </Text>
      </View>
      <Icon name={SERVICE_ICONS.tow.icon} color="onPrimary" size={80} />
    </Pressable>
  );
}

export function ServiceTiles({ onSelect }: { onSelect(service: Service): void }): ReactElement {
  const { t } = useTranslation();
  const hasTwoColumns = useWindowDimensions().fontScale <= MAX_TWO_COLUMN_FONT_SCALE;
  return (
    <>
      <TowTile onPress={() => onSelect("tow")} />
      <View className="flex-row flex-wrap gap-3">
        {ON_SITE_SERVICES.map((service) => (
          <Card
            key={service}
            accessibilityLabel={t(`catalog.services.${service}`)}
            onPress={() => onSelect(service)}
            className={`grow gap-2 ${hasTwoColumns ? "w-2/5" : "w-full"}`}
          >
            <IconTile {...SERVICE_ICONS[service]} />
            <View className="-mr-2">
              <Text variant="bodyStrong">{t(`catalog.services.${service}`)}</Text>
              <Text variant="small" color="onSurfaceVariant">
                {t(`request.serviceHints.${service}`)}
              </Text>
            </View>
          </Card>
        ))}
      </View>
    </>
  );
}
