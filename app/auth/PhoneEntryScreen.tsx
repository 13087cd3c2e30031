import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BrandHeader } from '@/components/auth/BrandHeader';
import { SignInLayout } from '@/components/auth/SignInLayout';
import { SupportButton } from '@/components/auth/SupportButton';
import { Button, FormField, IconText, PhoneField, TextButton, Typography } from '@/components/ui';
import { useRequestCode } from '@/hooks/auth/useSignIn';
import { useServices } from '@/hooks/useServices';
import { parseFailure } from '@/services/api/errors';
import { createFormResolver } from '@/services/api/formResolver';
import { validateCodeRequest } from '@/services/api/generated/validators.gen';
import { getSignInFailureMessage, isCodeRequestLimited } from '@/services/auth/signInErrors';
import type { StackScreenProps } from '@/types/navigation';

export function PhoneEntryScreen({ navigation }: StackScreenProps<'PhoneEntry'>): ReactElement {
  const { t, i18n } = useTranslation();
  const { updatePreferences } = useServices().preferences;
  const requestCode = useRequestCode();
  const { control, handleSubmit, setError, clearErrors } = useForm({
    resolver: createFormResolver(validateCodeRequest),
    defaultValues: { phone: '' },
  });

  const submitForm = handleSubmit(({ phone }) =>
    requestCode.mutate(phone, {
      onSuccess: (resendAt) => navigation.navigate('CodeEntry', { phone, resendAt }),
      onError: (error) => setError('phone', { message: getSignInFailureMessage(parseFailure(error)) }),
    }),
  );

  const failure = requestCode.error && parseFailure(requestCode.error);
  const enterExistingCode = handleSubmit(({ phone }) => {
    const resendAt = requestCode.submittedAt + Number(failure?.details?.retryAfterSeconds) * 1000;
    navigation.navigate('CodeEntry', { phone, resendAt });
  });

  function switchLanguage(): void {
    // The form stores its error as text in the previous language.
    clearErrors();
    void updatePreferences({ language: i18n.language === 'en' ? 'zh-CN' : 'en' });
  }

  return (
    <SignInLayout
      headerEnd={<TextButton icon="language-outline" label={t('auth.otherLanguage')} onPress={switchLanguage} />}
    >
      <BrandHeader />
      <FormField
        control={control}
        name="phone"
        component={PhoneField}
        label={t('auth.phoneLabel')}
        placeholder={t('auth.phonePlaceholder')}
        autoComplete="tel"
        onSubmitEditing={() => submitForm()}
      />
      <Button label={t('auth.requestCode')} isLoading={requestCode.isPending} onPress={submitForm} />
      {failure && isCodeRequestLimited(failure) && (
        <Button variant="tonal" label={t('auth.enterExistingCode')} onPress={enterExistingCode} />
      )}
      <Typography variant="bodySmall" color="textSecondary" isCentered>
        {t('auth.phoneHint')}
      </Typography>
      <View style={styles.footer}>
        <SupportButton />
        <IconText icon="shield-checkmark-outline" variant="caption">
          {t('auth.securityNotice')}
        </IconText>
      </View>
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  footer: { flexGrow: 1, alignItems: 'center', justifyContent: 'flex-end' },
});
