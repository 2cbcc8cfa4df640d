import { type ReactElement, useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { ErrorNotice, Notice } from "@/components/ui/notice";
import { SECOND_MS } from "@/constants/time";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useHasPassed } from "@/hooks/use-has-passed";
import { useAcceptRequestMutation, useDeclineRequestMutation } from "@/hooks/use-incoming-requests";
import { useTapLock } from "@/hooks/use-tap-lock";
import type { IncomingRequest } from "@/lib/api/generated";
import { WithdrawOfferButton } from "./withdraw-offer-button";

export const CLOSED_REQUEST_DISPLAY_MS = 4 * SECOND_MS;

interface ActionsProps {
  request: IncomingRequest;
  hasNext: boolean;
  /** Shows the next request, or leaves the screen when there is none. */
  onLeave(): void;
}

function LeaveButton({ hasNext, onLeave }: Omit<ActionsProps, "request">): ReactElement {
  const { t } = useTranslation();
  const isLocked = useTapLock();
  return (
    <Button
      label={t(hasNext ? "jobs.incoming.next" : "common.close")}
      variant={hasNext ? "primary" : "secondary"}
      isDisabled={isLocked}
      onPress={onLeave}
    />
  );
}

function AnswerActions({ request, onLeave }: ActionsProps): ReactElement {
  const { t } = useTranslation();
  const isLocked = useTapLock();
  const acceptRequest = useAcceptRequestMutation(request);
  const declineRequest = useDeclineRequestMutation(request.requestId, { onDeclined: onLeave });
  return (
    <>
      <ErrorNotice error={acceptRequest.error ?? declineRequest.error} />
      <View className="flex-row flex-wrap gap-3">
        <Button
          label={t("jobs.incoming.decline")}
          variant="secondary"
          size="jobButton"
          className="grow"
          isBusy={declineRequest.isPending}
          isDisabled={isLocked || acceptRequest.isPending}
          onPress={declineRequest.mutate}
        />
        <Button
          label={t("jobs.incoming.accept")}
          size="jobButton"
          className="grow-[6]"
          isBusy={acceptRequest.isPending}
          isDisabled={isLocked || declineRequest.isPending}
          onPress={acceptRequest.mutate}
        />
      </View>
    </>
  );
}

function SentOfferActions({ request, hasNext, onLeave }: ActionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Notice tone="success" message={t("jobs.offer.waiting")} />
      <LeaveButton hasNext={hasNext} onLeave={onLeave} />
      <WithdrawOfferButton requestId={request.requestId} onWithdrawn={onLeave} />
    </>
  );
}

/** It moves on by itself, so that a phone left on the dashboard is ready for the next request. */
function ClosedRequestActions({ request, hasNext, onLeave }: ActionsProps): ReactElement {
  const { t } = useTranslation();
  const unansweredCause = useHasPassed(request.expiresAt) ? "expired" : "taken";
  const message = t(`jobs.incoming.closed.${request.offer ? "notChosen" : unansweredCause}`);
  useAnnouncement(message);

  const handleTimeout = useEffectEvent(onLeave);
  useEffect(() => {
    const timer = setTimeout(() => handleTimeout(), CLOSED_REQUEST_DISPLAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <>
      <Notice tone="info" message={message} />
      <LeaveButton hasNext={hasNext} onLeave={onLeave} />
    </>
  );
}

export function IncomingRequestActions({
  isClosed,
  ...props
}: ActionsProps & { isClosed: boolean }): ReactElement {
  if (isClosed) return <ClosedRequestActions {...props} />;
  return props.request.offer ? <SentOfferActions {...props} /> : <AnswerActions {...props} />;
}
