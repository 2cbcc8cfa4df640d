import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { STAR_VALUES } from "@/components/stars";
import { Card } from "@/components/ui/card";
import { FieldError } from "@/components/ui/field-error";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";

interface StarInputProps {
  value: number;
  onChange(stars: number): void;
  errorCode?: string;
}

export function StarInput({ value, onChange, errorCode }: StarInputProps): ReactElement {
  const { t } = useTranslation();
  const level = STAR_VALUES.find((stars) => stars === value);
  return (
    <Card borderColor={errorCode ? "error" : "outline"} className="items-center gap-1">
      <Text role="heading" variant="heading" className="text-center">
        {t("rating.question")}
      </Text>
      <View role="radiogroup" className="flex-row">
        {STAR_VALUES.map((stars) => (
          <Pressable
            key={stars}
            role="radio"
            aria-label={t("common.stars", { count: stars })}
            aria-checked={stars === value}
            onPress={() => onChange(stars)}
            className="h-14 w-12 items-center justify-center active:opacity-60"
          >
            <Icon
              name={stars <= value ? "star" : "star-outline"}
              color={stars <= value ? "star" : "onSurfaceVariant"}
              size={46}
            />
          </Pressable>
        ))}
      </View>
      {errorCode ? (
        <FieldError code={errorCode} />
      ) : (
        <Text
          variant="smallStrong"
          color={level ? "onSurface" : "onSurfaceVariant"}
          className="text-center"
        >
          {t(level ? `rating.levels.stars${level}` : "rating.chooseStars")}
        </Text>
      )}
    </Card>
  );
}
