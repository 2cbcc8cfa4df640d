import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ProfileFields } from "@/components/account/profile-fields";
import { UnsavedChangesNotice } from "@/components/profile/unsaved-changes-notice";
import { Button } from "@/components/ui/button";
import { Header } from "@/components/ui/header";
import { MenuGroup, MenuRow } from "@/components/ui/menu";
import { ErrorNotice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { useDraftForm } from "@/hooks/use-draft-form";
import { useCurrentUser } from "@/hooks/use-session";
import { useToast } from "@/hooks/use-toast";
import { useSaveProfileMutation } from "@/hooks/use-user";
import { maskCpf } from "@/lib/input/identifiers";
import { maskPhone } from "@/lib/input/phone";
import { profileFormSchema } from "@/lib/input/profile";
import { goBack, navigateTo } from "@/lib/navigation/navigation";

export function PersonalDataScreen(): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const user = useCurrentUser();
  const savedValues = { name: user.name ?? "", cpf: maskCpf(user.cpf ?? "") };
  const form = useDraftForm({
    draftKey: "personal-data",
    schema: profileFormSchema,
    defaultValues: savedValues,
  });
  const saveProfile = useSaveProfileMutation({
    onSaved() {
      form.clearDraft();
      showToast(t("account.saved"));
    },
  });
  const submitForm = form.handleSubmit((values) =>
    saveProfile.mutate(values, { onSuccess: goBack, onError: form.showServerErrors }),
  );

  return (
    <Screen
      header={<Header title={t("account.personalData")} />}
      footer={
        <>
          <ErrorNotice error={saveProfile.error} />
          <Button label={t("common.save")} isBusy={saveProfile.isPending} onPress={submitForm} />
        </>
      }
    >
      <ProfileFields form={form} />
      <MenuGroup>
        <MenuRow
          icon="cellphone"
          color="success"
          label={t("account.phone.label")}
          value={maskPhone(user.phone ?? "")}
          onPress={() => navigateTo({ name: "ChangePhone" })}
        />
      </MenuGroup>
      <UnsavedChangesNotice form={form} savedValues={savedValues} />
    </Screen>
  );
}
