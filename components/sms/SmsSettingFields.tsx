import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '@/components/ui';

/** Removes typed or pasted brackets, because every message adds its own. */
export function SignatureField({ onChangeText, ...fieldProps }: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      {...fieldProps}
      hint={t('sms.settings.signatureHint', { signature: fieldProps.value.trim() })}
      onChangeText={(text) => onChangeText(text.replace(/[【】]/g, ''))}
    />
  );
}

export function UnitPriceField({ errorMessage, ...fieldProps }: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      {...fieldProps}
      inputMode="decimal"
      hint={t('sms.settings.unitPriceHint')}
      errorMessage={errorMessage && t('sms.settings.unitPriceError')}
    />
  );
}
