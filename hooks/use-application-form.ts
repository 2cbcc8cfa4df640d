import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { getErrorBody } from "@/lib/api/errors";
import type { ApplicationInput, ProfessionalProfile } from "@/lib/api/generated";
import {
  applicationFormSchema,
  type ApplicationValues,
  convertProfileToValues,
  createInitialValues,
  PHOTO_FIELDS,
} from "@/lib/application/application-form";
import {
  APPLICATION_STEPS,
  type ApplicationStep,
  FIELDS_BY_STEP,
  findStepByFields,
} from "@/lib/application/steps";
import { type DraftForm, useDraftForm } from "./use-draft-form";
import { useCurrentUser } from "./use-session";
import { useStoredState } from "./use-stored-value";
import { useToast } from "./use-toast";

export type ApplicationForm = DraftForm<ApplicationValues, ApplicationInput>;

export interface SteppedApplicationForm {
  form: ApplicationForm;
  step: ApplicationStep;
  /** Undefined where Back leaves the form. */
  previousStep: ApplicationStep | undefined;
  openStep(step: ApplicationStep): void;
  /** Stays on the current step while one of its fields is invalid. */
  openNextStep(): Promise<void>;
  openFirstInvalidStep(fieldNames: string[]): void;
  showServerErrors(error: unknown): void;
  clearDraft(): void;
}

/** react-hook-form revalidates on change only after a submit, and a step is validated before one. */
function useRevalidation(
  { subscribe, getFieldState, trigger }: ApplicationForm,
  step: ApplicationStep,
): void {
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ name }) {
          const field = FIELDS_BY_STEP[step].find((stepField) => stepField === name);
          if (field && getFieldState(field).invalid) void trigger(field);
        },
      }),
    [subscribe, getFieldState, trigger, step],
  );
}

/** A first application goes through the steps in order; a saved one is edited from its summary. */
export function useApplicationForm(profile: ProfessionalProfile | null): SteppedApplicationForm {
  const { t } = useTranslation();
  const showToast = useToast();
  const user = useCurrentUser();
  const [storedStep, setStoredStep] = useStoredState<ApplicationStep>("application-step");
  const step = storedStep ?? (profile ? "summary" : "business");
  const form = useDraftForm({
    draftKey: "application",
    schema: applicationFormSchema,
    defaultValues: profile ? convertProfileToValues(profile) : createInitialValues(user),
  });
  useRevalidation(form, step);

  function getAdjacentStep(offset: 1 | -1): ApplicationStep | undefined {
    if (profile) return step === "summary" ? undefined : "summary";
    return APPLICATION_STEPS[APPLICATION_STEPS.indexOf(step) + offset];
  }

  function openFirstInvalidStep(fieldNames: string[]): void {
    setStoredStep(findStepByFields(fieldNames) ?? step);
  }

  return {
    form,
    step,
    previousStep: getAdjacentStep(-1),
    openStep: setStoredStep,
    async openNextStep() {
      const isValid = await form.trigger(FIELDS_BY_STEP[step], { shouldFocus: true });
      if (isValid) setStoredStep(getAdjacentStep(1));
      // The invalid field may be below the visible part of the screen.
      else showToast(t("application.incompleteStep"));
    },
    openFirstInvalidStep,
    showServerErrors(error) {
      const apiFields = Object.keys(getErrorBody(error)?.fields ?? {});
      // The server purges an upload that stays in a draft for a week.
      const purgedFields = PHOTO_FIELDS.filter(({ apiField }) => apiFields.includes(apiField)).map(
        ({ name }) => name,
      );
      for (const name of purgedFields) form.setValue(name, [], { shouldValidate: true });
      form.showServerErrors(error);
      openFirstInvalidStep([...apiFields, ...purgedFields]);
    },
    clearDraft() {
      form.clearDraft();
      setStoredStep(undefined);
    },
  };
}
