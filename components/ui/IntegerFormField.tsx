import type { ReactElement } from 'react';
import { Controller, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

interface IntegerFormFieldProps<Values extends FieldValues> extends Pick<TextFieldProps, 'label' | 'hint'> {
  control: Control<Values>;
  name: FieldPathByValue<Values, number>;
}

/** A `TextField` bound to an integer field of a react-hook-form form. */
export function IntegerFormField<Values extends FieldValues>({
  control,
  name,
  ...fieldProps
}: IntegerFormFieldProps<Values>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          {...fieldProps}
          ref={field.ref}
          inputMode="numeric"
          value={String(field.value ?? '')}
          onChangeText={(text) => field.onChange(parseInteger(text))}
          errorMessage={fieldState.error?.message}
        />
      )}
    />
  );
}

/** Other text is kept, and fails validation. Removing its non-digits would turn "52.5" into 525. */
function parseInteger(text: string): number | string {
  return /^\d{1,15}$/.test(text) ? Number(text) : text;
}
