import type { ComponentType, ReactElement } from 'react';
import { Controller, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

interface FormFieldProps<Values extends FieldValues> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'errorMessage'
> {
  control: Control<Values>;
  name: FieldPath<Values>;
  component?: ComponentType<TextFieldProps>;
}

/** A `TextField`, or a variant of it such as `PhoneField`, bound to a string field of a react-hook-form form. */
export function FormField<Values extends FieldValues>({
  control,
  name,
  component: Field = TextField,
  ...fieldProps
}: FormFieldProps<Values>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <Field
          {...fieldProps}
          ref={field.ref}
          value={field.value ?? ''}
          onChangeText={field.onChange}
          errorMessage={fieldState.error?.message}
        />
      )}
    />
  );
}
