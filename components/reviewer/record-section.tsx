import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui/text";

export function RecordSection({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View className="mt-1 gap-2">
      <Text role="heading" variant="bodyStrong">
        {title}
      </Text>
      {children}
    </View>
  );
}
