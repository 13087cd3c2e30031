import type * as source from '@/locales/zh-CN/auth';
import type { Translation } from '@/types/translation';

export const auth: Translation<typeof source.auth> = {
  otherLanguage: '中文',
  tagline: 'Internal office app',
  agencyTagline: '{{agencyName}} · Internal office app',
  phoneLabel: 'Phone number',
  phonePlaceholder: '11-digit number',
  phoneHint: 'Sign in with your number in the directory. No password needed.',
  requestCode: 'Get code',
  securityNotice: 'Internal use only. No classified information.',
  supportPhone: 'Help line {{phone}}',
  connectionNeeded: 'Connection needed',
  codeTitle: 'Enter the code',
  codeLabel: 'Code',
  codeSentTo: 'Code sent to',
  codeLifetime: 'Valid for 5 minutes',
  resendCountdown: 'Resend in {{remainingSeconds}} s',
  resend: 'Resend',
  signIn: 'Sign in',
  helpTitle: 'Didn’t get the code?',
  helpMessage:
    'Check the number, your signal and your blocked messages. If the code still does not arrive, contact your office administrator.',
};

export const authErrors: Translation<typeof source.authErrors> = {
  not_registered: 'Not registered. Contact your office administrator',
  invalid_code: 'The code is wrong or has expired',
  phone_locked: 'Too many wrong codes. This number is locked for 10 minutes.',
  code_recently_sent: 'A code was just sent. Try again in {{retryAfterSeconds}} s.',
  code_limit_reached: 'The limit is 5 codes an hour and 10 a day. Try again later.',
  address_throttled: 'Too many attempts from this network. Try again later.',
};
