import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { KeyboardAvoidingView, useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { OfflineBanner } from "@/components/ui/offline-banner";
import { radii, sizes } from "@/theme.config";
import { MapInsetsContext } from "./route-map";

const MIN_MAP_HEIGHT = 184;

interface MapScreenProps extends PropsWithChildren {
  /** Without a header the map extends under the status bar. */
  header?: ReactNode;
  map: ReactNode;
  /** Controls over the map: the first at its top, the last at its bottom. */
  overlay?: ReactNode;
  footer?: ReactNode;
  offlineMessage?: string;
}

/** A map above a bottom sheet. `children` scroll inside the sheet, and `footer` stays in view. */
export function MapScreen({
  header,
  map,
  overlay,
  footer,
  offlineMessage,
  children,
}: MapScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const mapTopInset = header ? 0 : insets.top;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={{ flex: 1 }}
    >
      {header ? <View style={{ paddingTop: insets.top }}>{header}</View> : null}
      <View
        className="flex-1"
        style={{
          minHeight: mapTopInset + (isKeyboardVisible ? radii.sheet : MIN_MAP_HEIGHT),
          marginBottom: -radii.sheet,
        }}
      >
        <MapInsetsContext value={{ top: mapTopInset + sizes.touchTarget / 2, bottom: radii.sheet }}>
          {map}
        </MapInsetsContext>
        <View
          pointerEvents="box-none"
          className="absolute inset-0"
          style={{ paddingTop: mapTopInset, paddingBottom: radii.sheet }}
        >
          <OfflineBanner message={offlineMessage} />
          <View pointerEvents="box-none" className="flex-1 justify-between gap-2 px-4 py-2">
            {overlay}
          </View>
        </View>
      </View>
      <View
        className="shrink rounded-t-sheet border-t border-outline bg-surface"
        style={{ paddingBottom: insets.bottom }}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-3 px-4 pb-1 pt-4"
        >
          {children}
        </ScrollView>
        {footer ? <View className="gap-2 px-4 pb-3 pt-2">{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}
