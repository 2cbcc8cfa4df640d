import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "./icon";
import { IconButton } from "./icon-button";
import { TextField, type TextFieldProps } from "./text-field";

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText(text: string): void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const clearButton = (
    <View className="-mr-3">
      <IconButton
        icon="close-circle"
        color="onSurfaceVariant"
        accessibilityLabel={t("common.clearSearch")}
        onPress={() => props.onChangeText("")}
      />
    </View>
  );
  return (
    <TextField
      isLabelHidden
      placeholder={props.label}
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="magnify" color="onSurfaceVariant" />}
      trailing={props.value !== "" && clearButton}
      {...props}
    />
  );
}
