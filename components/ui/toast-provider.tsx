import { type PropsWithChildren, type ReactElement, useState } from "react";
import { Snackbar } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAnnouncement } from "@/hooks/use-announcement";
import { ToastContext } from "@/hooks/use-toast";
import { radii, sizes } from "@/theme.config";
import { Text } from "./text";

const TOAST_DURATION_MS = 4000;

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  const [message, setMessage] = useState<string | null>(null);
  useAnnouncement(message);

  return (
    <ToastContext value={setMessage}>
      {children}
      {message !== null && (
        <Snackbar
          key={message}
          visible
          duration={TOAST_DURATION_MS}
          onDismiss={() => setMessage(null)}
          // At the top, so that it never covers the main action. Taps pass through it to Back.
          wrapperStyle={{ top: insets.top, bottom: undefined }}
          style={{ borderRadius: radii.control, marginHorizontal: sizes.screenMargin }}
          pointerEvents="none"
        >
          <Text variant="smallStrong" color="background">
            {message}
          </Text>
        </Snackbar>
      )}
    </ToastContext>
  );
}
