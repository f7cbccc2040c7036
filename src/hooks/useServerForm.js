import {getIn, useFormik} from 'formik';
import {useEffect, useEffectEvent, useState} from 'react';
import {useServerAction} from './useServerAction';

/** Props for any field component. Errors show from the first try to save. */
export const fieldProps = (form, name) => ({
  value: getIn(form.values, name),
  onChange: value => form.setFieldValue(name, value),
  error: form.submitCount > 0 ? getIn(form.errors, name) : undefined,
});

/**
 * A Formik form that saves with `send`. The server's field errors land beside
 * their fields. `unsent` is from `useUnsent`. Other options go to `useServerAction`.
 */
export function useServerForm({
  schema,
  initialValues,
  send,
  unsent,
  onSuccess,
  onError,
  ...options
}) {
  const action = useServerAction(send, {
    ...options,
    onSuccess(result, values) {
      unsent?.forget();
      return onSuccess?.(result, values);
    },
    onError(error, values) {
      const fields = Object.entries(error.fields ?? {}).filter(
        ([name]) => getIn(form.values, name) !== undefined,
      );
      fields.forEach(([name, message]) => form.setFieldError(name, message));
      return onError?.(error, values) || fields.length > 0;
    },
  });
  const [recalled] = useState(unsent?.recall);
  const form = useFormik({
    initialValues: recalled ?? initialValues,
    validationSchema: schema,
    validateOnBlur: false,
    onSubmit: async values => action.run(values),
  });
  const keep = useEffectEvent(values => void unsent?.keep(values));
  useEffect(() => keep(form.values), [form.values]);

  return {
    ...form,
    isSaving: action.isPending,
    submit: () => action.isPending || form.submitForm(),
    field: name => fieldProps(form, name),
  };
}
