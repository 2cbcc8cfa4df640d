import type { ReactElement } from "react";
import { View } from "react-native";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import type { IconName } from "@/constants/icons";
import type { ColorName } from "@/theme.config";

interface FeatureRowProps {
  icon: IconName;
  color: ColorName;
  title: string;
  description: string;
}

export function FeatureRow({ icon, color, title, description }: FeatureRowProps): ReactElement {
  return (
    <View accessible className="flex-row items-center gap-3">
      <IconTile icon={icon} color={color} />
      <View className="flex-1">
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="small" color="onSurfaceVariant">
          {description}
        </Text>
      </View>
    </View>
  );
}
