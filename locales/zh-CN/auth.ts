import type { AuthErrorCode } from '@/services/api/generated';

export const auth = {
  otherLanguage: 'English',
  tagline: '机关内部办公平台',
  agencyTagline: '{{agencyName}} · 机关内部办公平台',
  phoneLabel: '手机号码',
  phonePlaceholder: '请输入 11 位号码',
  phoneHint: '使用通讯录中登记的号码登录，无需密码',
  requestCode: '获取验证码',
  securityNotice: '仅限内部使用，严禁处理涉密信息',
  supportPhone: '服务电话 {{phone}}',
  connectionNeeded: '需要联网才能登录，请检查网络后重试',
  codeTitle: '输入验证码',
  codeLabel: '验证码',
  codeSentTo: '验证码已发送至',
  enterExistingCode: '已有验证码？直接输入',
  codeLifetime: '5 分钟内有效',
  resendCountdown: '{{waitTime}}后可重新发送',
  waitTime: { seconds: '{{seconds}} 秒', minutes: '{{minutes}} 分钟', hours: '{{hours}} 小时' },
  lastAttemptFailed: '验证码已输错 5 次，该号码锁定 10 分钟，之后请重新获取验证码',
  resend: '重新发送',
  signIn: '登录',
  helpTitle: '收不到验证码？',
  helpMessage: '请确认号码无误、手机有信号，并查看短信是否被拦截。仍收不到时，请联系本单位办公室管理员。',
};

export const authErrors = {
  not_registered: '该号码未登记，请联系本单位办公室管理员',
  invalid_code: '验证码错误或已过期，还可再试 {{remainingAttemptCount}} 次',
  phone_locked: '错误次数过多，该号码已锁定，请 {{waitTime}}后再试',
  code_recently_sent: '验证码刚刚发出，请 {{waitTime}}后再试',
  code_limit_reached: '验证码每小时最多 5 条、每天最多 10 条，请 {{waitTime}}后再试',
  address_throttled: '当前网络尝试次数过多，请 {{waitTime}}后再试',
} satisfies Record<AuthErrorCode, string>;
