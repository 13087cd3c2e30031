import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccessManagerTiles, AccessPassTile } from '@/components/access/AccessTiles';
import { AuditLogTile } from '@/components/audit/AuditLogTile';
import { DiningManagerTiles, DiningTile } from '@/components/dining/DiningTiles';
import { DirectoryAdminTiles, DirectoryTile } from '@/components/directory/DirectoryTiles';
import { DocumentsTile } from '@/components/documents/DocumentsTile';
import { MeetingsTile, MeetingTallyTile } from '@/components/meetings/MeetingTiles';
import { SmsAdminTiles } from '@/components/sms/SmsAdminTiles';
import { VehicleManagerTiles, VehicleTiles } from '@/components/vehicles/VehicleTiles';
import { useHasRole } from '@/hooks/auth/useCurrentPerson';
import type { HomeResponse } from '@/services/api/generated';

import { ShortcutGrid } from './ShortcutGrid';

/** The tiles of the person's roles. Without `summary` they show no status and still open their screens. */
export function Shortcuts({ summary }: { summary?: HomeResponse }): ReactElement {
  const { t } = useTranslation();
  const isOfficeAdmin = useHasRole('officeAdmin');
  const isAffairsManager = useHasRole('affairsManager');
  return (
    <>
      <ShortcutGrid title={t('home.shortcuts')}>
        <DocumentsTile summary={summary?.documents} />
        <MeetingsTile summary={summary?.meetings} />
        <DirectoryTile summary={summary?.directory} />
        <VehicleTiles summary={summary?.vehicles} />
        <DiningTile summary={summary?.dining} />
        <AccessPassTile summary={summary?.access} />
      </ShortcutGrid>
      {isOfficeAdmin && (
        <ShortcutGrid title={t('home.officeAdministration')}>
          <DirectoryAdminTiles summary={summary?.directory} />
          <MeetingTallyTile summary={summary?.meetings} />
          <SmsAdminTiles summary={summary?.sms ?? undefined} />
          <AuditLogTile />
        </ShortcutGrid>
      )}
      {isAffairsManager && (
        <ShortcutGrid title={t('home.generalAffairs')}>
          <VehicleManagerTiles summary={summary?.vehicles} />
          <DiningManagerTiles summary={summary?.dining} />
          <AccessManagerTiles summary={summary?.access} />
        </ShortcutGrid>
      )}
    </>
  );
}
