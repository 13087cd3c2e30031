import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateTimeRow, ListCard } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { getInstantAtHour, shiftIsoDate } from '@/utils/dates';

const SUGGESTED_HOUR = 9;

interface StartTimeFieldProps {
  value: string | null | undefined;
  errorMessage?: string;
  onChange: (value: string) => void;
}

export function StartTimeField(fieldProps: StartTimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <ListCard>
      <DateTimeRow
        {...fieldProps}
        label={t('meetings.form.startAt')}
        suggestedValue={getInstantAtHour(shiftIsoDate(now, 1), SUGGESTED_HOUR)}
        minimumDate={new Date(now)}
      />
    </ListCard>
  );
}
