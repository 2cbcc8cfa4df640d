import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TextField } from "@/components/ui/text-field";
import { MAX_ADDRESS_DETAIL_LENGTH } from "@/lib/request-draft/pin";

interface AddressDetailFieldProps {
  value: string | undefined;
  onChange(detail: string): void;
}

export function AddressDetailField({
  value = "",
  onChange,
}: AddressDetailFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t("location.detail")}
      placeholder={t("location.detailPlaceholder")}
      value={value}
      maxLength={MAX_ADDRESS_DETAIL_LENGTH}
      autoComplete="off"
      enterKeyHint="done"
      onChangeText={onChange}
    />
  );
}
