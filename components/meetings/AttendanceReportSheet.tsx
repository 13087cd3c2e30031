import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, QueryView, Typography } from '@/components/ui';
import { useAttendanceReport } from '@/hooks/meetings/useMeetings';
import { showSuccess } from '@/services/feedback';

export function AttendanceReportSheet({
  meetingId,
  onClose,
}: {
  meetingId: string;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const query = useAttendanceReport(meetingId);
  const report = query.data;

  async function copyText(text: string): Promise<void> {
    await setStringAsync(text);
    showSuccess(t('meetings.report.copied'));
    onClose();
  }

  return (
    <BottomSheet
      title={t('meetings.report.title')}
      footer={
        report && <Button icon="copy-outline" label={t('meetings.report.copy')} onPress={() => copyText(report.text)} />
      }
      onClose={onClose}
    >
      <QueryView query={query}>{({ text }) => <Typography selectable>{text}</Typography>}</QueryView>
    </BottomSheet>
  );
}
