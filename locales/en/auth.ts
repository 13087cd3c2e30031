import type * as source from '@/locales/zh-CN/auth';
import type { Translation } from '@/types/translation';

export const auth: Translation<typeof source.auth> = {
  otherLanguage: '中文',
  tagline: 'Internal office app',
  agencyTagline: '{{agencyName}} internal office app',
  phoneLabel: 'Phone number',
  phonePlaceholder: '11-digit number',
  phoneHint: 'Use the number listed in the directory',
  requestCode: 'Get code',
  securityNotice: 'Internal use only. No classified data.',
  supportPhone: 'Help line {{phone}}',
  connectionNeeded: 'Connection needed',
  codeTitle: 'Enter the code',
  codeLabel: 'Code',
  codeSentTo: 'Code sent to',
  enterExistingCode: 'I already have a code',
  codeLifetime: 'Valid for 5 minutes',
  resendCountdown: 'Resend in {{waitTime}}',
  waitTime: { seconds: '{{seconds}} s', minutes: '{{minutes}} min', hours: '{{hours}} h' },
  lastAttemptFailed: 'Five wrong codes. This number is locked for 10 minutes. After that, request a new code.',
  resend: 'Resend',
  signIn: 'Sign in',
  helpTitle: 'Didn’t get the code?',
  helpMessage:
    'Check the number, your signal and your blocked messages. If the code still does not arrive, contact your office administrator.',
};

export const authErrors: Translation<typeof source.authErrors> = {
  not_registered: 'Not registered. Contact your office administrator',
  invalid_code: 'Wrong or expired code. Tries left: {{remainingAttemptCount}}',
  phone_locked: 'This number is locked after too many wrong codes. Try again in {{waitTime}}.',
  code_recently_sent: 'A code was just sent. Try again in {{waitTime}}.',
  code_limit_reached: 'The limit is 5 codes an hour and 10 a day. Try again in {{waitTime}}.',
  address_throttled: 'Too many attempts from this network. Try again in {{waitTime}}.',
};
