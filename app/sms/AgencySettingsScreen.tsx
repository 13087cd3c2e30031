import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AgencySettingsForm } from '@/components/sms/AgencySettingsForm';
import { QueryView, Screen } from '@/components/ui';
import { useAgencySettings } from '@/hooks/agency/useAgencySettings';

export function AgencySettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useAgencySettings();
  return (
    <Screen kind="form" title={t('sms.settings.title')}>
      <QueryView query={query} skeleton="form">
        {(settings) => <AgencySettingsForm settings={settings} />}
      </QueryView>
    </Screen>
  );
}
