import { useState } from 'react';
import type { ZodType } from 'zod';
import { shallow } from 'zustand/shallow';

/** The first message for each invalid field, keyed by its path, such as "categories.0.label". */
export type FieldErrors = Partial<Record<string, string>>;

interface Form<Values, Output> {
  values: Values;
  fieldErrors: FieldErrors;
  hasChanges: boolean;
  hasErrors: boolean;
  changeValues: (changes: Partial<Values>) => void;
  /** Restores the initial values, unless the user has edited `savedValues` in the meantime. */
  resetValues: (savedValues: Values) => void;
  /** Returns the parsed values, or undefined after setting `fieldErrors`. */
  validateValues: () => Output | undefined;
  /** Calls `onValid` with the parsed values, or sets `fieldErrors`. */
  submitValues: (onValid: (output: Output) => Promise<void> | void) => Promise<void>;
}

function getFieldErrors(schema: ZodType, values: unknown): FieldErrors {
  const issues = schema.safeParse(values).error?.issues ?? [];
  const fieldErrors: FieldErrors = {};
  for (const { path, message } of issues) fieldErrors[path.join('.')] ??= message;
  return fieldErrors;
}

/**
 * Validates with the schema that the server applies to the same request. Errors appear on submit, and
 * each one disappears as soon as its field is corrected.
 */
export function useForm<Values, Output>(
  schema: ZodType<Output>,
  getInitialValues: () => Values,
): Form<Values, Output> {
  const [initialValues] = useState(getInitialValues);
  const [values, setValues] = useState(initialValues);
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  const fieldErrors = areErrorsShown ? getFieldErrors(schema, values) : {};
  const hasErrors = Object.keys(fieldErrors).length > 0;
  if (areErrorsShown && !hasErrors) setAreErrorsShown(false);

  function validateValues(): Output | undefined {
    const { success, data } = schema.safeParse(values);
    setAreErrorsShown(!success);
    return data;
  }

  return {
    values,
    fieldErrors,
    hasChanges: !shallow(values, initialValues),
    hasErrors,
    changeValues: (changes) => setValues((current) => ({ ...current, ...changes })),
    resetValues: (savedValues) =>
      setValues((current) => (current === savedValues ? initialValues : current)),
    validateValues,
    async submitValues(onValid) {
      const output = validateValues();
      if (output !== undefined) await onValid(output);
    },
  };
}
