import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BottomBar, Button, Card, FormField, ScrollContent, Section } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useUpdateAgencySettings } from '@/hooks/agency/useAgencySettings';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { createFormResolver } from '@/services/api/formResolver';
import type { AgencySettingsResponse, AgencySettingsUpdate } from '@/services/api/generated';
import { validateAgencySettingsUpdate } from '@/services/api/generated/validators.gen';
import { showSuccess } from '@/services/feedback';

import { FallbackScopeOptions } from './FallbackScopeOptions';
import { SignatureField, UnitPriceField } from './SmsSettingFields';

interface AgencySettingsFormProps {
  settings: AgencySettingsResponse;
  onSaved: () => void;
}

export function AgencySettingsForm({ settings, onSaved }: AgencySettingsFormProps): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateAgencySettings();
  const { control, handleSubmit, formState } = useForm<AgencySettingsUpdate>({
    resolver: createFormResolver(validateAgencySettingsUpdate),
    // `settings` can come from the cache. A refetch then updates the fields that the user has not edited.
    values: settings,
    resetOptions: { keepDirtyValues: true },
  });
  const { disableGuard } = useDiscardGuard(Object.keys(formState.dirtyFields).length > 0);

  const submitForm = handleSubmit((changes) =>
    updateSettings.mutate(changes, {
      onSuccess() {
        disableGuard();
        showSuccess(t('common.saved'));
        onSaved();
      },
    }),
  );

  return (
    <>
      <ScrollContent>
        <Section title={t('sms.settings.agencySection')}>
          <Card style={styles.fields}>
            <FormField control={control} name="name" label={t('sms.settings.name')} hint={t('sms.settings.nameHint')} />
            <FormField
              control={control}
              name="supportPhone"
              label={t('sms.settings.supportPhone')}
              hint={t('sms.settings.supportPhoneHint')}
              inputMode="tel"
            />
          </Card>
        </Section>
        <Section title={t('sms.settings.smsSection')}>
          <Card style={styles.fields}>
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
          </Card>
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

const styles = StyleSheet.create({
  fields: { gap: spacing.xl },
});
