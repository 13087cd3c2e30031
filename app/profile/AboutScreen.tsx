import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BrandHeader } from '@/components/auth/BrandHeader';
import { SupportButton } from '@/components/auth/SupportButton';
import { Banner, ListCard, ListRow, Screen, ScrollContent } from '@/components/ui';
import { APP_VERSION } from '@/config/environment';
import { useServices } from '@/hooks/useServices';

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const { serverUrl } = useServices();
  return (
    <Screen title={t('profile.about')}>
      <ScrollContent>
        <BrandHeader />
        <ListCard>
          <ListRow title={t('profile.version')} value={APP_VERSION} />
          <ListRow title={t('profile.server')} value={serverUrl} />
        </ListCard>
        <Banner tone="primary" icon="shield-checkmark-outline" text={t('auth.securityNotice')} />
        <SupportButton />
      </ScrollContent>
    </Screen>
  );
}
