import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { EmergencyButton } from "@/components/emergency/emergency-button";
import { TabHeader } from "@/components/ui/header";
import { Icon } from "@/components/ui/icon";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { usePinAddress } from "@/hooks/use-geocoding";
import { usePositionQuery } from "@/hooks/use-location";
import { useCurrentUser } from "@/hooks/use-session";
import { describeArea } from "@/lib/request-draft/pin";

/** Never asks for the permission: the pick-up step does, where the reason is plain. */
function CurrentArea(): ReactElement {
  const { t } = useTranslation();
  const { data: address } = usePinAddress(usePositionQuery("home").data);
  return (
    <View className="-mt-1 flex-row flex-wrap items-center gap-2 px-4 pb-2">
      <View className="max-w-full flex-row items-center gap-1">
        <Icon name={address ? "map-marker" : "clock-outline"} color="primaryText" size={16} />
        <Text variant="small" color="onSurfaceVariant" className="shrink" isCompact>
          {address ? describeArea(address) : t("request.home.availability")}
        </Text>
      </View>
      {address?.isCovered === false && <Pill label={t("errors.not_covered")} color="warning" />}
    </View>
  );
}

export function HomeHeader(): ReactElement {
  const { t } = useTranslation();
  const firstName = useCurrentUser().name?.split(" ")[0];
  return (
    <>
      <TabHeader
        title={t("request.home.greeting", { name: firstName })}
        trailing={<EmergencyButton />}
      />
      <CurrentArea />
    </>
  );
}
