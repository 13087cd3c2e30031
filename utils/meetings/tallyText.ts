import type { TFunction } from 'i18next';

import type { MeetingTally, ResendExclusion } from '@/services/api/generated';

interface TextOptions {
  t: TFunction;
  /** Defaults to naming everyone. */
  maxNameCount?: number;
}

/** Name up to `maxNameCount` people, and give the total if there are more. */
export function formatNames(names: string[], maxNameCount: number, t: TFunction): string {
  const listedNames = names.slice(0, maxNameCount).join(t('common.listSeparator'));
  return names.length > maxNameCount
    ? t('meetings.namesAndOthers', { names: listedNames, total: names.length, otherCount: names.length - maxNameCount })
    : listedNames;
}

/** Return the sentences that say what a resend would cost and whom it would exclude. */
export function describeResend({ resendEstimate, maxSendCount }: MeetingTally, options: TextOptions): string[] {
  const { recipientCount, estimatedCost, exclusions } = resendEstimate;
  const exclusionSentences = describeExclusions(exclusions, { ...options, maxSendCount });
  return recipientCount > 0
    ? [options.t('meetings.resend.estimate', { count: recipientCount, cost: estimatedCost }), ...exclusionSentences]
    : exclusionSentences;
}

/** Return one sentence for each reason for which a resend excludes people. */
export function describeExclusions(
  exclusions: ResendExclusion[],
  { t, maxSendCount, maxNameCount = Infinity }: TextOptions & { maxSendCount: number },
): string[] {
  const reasons = new Set(exclusions.map((exclusion) => exclusion.reason));
  return [...reasons].map((reason) => {
    const names = exclusions.filter((exclusion) => exclusion.reason === reason).map((exclusion) => exclusion.name);
    return t(`meetings.resend.exclusions.${reason}`, { names: formatNames(names, maxNameCount, t), maxSendCount });
  });
}
