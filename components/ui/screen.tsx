import { type PropsWithChildren, type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { sizes } from "@/theme.config";
import { ActionBar } from "./action-bar";
import { OfflineBanner } from "./offline-banner";

// The space below the caret that keeps a field's border and error message in view.
const FIELD_CLEARANCE = 56;
const CONTENT_STYLE = {
  paddingHorizontal: sizes.screenMargin,
  paddingTop: 8,
  gap: sizes.contentGap,
};

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** The main action. It stays above the keyboard. */
  footer?: ReactNode;
}

function ScreenFrame({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <OfflineBanner />
      {children}
    </View>
  );
}

/** A screen whose content scrolls. It owns the safe areas, the keyboard and the offline banner. */
export function Screen({ header, footer, children }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <ScreenFrame>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ ...CONTENT_STYLE, flexGrow: 1, paddingBottom: sizes.screenMargin }}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <ActionBar onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </ActionBar>
        </KeyboardStickyView>
      ) : null}
    </ScreenFrame>
  );
}

/** Like Screen, for content that scrolls by itself, such as a PagedList. */
export function ListScreen({ header, footer, children }: ScreenProps): ReactElement {
  return (
    <ScreenFrame>
      {header}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="flex-1" style={CONTENT_STYLE}>
          {children}
        </View>
        {footer ? <ActionBar>{footer}</ActionBar> : null}
      </KeyboardAvoidingView>
    </ScreenFrame>
  );
}
