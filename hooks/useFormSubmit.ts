import { useState } from "react";
import { type FieldValues, type UseFormReturn, useFormState } from "react-hook-form";

import { type ErrorCode, toApiError } from "@/services/http/apiError";

interface FormSubmit {
  readonly submitForm: () => void;
  readonly isSubmitting: boolean;
  /** Why the last request failed. */
  readonly errorCode: ErrorCode | undefined;
}

/** Validates `form`, then passes its values to `sendValues`. A failure keeps what was typed. */
export function useFormSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  sendValues: (values: Values) => Promise<unknown>,
): FormSubmit {
  const { isSubmitting } = useFormState({ control: form.control });
  const [errorCode, setErrorCode] = useState<ErrorCode>();

  function submitForm(): void {
    if (isSubmitting) {
      return;
    }
    setErrorCode(undefined);
    form
      .handleSubmit(sendValues)()
      .catch((error: unknown) => setErrorCode(toApiError(error).code));
  }
  return { submitForm, isSubmitting, errorCode };
}
