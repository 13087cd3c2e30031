import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DelegationRow } from '@/components/documents/DelegationRow';
import { NotificationSettingsRow } from '@/components/notifications/NotificationSettingsRow';
import { ActionQueueRow } from '@/components/offline/ActionQueueRow';
import { SignOutButton } from '@/components/offline/SignOutButton';
import { AuthSessionsRow } from '@/components/personnel/AuthSessionsRow';
import { AppearanceRow, LanguageRow } from '@/components/profile/PreferenceRows';
import { ProfileCard } from '@/components/profile/ProfileCard';
import { ListCard, ListRow, Screen, ScrollContent } from '@/components/ui';
import { APP_VERSION } from '@/config/environment';
import { dividerInsets } from '@/constants/theme';
import type { TabScreenProps } from '@/types/navigation';

export function ProfileScreen({ navigation }: TabScreenProps<'Profile'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen kind="tab" title={t('tabs.profile')}>
      <ScrollContent>
        <ProfileCard />
        <ListCard dividerInset={dividerInsets.icon}>
          <LanguageRow />
          <AppearanceRow />
          <NotificationSettingsRow />
          <DelegationRow />
        </ListCard>
        <ListCard dividerInset={dividerInsets.icon}>
          <ActionQueueRow />
          <AuthSessionsRow />
          <ListRow
            icon="information-circle-outline"
            title={t('profile.about')}
            value={APP_VERSION}
            onPress={() => navigation.navigate('About')}
          />
        </ListCard>
        <SignOutButton />
      </ScrollContent>
    </Screen>
  );
}
