import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "./card";

/** One placeholder shape; `className` gives its size. */
export function SkeletonBlock({ className }: { className: string }): ReactElement {
  return <View className={`rounded-xl bg-surfaceVariant ${className}`} />;
}

/** Groups placeholder shapes into one "Loading" element for screen readers. */
export function Skeleton({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t("common.loading")} className="gap-3">
      {children}
    </View>
  );
}

/** The placeholder for a list of cards with a tile and two lines. */
export function ListSkeleton({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} className="flex-row items-center gap-3">
          <SkeletonBlock className="h-11 w-11" />
          <View className="flex-1 gap-2">
            <SkeletonBlock className="h-4 w-3/4" />
            <SkeletonBlock className="h-3 w-1/2" />
          </View>
          <SkeletonBlock className="h-6 w-16" />
        </Card>
      ))}
    </Skeleton>
  );
}
