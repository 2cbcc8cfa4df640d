import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SvgXml } from "react-native-svg";
import { renderSVG } from "uqr";

const QR_CODE_SIZE = 232;
// The margin that the QR standard requires around a code.
const QUIET_ZONE_MODULE_COUNT = 4;

/** Black on white in both colour schemes, because not every bank's scanner reads an inverted code. */
export function PixQrCode({ payload }: { payload: string }): ReactElement {
  const { t } = useTranslation();
  const xml = useMemo(
    () => renderSVG(payload, { ecc: "M", border: QUIET_ZONE_MODULE_COUNT }),
    [payload],
  );
  return (
    <View
      accessible
      role="img"
      aria-label={t("jobs.payment.pixCode")}
      className="overflow-hidden rounded-control"
    >
      <SvgXml xml={xml} width={QR_CODE_SIZE} height={QR_CODE_SIZE} />
    </View>
  );
}
