import { i18n } from '@/config/i18n';
import { describeResend, formatNames } from '@/utils/meetings/tallyText';

import { buildTally } from './fixtures';

const t = i18n.getFixedT('zh-CN');

test('names over the limit are replaced by the total', () => {
  expect(formatNames(['张伟', '郑薇', '曾敏'], 2, t)).toBe('张伟、郑薇等 3 人');
});

test('a resend names the excluded people by reason', () => {
  const tally = buildTally({
    resendEstimate: {
      recipientCount: 2,
      estimatedCost: '0.12',
      exclusions: [
        { personId: '1', name: '张伟', reason: 'limitReached' },
        { personId: '2', name: '郑薇', reason: 'queued' },
        { personId: '3', name: '曾敏', reason: 'limitReached' },
      ],
    },
  });

  expect(describeResend(tally, { t })).toEqual([
    '将重发 2 人，约 ¥0.12',
    '张伟、曾敏已达 3 次上限',
    '郑薇的短信仍在排队',
  ]);
});
