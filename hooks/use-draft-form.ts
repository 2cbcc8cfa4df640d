import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect } from "react";
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
} from "react-hook-form";
import type { z } from "zod";
import { getErrorBody } from "@/lib/api/errors";
import { useStoredValue } from "./use-stored-value";

interface DraftFormOptions<Input extends FieldValues, Output> {
  draftKey: string;
  /** The message of each issue is a key of the fieldErrors translations. */
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<Input>;
}

export interface DraftForm<Input extends FieldValues, Output> extends UseFormReturn<
  Input,
  unknown,
  Output
> {
  clearDraft(): void;
  /** Shows the `fields` of an API error beside their inputs. */
  showServerErrors(error: unknown): void;
}

/** A validated form whose values survive leaving the screen and restarting the app. */
export function useDraftForm<Input extends FieldValues, Output extends FieldValues>({
  draftKey,
  schema,
  defaultValues,
}: DraftFormOptions<Input, Output>): DraftForm<Input, Output> {
  const draft = useStoredValue<Input>(draftKey);
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: { ...defaultValues, ...draft.get() },
  });

  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name, values }) => name && draft.set(values),
      }),
    [subscribe, draft],
  );

  return {
    ...form,
    clearDraft: () => draft.set(undefined),
    showServerErrors(error) {
      for (const [path, code] of Object.entries(getErrorBody(error)?.fields ?? {})) {
        // Form fields are named after the API's; an error on any other path is not displayed.
        form.setError(path as Path<Input>, { message: code });
      }
    },
  };
}
