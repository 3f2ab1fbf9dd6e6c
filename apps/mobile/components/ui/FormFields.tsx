// The kit's fields, bound to react-hook-form.
import type { ComponentProps } from 'react';
import { useController, useFormState, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { DateTimeField } from './DateTimeField';
import { Notice } from './Notice';
import { SelectField } from './SelectField';
import { TextField, type TextFieldProps } from './TextField';

interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

type Unbound<Props> = Omit<Props, 'value' | 'onChange' | 'error'>;

function useBoundProps<Values extends FieldValues, Output>({ control, name }: Binding<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return { ref: field.ref, value: field.value, onChange: field.onChange, error: fieldState.error?.message };
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, Output> & Unbound<TextFieldProps>) {
  const { ref, ...boundProps } = useBoundProps({ control, name });
  // With the ref, a refused submit focuses the first invalid field, which scrolls it into view.
  return <TextField {...props} {...boundProps} ref={ref} />;
}

export function FormDateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, Output> & Unbound<ComponentProps<typeof DateTimeField>>) {
  const { value, onChange, error } = useBoundProps({ control, name });
  return <DateTimeField {...props} value={value} onChange={onChange} error={error} />;
}

export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, Output> & Unbound<ComponentProps<typeof SelectField<unknown>>>) {
  const { value, onChange, error } = useBoundProps({ control, name });
  return <SelectField {...props} value={value} onChange={onChange} error={error} />;
}

/** Shows the submit error that belongs to no field. Put it in the footer, above the button. */
export function FormError<Values extends FieldValues, Output>({ control }: Pick<Binding<Values, Output>, 'control'>) {
  const message = useFormState({ control }).errors.root?.submit?.message;
  return message ? <Notice tone="danger" message={message} /> : null;
}
