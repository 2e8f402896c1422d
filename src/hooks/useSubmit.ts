import { useEffect, useRef } from 'react';
import type {
  FieldErrors,
  FieldPath,
  FieldValues,
  UseFormReturn,
} from 'react-hook-form';

import { i18n } from '../i18n';
import { describeError } from '../services/api/describeError';
import {
  ApiError,
  type ApiErrorCode,
  isFieldRejected,
} from '../services/api/errors';

/**
 * Returns the handler for a form's button and return key. It validates, then awaits `onValid`,
 * and ignores calls in the meantime. An `ApiError` is left to the mutation's `error` to show.
 */
export function useSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  onValid: (values: Values) => Promise<unknown>,
  onInvalid?: (errors: FieldErrors<Values>) => void,
): () => Promise<void> {
  const isSubmitting = useRef(false);
  return async () => {
    if (isSubmitting.current) {
      return;
    }
    isSubmitting.current = true;
    try {
      await form.handleSubmit(onValid, onInvalid)();
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
    } finally {
      isSubmitting.current = false;
    }
  };
}

/**
 * Shows a mutation's `error` below the field that `fieldNames` gives for its code. Returns any
 * other error, for an `ErrorNotice`.
 */
export function useServerErrors<Values extends FieldValues>(
  { setError }: UseFormReturn<Values>,
  error: Error | null,
  fieldNames: Partial<Record<ApiErrorCode, FieldPath<Values>>>,
): Error | null {
  const fieldName =
    error instanceof ApiError ? fieldNames[error.code] : undefined;
  useEffect(() => {
    if (fieldName) {
      setError(
        fieldName,
        { message: describeError(error) },
        { shouldFocus: true },
      );
    }
  }, [error, fieldName, setError]);
  return fieldName ? null : error;
}

/**
 * The server checks an email address more strictly than a form does. Shows its refusal below the
 * field `name`, which is also the body's, and returns any other error.
 */
export function useRejectedEmail<Values extends FieldValues>(
  { setError }: UseFormReturn<Values>,
  error: Error | null,
  name: FieldPath<Values>,
): Error | null {
  const isRejected = isFieldRejected(error, name);
  useEffect(() => {
    if (isRejected) {
      setError(
        name,
        { message: i18n.t('common.emailInvalid') },
        { shouldFocus: true },
      );
    }
  }, [error, isRejected, name, setError]);
  return isRejected ? null : error;
}
