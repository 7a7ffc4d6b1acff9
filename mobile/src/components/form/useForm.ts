import { useEffect, useEffectEvent, useState } from 'react';
import type { ZodType } from 'zod';
import { shallow } from 'zustand/shallow';

import { type FieldErrors, useValidation } from '../../hooks/useValidation';

interface Form<Values, Output> {
  values: Values;
  fieldErrors: FieldErrors;
  hasChanges: boolean;
  hasErrors: boolean;
  changeValues: (changes: Partial<Values>) => void;
  /** Calls `onValid` with the parsed values, or sets `fieldErrors`. */
  submitValues: (onValid: (output: Output) => Promise<void> | void) => Promise<void>;
}

/** Errors appear on submit, and each one disappears as soon as its field is corrected. */
export function useForm<Values, Output>(
  schema: ZodType<Output>,
  getInitialValues: () => Values,
): Form<Values, Output> {
  const [initialValues] = useState(getInitialValues);
  const [values, setValues] = useState(initialValues);
  const { fieldErrors, validateInput } = useValidation(schema);
  const hasErrors = Object.keys(fieldErrors).length > 0;

  const refreshErrors = useEffectEvent((input: Values) => {
    if (hasErrors) validateInput(input);
  });
  useEffect(() => refreshErrors(values), [values]);

  return {
    values,
    fieldErrors,
    hasChanges: !shallow(values, initialValues),
    hasErrors,
    changeValues: (changes) => setValues((current) => ({ ...current, ...changes })),
    async submitValues(onValid) {
      const output = validateInput(values);
      if (output !== null) await onValid(output);
    },
  };
}
