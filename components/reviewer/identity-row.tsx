import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Avatar } from "@/components/ui/avatar";
import { Text } from "@/components/ui/text";

interface IdentityRowProps {
  name: string;
  subtitle: ReactNode;
  pill?: ReactNode;
  trailing?: ReactNode;
  isLarge?: boolean;
}

export function IdentityRow({
  name,
  subtitle,
  pill,
  trailing,
  isLarge,
}: IdentityRowProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={name} isLarge={isLarge} />
      <View className="flex-1">
        <Text variant={isLarge ? "heading" : "bodyStrong"}>{name}</Text>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text variant="small" color="onSurfaceVariant" className="max-w-full">
            {subtitle}
          </Text>
          {pill}
        </View>
      </View>
      {trailing}
    </View>
  );
}
