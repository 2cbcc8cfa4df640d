import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { ScreenProps } from "@/app/navigation/screen-definition";
import { ProfileFields } from "@/components/account/profile-fields";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Header } from "@/components/ui/header";
import { IconTile } from "@/components/ui/icon-tile";
import { ErrorNotice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useDraftForm } from "@/hooks/use-draft-form";
import { useCurrentUser } from "@/hooks/use-session";
import { useSaveProfileMutation } from "@/hooks/use-user";
import { maskPhone } from "@/lib/input/phone";
import { profileFormSchema } from "@/lib/input/profile";

export function ProfileSetupScreen({ role }: ScreenProps<"ProfileSetup">): ReactElement {
  const { t } = useTranslation();
  const { phone } = useCurrentUser();
  const form = useDraftForm({
    draftKey: "profile-setup",
    schema: profileFormSchema,
    defaultValues: { name: "", cpf: "" },
  });
  const saveProfile = useSaveProfileMutation({ onSaved: form.clearDraft });
  const submitForm = form.handleSubmit((values) =>
    saveProfile.mutate({ ...values, role }, { onError: form.showServerErrors }),
  );

  return (
    <Screen
      header={<Header title={t("auth.profile.title")} />}
      footer={
        <>
          <ErrorNotice error={saveProfile.error} />
          <Button
            label={t("auth.profile.finish")}
            isBusy={saveProfile.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <Text variant="display">{t("auth.profile.heading")}</Text>
      <Text color="onSurfaceVariant" className="mb-2">
        {t("auth.profile.hint")}
      </Text>
      <ProfileFields form={form} />
      <Card className="mt-2 flex-row items-center gap-3">
        <IconTile icon="cellphone-check" color="success" />
        <View className="flex-1">
          <Text variant="small" color="onSurfaceVariant">
            {t("auth.profile.phone")}
          </Text>
          <Text variant="bodyStrong">{maskPhone(phone ?? "")}</Text>
        </View>
      </Card>
    </Screen>
  );
}
