import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";

/** Holds a screen's main action at the bottom, within reach of a thumb. */
export function ActionBar(props: Pick<ViewProps, "children" | "onLayout">): ReactElement {
  return <View className="gap-2 bg-background px-4 pb-3 pt-2" {...props} />;
}
