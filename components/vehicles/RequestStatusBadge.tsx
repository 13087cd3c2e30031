import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Row, WaitingBadge } from '@/components/ui';
import { spacing, type Tone } from '@/constants/theme';
import { useNow } from '@/hooks/useNow';
import type { DisplayedRequest } from '@/services/vehicles/waitingOverlay';
import { getRequestStatus, type RequestStatus } from '@/utils/vehicles/requestStatus';

const STATUS_TONES: Record<RequestStatus, Tone> = {
  pending: 'warning',
  expired: 'neutral',
  approved: 'success',
  inProgress: 'primary',
  awaitingReadings: 'warning',
  completed: 'neutral',
  rejected: 'error',
  cancelled: 'neutral',
};

export function RequestStatusBadge({ request }: { request: DisplayedRequest }): ReactElement {
  const { t } = useTranslation();
  const status = getRequestStatus(request, useNow());
  // No manager has received an unsent request, so it is not shown as pending.
  if (request.isWaiting && status === 'pending') {
    return <WaitingBadge />;
  }
  return (
    <Row gap={spacing.xs}>
      {request.isWaiting && <WaitingBadge />}
      <Badge label={t(`vehicles.statuses.${status}`)} tone={STATUS_TONES[status]} />
    </Row>
  );
}
