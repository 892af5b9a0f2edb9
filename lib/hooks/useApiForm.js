import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useAction } from './useAction';

/** A form that the server validates: its field errors appear beside the fields. */
export function useApiForm({ defaultValues, submitValues, onSuccess, successMessage }) {
  const form = useForm({ defaultValues });
  const { errors, isDirty, dirtyFields } = form.formState;
  // A ref, because a saved form can be closed before it renders again.
  const isSavedRef = useRef(false);

  function listFieldErrors(error) {
    return Object.entries(error.fields ?? {}).filter(([name]) => {
      const value = form.getValues(name);
      return value !== undefined && !Array.isArray(value);
    });
  }

  async function saveValues(values) {
    const reply = await submitValues(values);
    isSavedRef.current = true;
    return reply;
  }

  const action = useAction(saveValues, {
    successMessage,
    showsErrorInline: true,
    onSuccess,
    onError(error) {
      listFieldErrors(error).forEach(([name, message], index) =>
        form.setError(name, { message }, { shouldFocus: index === 0 }),
      );
    },
  });

  return {
    control: form.control,
    getValues: form.getValues,
    setValue: form.setValue,
    getUnsavedValues() {
      if (isSavedRef.current) return undefined;
      return Object.fromEntries(
        Object.keys(dirtyFields).map((name) => [name, form.getValues(name)]),
      );
    },
    restoreValues: (values) =>
      form.reset({ ...form.getValues(), ...values }, { keepDefaultValues: true }),
    submit: form.handleSubmit(action.run),
    isDirty,
    isPending: action.isPending,
    isSaved: action.result !== undefined,
    hasFieldErrors: Object.keys(errors).length > 0,
    /** A failure that no field shows. */
    error: action.error && listFieldErrors(action.error).length === 0 ? action.error : null,
  };
}
