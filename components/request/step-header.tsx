import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { EmergencyButton } from "@/components/emergency/emergency-button";
import { Header } from "@/components/ui/header";
import { Stepper } from "@/components/ui/stepper";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useHardwareBack } from "@/hooks/use-hardware-back";
import type { Service } from "@/lib/api/generated";
import { listSteps, type RequestStep } from "@/lib/request-draft/draft";

// On a shorter window the map needs the height that the stepper would take.
const MIN_STEPPER_WINDOW_HEIGHT = 600;

interface StepHeaderProps {
  service: Service;
  step: RequestStep;
  /** Called by the header's button and by Android Back. */
  onBack(): void;
}

export function StepHeader({ service, step, onBack }: StepHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const steps = listSteps(service);
  const title = t(`request.steps.${step}.title`);
  useHardwareBack(onBack);
  useAnnouncement(title);

  return (
    <>
      <Header title={title} trailing={<EmergencyButton variant="icon" />} onBack={onBack} />
      {height - keyboardHeight >= MIN_STEPPER_WINDOW_HEIGHT && (
        <View className="px-2 pb-2">
          <Stepper
            labels={steps.map((name) => t(`request.steps.${name}.label`))}
            currentIndex={steps.indexOf(step)}
          />
        </View>
      )}
    </>
  );
}
