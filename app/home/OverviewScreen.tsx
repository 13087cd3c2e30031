import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccessManagerTiles, AccessPassTile } from '@/components/access/AccessTiles';
import { AuditLogTile } from '@/components/audit/AuditLogTile';
import { DiningManagerTiles, DiningTile } from '@/components/dining/DiningTiles';
import { DirectoryAdminTiles, DirectoryTile } from '@/components/directory/DirectoryTiles';
import { DocumentsTile } from '@/components/documents/DocumentsTile';
import { OverviewCard } from '@/components/home/OverviewCard';
import { SetupChecklist } from '@/components/home/SetupChecklist';
import { ShortcutGrid } from '@/components/home/ShortcutGrid';
import { MeetingsTile, MeetingTallyTile } from '@/components/meetings/MeetingTiles';
import { NextMeetingCard } from '@/components/meetings/NextMeetingCard';
import { NotificationsButton } from '@/components/notifications/NotificationsButton';
import { SmsAdminTiles } from '@/components/sms/SmsAdminTiles';
import { SmsOutageBanner } from '@/components/sms/SmsOutageBanner';
import { QueryView, Screen, ScrollContent } from '@/components/ui';
import { VehicleManagerTiles, VehicleTiles } from '@/components/vehicles/VehicleTiles';
import { useHasRole } from '@/hooks/auth/useCurrentPerson';
import { useHomeSummary } from '@/hooks/home/useHomeSummary';

export function OverviewScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useHomeSummary();
  const isOfficeAdmin = useHasRole('officeAdmin');
  const isAffairsManager = useHasRole('affairsManager');
  return (
    <Screen kind="tab" title={t('common.appName')} headerAction={<NotificationsButton />}>
      <QueryView query={query}>
        {(summary) => (
          <ScrollContent onRefresh={query.refetch}>
            {summary.sms && <SmsOutageBanner summary={summary.sms} />}
            <OverviewCard summary={summary} />
            <NextMeetingCard summary={summary.meetings} />
            {isOfficeAdmin && <SetupChecklist summary={summary.directory} />}
            <ShortcutGrid title={t('home.shortcuts')}>
              <DocumentsTile summary={summary.documents} />
              <MeetingsTile summary={summary.meetings} />
              <DirectoryTile summary={summary.directory} />
              <VehicleTiles summary={summary.vehicles} />
              <DiningTile summary={summary.dining} />
              <AccessPassTile summary={summary.access} />
            </ShortcutGrid>
            {isOfficeAdmin && (
              <ShortcutGrid title={t('home.officeAdministration')}>
                <DirectoryAdminTiles summary={summary.directory} />
                <MeetingTallyTile summary={summary.meetings} />
                {summary.sms && <SmsAdminTiles summary={summary.sms} />}
                <AuditLogTile />
              </ShortcutGrid>
            )}
            {isAffairsManager && (
              <ShortcutGrid title={t('home.generalAffairs')}>
                <VehicleManagerTiles summary={summary.vehicles} />
                <DiningManagerTiles summary={summary.dining} />
                <AccessManagerTiles summary={summary.access} />
              </ShortcutGrid>
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
