import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, type DefaultValues, type FieldPath, type FieldValues } from "react-hook-form";
import type { z } from "zod";
import { ApiError } from "@/services/api";
import { errorMessage } from "@/services/errors";
import { useSinglePress } from "./useSinglePress";

export interface Submission {
  submit: () => void;
  isSubmitting: boolean;
  /** `isTransient` when the same input may well work in a moment. */
  failure: { message: string; isTransient: boolean } | null;
}

interface ServerForm<Values extends FieldValues> {
  /** The schema that the server checks too. */
  schema: z.ZodType<Values, Values>;
  initial: DefaultValues<Values>;
  send: (values: Values) => Promise<unknown>;
  /** Words for a refusal that is about the form's first field. */
  fieldErrorFor?: (error: ApiError) => string | undefined;
}

/** A form that shows each error beside its field, and keeps what was typed. */
export function useServerForm<Values extends FieldValues>({
  schema,
  initial,
  send,
  fieldErrorFor,
}: ServerForm<Values>) {
  const form = useForm<Values>({ resolver: zodResolver(schema), defaultValues: initial });
  const [failure, setFailure] = useState<Submission["failure"]>(null);
  const fields = Object.keys(initial) as FieldPath<Values>[];

  function showRefusal(error: unknown) {
    const apiError = error instanceof ApiError ? error : undefined;
    const named = [
      { path: fields[0], message: apiError && fieldErrorFor?.(apiError) },
      ...(apiError?.problem?.errors ?? []),
    ];
    for (const field of fields) {
      const message = named.find((each) => each.path === field && each.message)?.message;
      if (message) return form.setError(field, { message }, { shouldFocus: true });
    }
    const isTransient =
      apiError !== undefined && (apiError.status === null || apiError.status >= 500);
    setFailure({ message: errorMessage(error), isTransient });
  }

  const { press, isRunning } = useSinglePress(() => {
    setFailure(null);
    return form.handleSubmit((values) => send(values).catch(showRefusal))();
  });

  return {
    control: form.control,
    reset: form.reset,
    isDirty: form.formState.isDirty,
    submit: () => void press(),
    isSubmitting: isRunning,
    failure,
  };
}
