import type { ReactElement } from 'react';

import { extractPhoneDigits, formatPhone } from '@/utils/phone';

import { TextField, type TextFieldProps } from './TextField';

/** A mobile number, displayed in groups. `value` holds only its digits. */
export function PhoneField({ value, onChangeText, ...fieldProps }: TextFieldProps): ReactElement {
  return (
    <TextField
      icon="phone-portrait-outline"
      keyboardType="phone-pad"
      {...fieldProps}
      value={formatPhone(value)}
      onChangeText={(text) => onChangeText(extractPhoneDigits(text))}
    />
  );
}
