import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";
import { Avatar } from "@/components/ui/avatar";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";

interface IdentityRowProps extends PropsWithChildren {
  /** `link` is for a card that opens a record, and `heading` for the top of that record. */
  variant: "link" | "heading";
  name: string;
  subtitle?: string | null;
}

/** An avatar and a name. `children` follow the subtitle, and wrap below it when they do not fit. */
export function IdentityRow({ variant, name, subtitle, children }: IdentityRowProps): ReactElement {
  const isHeading = variant === "heading";
  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={name} isLarge={isHeading} />
      <View className="flex-1 gap-0.5">
        <Text variant={isHeading ? "heading" : "bodyStrong"}>{name}</Text>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          {subtitle ? (
            <Text variant="small" color="onSurfaceVariant" className="max-w-full">
              {subtitle}
            </Text>
          ) : null}
          {children}
        </View>
      </View>
      {!isHeading && <Icon name="chevron-right" color="onSurfaceVariant" size={22} />}
    </View>
  );
}
