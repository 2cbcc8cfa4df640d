import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PaymentMethods } from "@/components/offers/payment-methods";
import { Button } from "@/components/ui/button";
import { useServices } from "@/hooks/use-runtime";
import { useToast } from "@/hooks/use-toast";
import type { ServiceRequest } from "@/lib/api/generated";
import { navigateTo } from "@/lib/navigation/navigation";
import { isCancellable } from "@/lib/requests/request-state";
import { CancelRequestButton } from "./cancel-request-button";

function CopyPixButton({ payload }: { payload: string }): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const showToast = useToast();

  async function copyPayload(): Promise<void> {
    await sharing.copyText(payload);
    showToast(t("tracking.pixCopied"));
  }

  return (
    <Button
      label={t("tracking.copyPix")}
      icon="content-copy"
      variant="secondary"
      size="touchTarget"
      onPress={copyPayload}
    />
  );
}

/** How to pay, and the secondary actions of an active job. */
export function TrackingActions({ request }: { request: ServiceRequest }): ReactElement {
  const { t } = useTranslation();
  const { paymentMethods, pixPayload, status } = request;
  const params = { requestId: request.id };
  return (
    <View className="-mb-2 border-t border-outline">
      <View className="flex-row items-center justify-between">
        <PaymentMethods
          accepted={{
            acceptsCard: paymentMethods.includes("credit"),
            acceptsPix: paymentMethods.includes("pix"),
          }}
        />
        <Button
          label={t("tracking.details")}
          variant="link"
          size="touchTarget"
          className="-mr-3"
          onPress={() => navigateTo({ name: "RequestDetail", params })}
        />
      </View>
      {/* Until the service starts the job can be cancelled, and Pisca cannot return a payment. */}
      {status === "in_service" && pixPayload ? <CopyPixButton payload={pixPayload} /> : null}
      <View className="flex-row flex-wrap justify-around">
        {isCancellable(status) && (
          <CancelRequestButton request={request} label={t("tracking.cancel.action")} />
        )}
        <Button
          label={t("reports.title")}
          variant="text"
          size="touchTarget"
          onPress={() => navigateTo({ name: "ReportProblem", params })}
        />
      </View>
    </View>
  );
}
