import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import {
  type DefaultValues,
  type FieldValues,
  get,
  type Path,
  useForm,
  type UseFormReturn,
} from "react-hook-form";
import type { ZodType } from "zod";

export interface SchemaForm<Values extends FieldValues, Parsed = unknown> extends UseFormReturn<
  Values,
  unknown,
  Parsed
> {
  submit: () => Promise<void>;
  busy: boolean;
  edited: boolean;
  /** Why the last submission failed, where no field says so. */
  failure: string | undefined;
}

interface SchemaFormOptions<Values extends FieldValues, Parsed> {
  schema: ZodType<Parsed, Values>;
  /** Name every field that is drawn, with "" for an empty one. */
  defaultValues: NoInfer<DefaultValues<Values>>;
  /** What the server holds now. Fields follow it until they are edited. */
  saved?: NoInfer<Values>;
  /** A rejection is shown on the form, and what was typed stays. */
  onSubmit: (values: NoInfer<Parsed>) => unknown;
}

const markedFields = "Check the marked fields.";

export function useSchemaForm<Values extends FieldValues, Parsed>({
  schema,
  defaultValues,
  saved,
  onSubmit,
}: SchemaFormOptions<Values, Parsed>): SchemaForm<Values, Parsed> {
  const form = useForm<Values, unknown, Parsed>({
    resolver: zodResolver(schema),
    defaultValues,
    values: saved,
    resetOptions: saved && { keepDirtyValues: true },
  });
  const [failure, setFailure] = useState<string>();
  const busy = form.formState.isSubmitting;

  const showRefusal = ({ message, fields = {} }: Error & { fields?: Record<string, string> }): void => {
    const problems = Object.entries(fields);
    const placed = problems.filter(([name]) => get(form.getValues(), name) !== undefined);
    for (const [name, problem] of placed) form.setError(name as Path<Values>, { message: problem });
    setFailure(placed.length > 0 && placed.length === problems.length ? markedFields : message);
  };

  const send = form.handleSubmit(
    async (values) => {
      setFailure(undefined);
      try {
        await onSubmit(values);
      } catch (error) {
        showRefusal(error as Error);
      }
    },
    () => setFailure(markedFields),
  );

  const mended = failure === markedFields && Object.keys(form.formState.errors).length === 0;
  return {
    ...form,
    busy,
    edited: form.formState.isDirty,
    failure: mended ? undefined : failure,
    submit: async () => (busy ? undefined : send()),
  };
}
