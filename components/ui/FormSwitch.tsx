import type { ComponentProps, ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { SwitchRow } from './SwitchRow';

interface FormSwitchProps<Values extends FieldValues> extends Omit<
  ComponentProps<typeof SwitchRow>,
  'value' | 'onChange'
> {
  control: Control<Values>;
  name: FieldPath<Values>;
}

/** A `SwitchRow` bound to a boolean field of a react-hook-form form. */
export function FormSwitch<Values extends FieldValues>({
  control,
  name,
  ...rowProps
}: FormSwitchProps<Values>): ReactElement {
  const { field } = useController({ control, name });
  return <SwitchRow {...rowProps} value={field.value} onChange={field.onChange} />;
}
