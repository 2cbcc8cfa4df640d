import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { Modal, Portal } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { sizes } from "@/theme.config";
import { IconButton } from "./icon-button";
import { Text } from "./text";

interface SheetProps extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  onClose(): void;
  footer?: ReactNode;
}

function SheetContent({
  title,
  onClose,
  footer,
  children,
}: Omit<SheetProps, "isVisible">): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  return (
    <View
      className="shrink rounded-t-sheet border-t border-outline bg-background"
      style={{ paddingBottom: Math.max(insets.bottom, keyboardHeight) }}
    >
      <View className="flex-row items-center py-2 pl-4 pr-1">
        <Text role="heading" variant="title" className="flex-1" isCompact>
          {title}
        </Text>
        <IconButton icon="close" accessibilityLabel={t("common.close")} onPress={onClose} />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 px-4 pb-3">
        {children}
      </ScrollView>
      {footer ? <View className="gap-2 px-4 pb-3 pt-2">{footer}</View> : null}
    </View>
  );
}

/** A modal bottom sheet. Android Back and a tap outside close it. */
export function Sheet({ isVisible, ...props }: SheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Portal>
      <Modal
        visible={isVisible}
        onDismiss={props.onClose}
        overlayAccessibilityLabel={t("common.dismiss")}
        style={{ justifyContent: "flex-end", marginBottom: 0, paddingTop: sizes.screenMargin }}
        contentContainerStyle={{ flexShrink: 1, shadowOpacity: 0 }}
      >
        <SheetContent {...props} />
      </Modal>
    </Portal>
  );
}
