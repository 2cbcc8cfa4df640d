import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ReasonSheet } from "@/components/reviewer/reason-sheet";
import { Button } from "@/components/ui/button";
import { useSuspensionMutation } from "@/hooks/use-review-users";
import type { SuspensionAction } from "@/lib/review/suspension";

interface SuspensionButtonProps {
  userId: string;
  action: SuspensionAction;
}

function SuspensionSheet({
  userId,
  action,
  onClose,
}: SuspensionButtonProps & { onClose(): void }): ReactElement {
  const mutation = useSuspensionMutation(userId, action);
  return <ReasonSheet decision={action} recordId={userId} mutation={mutation} onClose={onClose} />;
}

export function SuspensionButton({ userId, action }: SuspensionButtonProps): ReactElement {
  const { t } = useTranslation();
  // Fixed when the sheet opens, so that another reviewer's decision cannot reverse what it sends.
  const [sheetAction, setSheetAction] = useState<SuspensionAction | null>(null);
  return (
    <>
      <Button
        label={t(`reviewer.decisions.${action}.title`)}
        icon={action === "suspend" ? "account-lock" : "account-check"}
        variant={action === "suspend" ? "secondary" : "primary"}
        onPress={() => setSheetAction(action)}
      />
      {sheetAction && (
        <SuspensionSheet
          userId={userId}
          action={sheetAction}
          onClose={() => setSheetAction(null)}
        />
      )}
    </>
  );
}
