import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CallButton } from "@/components/call-button";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";

const EMERGENCY_SERVICES = [
  { name: "police", phone: "190" },
  { name: "federalHighwayPolice", phone: "191" },
  { name: "ambulance", phone: "192" },
  { name: "fireBrigade", phone: "193" },
  { name: "stateHighwayPolice", phone: "198" },
] as const;

export function EmergencyNumbers(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card className="gap-3">
      {EMERGENCY_SERVICES.map(({ name, phone }) => {
        const title = t(`emergency.services.${name}.title`);
        return (
          <View key={phone} className="flex-row items-center gap-3">
            <View className="flex-1">
              <Text variant="bodyStrong">{title}</Text>
              <Text variant="small" color="onSurfaceVariant">
                {t(`emergency.services.${name}.purpose`)}
              </Text>
            </View>
            <CallButton
              phone={phone}
              label={phone}
              accessibilityLabel={t("emergency.call", { phone, title })}
              variant="danger"
              size="touchTarget"
              className="min-w-[88px]"
            />
          </View>
        );
      })}
    </Card>
  );
}
