import { formatLicensePlate } from "@brazilian-utils/brazilian-utils/format-license-plate";
import { getFormatLicensePlate } from "@brazilian-utils/brazilian-utils/get-format-license-plate";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "@/components/ui/text";
import { fixedColors, fontFamilies } from "@/theme.config";

const COUNTRY_BAND_STYLE = {
  fontSize: 6,
  lineHeight: 9,
  letterSpacing: 1,
  color: fixedColors.white,
  backgroundColor: fixedColors.mercosulBlue,
};

/** Draws `plate` as a Mercosul plate or as the older grey one, whichever its format is. */
export function LicencePlate({ plate }: { plate: string }): ReactElement {
  const { t } = useTranslation();
  const isMercosul = getFormatLicensePlate(plate) === "LLLNLNN";
  return (
    <View
      accessible
      aria-label={t("common.plate", { plate })}
      className="min-h-8 justify-center overflow-hidden rounded border"
      style={{
        backgroundColor: isMercosul ? fixedColors.white : fixedColors.legacyPlate,
        borderColor: fixedColors.legacyPlate,
      }}
    >
      {isMercosul && (
        <Text variant="captionStrong" className="text-center" style={COUNTRY_BAND_STYLE} isCompact>
          BRASIL
        </Text>
      )}
      <Text
        variant="small"
        className="px-2 text-center"
        style={{ color: fixedColors.black, fontFamily: fontFamilies.bold, letterSpacing: 0.5 }}
        isCompact
      >
        {formatLicensePlate(plate)}
      </Text>
    </View>
  );
}
