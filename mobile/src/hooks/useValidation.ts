import { useState } from 'react';
import type { ZodType } from 'zod';

/** The first message for each invalid field, keyed by its path, such as "categories.0.label". */
export type FieldErrors = Partial<Record<string, string>>;

interface Validation<Output> {
  fieldErrors: FieldErrors;
  /** Returns the parsed values, or null after setting `fieldErrors`. */
  validateInput: (input: unknown) => Output | null;
}

/** Validates a form with the schema that the server applies to the same request. */
export function useValidation<Output>(schema: ZodType<Output>): Validation<Output> {
  const [fieldErrors, setFieldErrors] = useState<FieldErrors>({});

  function validateInput(input: unknown): Output | null {
    const result = schema.safeParse(input);
    const errors: FieldErrors = {};
    for (const { path, message } of result.error?.issues ?? []) errors[path.join('.')] ??= message;
    setFieldErrors(errors);
    return result.data ?? null;
  }

  return { fieldErrors, validateInput };
}
