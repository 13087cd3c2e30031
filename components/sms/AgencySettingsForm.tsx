import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BottomBar, Button, FormCard, FormField, ScrollContent, Section } from '@/components/ui';
import { useUpdateAgencySettings } from '@/hooks/agency/useAgencySettings';
import { useCloseAfterSave } from '@/hooks/useCloseAfterSave';
import { createFormResolver } from '@/services/api/formResolver';
import type { AgencySettingsResponse, AgencySettingsUpdate } from '@/services/api/generated';
import { validateAgencySettingsUpdate } from '@/services/api/generated/validators.gen';

import { FallbackScopeOptions } from './FallbackScopeOptions';
import { SignatureField, UnitPriceField } from './SmsSettingFields';

export function AgencySettingsForm({ settings }: { settings: AgencySettingsResponse }): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateAgencySettings();
  const { control, handleSubmit, formState } = useForm<AgencySettingsUpdate>({
    resolver: createFormResolver(validateAgencySettingsUpdate),
    // `settings` can come from the cache. A refetch then updates the fields that the user has not edited.
    values: settings,
    resetOptions: { keepDirtyValues: true },
  });
  const closeForm = useCloseAfterSave(Object.keys(formState.dirtyFields).length > 0);

  const submitForm = handleSubmit((changes) => updateSettings.mutate(changes, { onSuccess: () => closeForm() }));

  return (
    <>
      <ScrollContent>
        <Section title={t('sms.settings.agencySection')}>
          <FormCard>
            <FormField control={control} name="name" label={t('sms.settings.name')} hint={t('sms.settings.nameHint')} />
            <FormField
              control={control}
              name="supportPhone"
              label={t('sms.settings.supportPhone')}
              hint={t('sms.settings.supportPhoneHint')}
              inputMode="tel"
            />
          </FormCard>
        </Section>
        <Section title={t('sms.settings.smsSection')}>
          <FormCard>
            <FormField
              control={control}
              name="smsSignature"
              component={SignatureField}
              label={t('sms.settings.signature')}
            />
            <FormField
              control={control}
              name="smsUnitPrice"
              component={UnitPriceField}
              label={t('sms.settings.unitPrice')}
            />
          </FormCard>
        </Section>
        <Controller
          control={control}
          name="smsFallbackScope"
          render={({ field }) => <FallbackScopeOptions value={field.value} onChange={field.onChange} />}
        />
      </ScrollContent>
      <BottomBar>
        <Button grow={1} label={t('common.save')} isLoading={updateSettings.isPending} onPress={submitForm} />
      </BottomBar>
    </>
  );
}
