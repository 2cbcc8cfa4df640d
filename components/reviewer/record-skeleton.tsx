import type { ReactElement } from "react";
import { View } from "react-native";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";

export function RecordSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View className="flex-row items-center gap-3">
        <SkeletonBlock className="h-14 w-14" />
        <View className="flex-1 gap-2">
          <SkeletonBlock className="h-5 w-3/4" />
          <SkeletonBlock className="h-3 w-1/2" />
        </View>
      </View>
      <SkeletonBlock className="h-44" />
      <SkeletonBlock className="h-5 w-1/3" />
      <SkeletonBlock className="h-24" />
    </Skeleton>
  );
}
