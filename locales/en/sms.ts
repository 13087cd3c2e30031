import type * as source from '@/locales/zh-CN/sms';
import type { Translation } from '@/types/translation';

export const sms: Translation<typeof source.sms> = {
  amount: '¥{{amount}}',
  outage: {
    stalled:
      'SMS has stopped. Notices and sign-in codes are waiting. Contact the system operator. Call if it is urgent.',
    gatewayFailing:
      'SMS keeps failing, and the account may be out of credit. Contact the system operator, then retry from the tally.',
  },
  kinds: {
    sign_in_code: 'Sign-in codes',
    meeting_notice: 'Meeting notices',
    meeting_change: 'Meeting changes',
    meeting_cancellation: 'Meeting cancellations',
    task_reminder: 'Task reminders',
    phone_change: 'Number changes',
    test: 'Test messages',
  },
  usage: {
    title: 'SMS usage',
    tileStatus: '¥{{cost}} this month',
    messages: 'Messages',
    segments: 'Segments',
    cost: 'Cost (¥)',
    chartTitle: 'Cost over {{monthCount}} months',
    chartUnit: 'In yuan',
    unitPrice: 'Unit price',
    pricePerSegment: '¥{{price}} / segment',
    byMeeting: 'By meeting',
    byKind: 'By type',
    others: 'Other messages',
    meetingCount_one: '{{count}} meeting',
    meetingCount: '{{count}} meetings',
    messageCount: '{{count}} sent',
    segmentCount_one: '{{count}} segment',
    segmentCount: '{{count}} segments',
    emptyTitle: 'No SMS this month',
    emptyMessage: 'Choose another month above.',
  },
  settings: {
    title: 'Settings',
    tileStatus: 'Agency and SMS',
    agencySection: 'Agency',
    name: 'Agency name',
    nameHint: 'Shown on the sign-in screen',
    supportPhone: 'Help line',
    supportPhoneHint: 'Shown at sign-in and in person details, for help and corrections',
    smsSection: 'SMS',
    signature: 'Signature',
    signatureHint: 'Every SMS starts with【{{signature}}】. Use the name registered with your carrier.',
    unitPrice: 'Unit price (¥ per segment)',
    unitPriceHint: 'Applies to new messages. Past costs stay the same.',
    unitPriceError: 'Enter an amount below 10 with up to 4 decimals, such as 0.06',
  },
  fallback: {
    title: 'Task reminders by SMS',
    hint: 'One SMS is sent when the app has not received a task within 20 minutes. It holds no document content and counts in SMS usage.',
    urgent: { label: 'Urgent tasks only', description: 'Urgent documents and drivers’ trips' },
    all: { label: 'All tasks', description: 'Fewer missed tasks, at a higher cost' },
    off: { label: 'No SMS', description: 'Reminders appear only in the app' },
  },
};
