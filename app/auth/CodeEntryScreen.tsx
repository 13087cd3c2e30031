import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CODE_LENGTH, CodeInput } from '@/components/auth/CodeInput';
import { ResendControl } from '@/components/auth/ResendControl';
import { SignInLayout } from '@/components/auth/SignInLayout';
import { SupportButton } from '@/components/auth/SupportButton';
import { BottomSheet, Button, ErrorText, IconButton, IconText, Row, TextButton, Typography } from '@/components/ui';
import { sizes, spacing } from '@/constants/theme';
import { useRequestCode, useVerifyCode } from '@/hooks/auth/useSignIn';
import { parseFailure } from '@/services/api/errors';
import { getSignInFailureMessage } from '@/services/auth/signInErrors';
import type { StackScreenProps } from '@/types/navigation';
import { formatPhone } from '@/utils/phone';

export function CodeEntryScreen({ navigation, route }: StackScreenProps<'CodeEntry'>): ReactElement {
  const { phone, resendAt } = route.params;
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const requestCode = useRequestCode();
  const verifyCode = useVerifyCode(phone);
  const error = verifyCode.error ?? requestCode.error;

  function submitCode(submittedCode: string): void {
    verifyCode.mutate(submittedCode, {
      onError(verificationError) {
        // Submitting a wrong code again would use up another attempt. After a network error, the code is kept.
        if (parseFailure(verificationError).code === 'invalid_code') {
          setCode('');
        }
      },
    });
  }

  function changeCode(newCode: string): void {
    if (newCode === code || verifyCode.isPending) {
      return;
    }
    setCode(newCode);
    verifyCode.reset();
    if (newCode.length === CODE_LENGTH) {
      submitCode(newCode);
    }
  }

  function resendCode(): void {
    setCode('');
    verifyCode.reset();
    requestCode.mutate(phone, { onSuccess: (newResendAt) => navigation.setParams({ resendAt: newResendAt }) });
  }

  return (
    <SignInLayout
      headerStart={
        <IconButton
          icon="chevron-back"
          iconSize={24}
          color="textPrimary"
          label={t('common.back')}
          onPress={navigation.goBack}
        />
      }
    >
      <View style={styles.group}>
        <Typography role="heading" variant="display">
          {t('auth.codeTitle')}
        </Typography>
        <Typography color="textSecondary">
          {t('auth.codeSentTo')} <Typography isStrong>{formatPhone(phone)}</Typography>
        </Typography>
      </View>
      <View style={styles.group}>
        <CodeInput value={code} hasError={verifyCode.isError} onChange={changeCode} />
        <ErrorText message={error ? getSignInFailureMessage(parseFailure(error)) : undefined} />
        <Row isJustified style={styles.resendRow}>
          <IconText icon="time-outline">{t('auth.codeLifetime')}</IconText>
          <ResendControl key={resendAt} resendAt={resendAt} onResend={resendCode} />
        </Row>
      </View>
      <View style={styles.group}>
        <Button
          label={t('auth.signIn')}
          isDisabled={code.length < CODE_LENGTH}
          isLoading={verifyCode.isPending}
          onPress={() => submitCode(code)}
        />
        <TextButton label={t('auth.helpTitle')} onPress={() => setIsHelpOpen(true)} />
      </View>
      {isHelpOpen && (
        <BottomSheet title={t('auth.helpTitle')} onClose={() => setIsHelpOpen(false)}>
          <Typography color="textSecondary">{t('auth.helpMessage')}</Typography>
          <SupportButton />
        </BottomSheet>
      )}
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
  resendRow: { minHeight: sizes.minTouchTarget, marginBottom: -spacing.lg },
});
