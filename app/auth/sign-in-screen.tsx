import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { CodeForm } from "@/components/account/code-form";
import { PhoneForm } from "@/components/account/phone-form";
import { EmergencyButton } from "@/components/emergency/emergency-button";
import { TowIllustration } from "@/components/illustrations/tow-illustration";
import { Logo } from "@/components/logo";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { usePendingCode, useSignInMutation } from "@/hooks/use-auth";
import { useSession } from "@/hooks/use-session";
import { navigateTo } from "@/lib/navigation/navigation";

function ConsentLinks(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="-mb-3 items-center pt-1">
      <Text variant="caption" color="onSurfaceVariant">
        {t("auth.consent")}
      </Text>
      <View className="-mt-3 flex-row flex-wrap justify-center gap-x-4">
        {(["terms", "privacy"] as const).map((article) => (
          <Pressable
            key={article}
            role="link"
            className="min-h-12 justify-center active:opacity-60"
            onPress={() => navigateTo({ name: "Article", params: { article } })}
          >
            <Text variant="captionStrong" className="underline">
              {t(`legal.${article}.title`)}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const endReason = useSession((state) => state.endReason);
  const [pendingCode, setPendingCode] = usePendingCode();
  const signIn = useSignInMutation();

  if (pendingCode) {
    return (
      <CodeForm
        pendingCode={pendingCode}
        isBusy={signIn.isPending}
        error={signIn.error}
        onSubmit={(code) => signIn.mutate({ phone: pendingCode.phone, code })}
        onBack={() => {
          signIn.reset();
          setPendingCode(undefined);
        }}
      />
    );
  }
  return (
    <PhoneForm
      header={
        <View className="flex-row flex-wrap items-center justify-between px-4 pt-3">
          <Logo />
          <EmergencyButton />
        </View>
      }
      footnote={<ConsentLinks />}
    >
      {endReason === "expired" && <Notice tone="info" message={t("auth.sessionExpired")} />}
      {endReason === "deleted" && <Notice tone="success" message={t("auth.accountDeleted")} />}
      <TowIllustration />
      <Text role="heading" variant="display" isCompact>
        {t("auth.headline")}
      </Text>
      <Text color="onSurfaceVariant" className="mb-1">
        {t("auth.tagline")}
      </Text>
    </PhoneForm>
  );
}
