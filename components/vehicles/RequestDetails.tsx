import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, IconContainer, ListCard, ListRow, Section } from '@/components/ui';
import { dividerInsets } from '@/constants/theme';
import { useCurrentPerson } from '@/hooks/auth/useCurrentPerson';
import { useNow } from '@/hooks/useNow';
import type { DisplayedRequest } from '@/services/vehicles/waitingOverlay';
import { getRequestStatus } from '@/utils/vehicles/requestStatus';

import { ContactRow } from './ContactRow';
import { RequestSummaryCard } from './RequestSummaryCard';

const ODOMETER_FIELDS = ['startOdometerKm', 'endOdometerKm', 'distanceKm'] as const;

export function RequestDetails({ request }: { request: DisplayedRequest }): ReactElement {
  const { t } = useTranslation();
  const isRequester = useCurrentPerson().id === request.requesterId;
  const status = getRequestStatus(request, useNow());
  const { vehicle, driver, reviewer } = request;
  return (
    <>
      <RequestSummaryCard request={request} />
      {status === 'pending' && (
        <Banner tone="primary" text={t(request.isWaiting ? 'vehicles.detail.unsent' : 'vehicles.detail.pending')} />
      )}
      {status === 'expired' && <Banner text={t('vehicles.detail.expired')} />}
      {status === 'rejected' && (
        <Banner
          tone="error"
          icon="close-circle-outline"
          text={t('vehicles.detail.reason', { reason: request.reason })}
        />
      )}
      {vehicle && driver && status !== 'cancelled' && (
        <Section title={t('vehicles.detail.assignment')}>
          <ListCard dividerInset={dividerInsets.avatar}>
            <ListRow
              leading={<IconContainer icon="car-outline" tone="primary" />}
              title={vehicle.plate}
              isTitleStrong
              subtitle={t('vehicles.seatCount', { count: vehicle.seats })}
            />
            <ContactRow contact={driver.person} relation="driver" />
          </ListCard>
        </Section>
      )}
      {status === 'completed' && (
        <Section title={t('vehicles.odometer.title')}>
          <ListCard>
            {ODOMETER_FIELDS.map((field) => (
              <ListRow
                key={field}
                title={t(`vehicles.odometer.${field}`)}
                value={t('vehicles.distance', { distanceKm: request[field] })}
              />
            ))}
          </ListCard>
        </Section>
      )}
      {(reviewer || !isRequester) && (
        <Section title={t('vehicles.detail.contacts')}>
          <ListCard dividerInset={dividerInsets.avatar}>
            {!isRequester && <ContactRow contact={request.requester} relation="requester" />}
            {reviewer && <ContactRow contact={reviewer} relation="reviewer" />}
          </ListCard>
        </Section>
      )}
    </>
  );
}
