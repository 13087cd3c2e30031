import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CallButton } from '@/components/people/CallButton';
import { PersonRow } from '@/components/people/PersonRow';
import { BottomSheet, IconContainer, ListRow, TextButton, Typography } from '@/components/ui';
import { useAgency } from '@/hooks/agency/useAgency';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { PersonResponse } from '@/services/api/generated';
import { joinDetails } from '@/utils/text';

/** The date of a person's record, and whom to call about a mistake in it. */
export function CorrectionFooter({ updatedAt, admins }: { updatedAt: string; admins: PersonResponse[] }): ReactElement {
  const { t } = useTranslation();
  const { formatFullDay } = useDateFormatter();
  const supportPhone = useAgency().data?.supportPhone ?? '';
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const supportLabel = t('directory.detail.supportPhone');
  return (
    <View>
      <Typography variant="caption" color="textSecondary" isCentered>
        {t('directory.detail.updatedAt', { day: formatFullDay(updatedAt) })}
      </Typography>
      <TextButton label={t('directory.detail.reportMistake')} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <BottomSheet hasRows title={t('directory.detail.contactAdmin')} onClose={() => setIsSheetOpen(false)}>
          {supportPhone !== '' && (
            <ListRow
              leading={<IconContainer icon="headset-outline" tone="primary" />}
              title={supportLabel}
              isTitleStrong
              subtitle={supportPhone}
              actions={<CallButton variant="tonal" person={{ name: supportLabel, phone: supportPhone }} />}
            />
          )}
          {admins.map((admin) => (
            <PersonRow
              key={admin.id}
              person={admin}
              subtitle={joinDetails(admin.departmentName, t('roles.officeAdmin'))}
              actions={<CallButton variant="tonal" person={admin} />}
            />
          ))}
        </BottomSheet>
      )}
    </View>
  );
}
