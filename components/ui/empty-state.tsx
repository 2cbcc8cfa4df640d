import type { ReactElement } from "react";
import { View } from "react-native";
import { RoadsideIllustration } from "@/components/illustrations/roadside-illustration";
import type { IconName } from "@/constants/icons";
import type { ColorName } from "@/theme.config";
import { Button, type ButtonProps } from "./button";
import { Text } from "./text";

interface EmptyStateProps {
  /** An icon for the road sign, or another illustration. */
  picture: IconName | ReactElement;
  color?: ColorName;
  title: string;
  message?: string;
  action?: ButtonProps;
}

export function EmptyState({
  picture,
  color = "primaryText",
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-2 py-4">
      {typeof picture === "string" ? (
        <RoadsideIllustration icon={picture} color={color} />
      ) : (
        picture
      )}
      <Text role="heading" variant="title" className="mt-3 max-w-full text-center">
        {title}
      </Text>
      {message ? (
        <Text color="onSurfaceVariant" className="max-w-full text-center">
          {message}
        </Text>
      ) : null}
      {action && <Button className="mt-3 min-w-56 max-w-full" {...action} />}
    </View>
  );
}
