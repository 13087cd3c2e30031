import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, BottomBar, Button, DateRow, IconText, ListCard, ScrollContent } from '@/components/ui';
import { useDeleteDelegation, useSetDelegation } from '@/hooks/documents/useDelegation';
import { useCloseAfterSave } from '@/hooks/useCloseAfterSave';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useNow } from '@/hooks/useNow';
import { showPickerError } from '@/services/api/formErrors';
import { createFormResolver } from '@/services/api/formResolver';
import type { DelegationResponse, DelegationUpdate } from '@/services/api/generated';
import { validateDelegationUpdate } from '@/services/api/generated/validators.gen';
import { shiftIsoDate, toIsoDate } from '@/utils/dates';

import { DelegateField } from './DelegateField';

const DEFAULT_DAY_COUNT = 3;

export function DelegationForm({ delegation }: { delegation: DelegationResponse | null }): ReactElement {
  const { t } = useTranslation();
  const today = toIsoDate(useNow());
  const setDelegation = useSetDelegation();
  const deleteDelegation = useDeleteDelegation();
  const { control, formState, handleSubmit, setValue } = useForm<DelegationUpdate>({
    resolver: createFormResolver(validateDelegationUpdate),
    defaultValues: {
      delegateId: delegation?.delegate.id,
      startDate: delegation?.startDate ?? today,
      endDate: delegation?.endDate ?? shiftIsoDate(today, DEFAULT_DAY_COUNT - 1),
    },
  });
  const [startDate, endDate] = useWatch({ control, name: ['startDate', 'endDate'] });
  const closeForm = useCloseAfterSave(formState.isDirty);

  function setDates(start: string, end: string): void {
    setValue('startDate', start, { shouldDirty: true });
    setValue('endDate', end < start ? start : end, { shouldDirty: true });
  }

  const submitForm = handleSubmit(
    (body) => setDelegation.mutate(body, { onSuccess: () => closeForm(t('documents.delegation.saved')) }),
    (errors) => showPickerError(errors, { delegateId: t('documents.delegation.delegateRequired') }),
  );

  return (
    <>
      <ScrollContent>
        {delegation && <DelegationBanner delegation={delegation} today={today} />}
        <ListCard>
          <DelegateField control={control} initialName={delegation?.delegate.name} />
          <DateRow
            label={t('documents.delegation.startDate')}
            value={startDate}
            minimumDate={today}
            onChange={(date) => setDates(date, endDate)}
          />
          <DateRow
            label={t('documents.delegation.endDate')}
            value={endDate}
            minimumDate={startDate > today ? startDate : today}
            onChange={(date) => setDates(startDate, date)}
          />
        </ListCard>
        <IconText icon="create-outline">{t('documents.delegation.scopeNote')}</IconText>
        <IconText icon="list-outline">{t('documents.delegation.trailNote')}</IconText>
        <IconText icon="shield-checkmark-outline">{t('documents.delegation.limitNote')}</IconText>
      </ScrollContent>
      <BottomBar>
        {delegation && (
          <Button
            variant="destructive"
            grow={1}
            label={t('documents.delegation.end')}
            isLoading={deleteDelegation.isPending}
            onPress={() =>
              deleteDelegation.mutate(undefined, { onSuccess: () => closeForm(t('documents.delegation.ended')) })
            }
          />
        )}
        <Button grow={3} label={t('common.save')} isLoading={setDelegation.isPending} onPress={submitForm} />
      </BottomBar>
    </>
  );
}

function DelegationBanner({ delegation, today }: { delegation: DelegationResponse; today: string }): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useDateFormatter();
  const { delegate, startDate, endDate } = delegation;
  const text =
    startDate > today
      ? t('documents.delegation.upcoming', { name: delegate.name, day: formatDay(startDate) })
      : t('documents.delegation.inEffect', { name: delegate.name, day: formatDay(endDate) });
  return <Banner tone="primary" text={text} />;
}
