import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { Refusal } from '@postreel/functions/domain/Refusal';
import { useServices } from '../../services/ServicesContext';
import { getErrorMessage } from '../../store/errors';

function getChangedFields(values, initialValues) {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(initialValues[name]),
    ),
  );
}

/**
 * A react-hook-form form that validates with a domain `schema`, plus `submit` and `isSavingRef`.
 * `onSubmit(values, changedFields)` may reject: a Refusal then shows under the field that it names,
 * or as the form's `root` error, and the input stays.
 */
export function useValidatedForm({ schema, defaultValues, onSubmit }) {
  const { logError } = useServices();
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const isSavingRef = useRef(false);

  async function submitValues(values) {
    if (isSavingRef.current) {
      return;
    }
    isSavingRef.current = true;
    try {
      await onSubmit(values, getChangedFields(values, form.formState.defaultValues));
    } catch (error) {
      if (!(error instanceof Refusal)) {
        logError('Submitting a form failed', error);
      }
      const fieldName = error.details?.field?.split('.').find(name => name in values);
      form.setError(
        fieldName ?? 'root',
        { type: error.code, message: getErrorMessage(error) },
        { shouldFocus: true },
      );
    } finally {
      isSavingRef.current = false;
    }
  }

  return { ...form, submit: form.handleSubmit(submitValues), isSavingRef };
}

/** The question to ask before a form with changes closes. */
export const DISCARD_QUESTION = {
  title: 'Discard your changes?',
  message: 'What you entered here hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};
