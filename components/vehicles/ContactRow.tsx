import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CallButton } from '@/components/people/CallButton';
import { PersonRow } from '@/components/people/PersonRow';
import { Badge } from '@/components/ui';
import { useCurrentPerson } from '@/hooks/auth/useCurrentPerson';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import type { FleetContact } from '@/services/api/generated';
import { formatPhone } from '@/utils/phone';
import { joinDetails } from '@/utils/text';

interface ContactRowProps {
  contact: FleetContact;
  relation: 'requester' | 'driver' | 'reviewer';
}

export function ContactRow({ contact, relation }: ContactRowProps): ReactElement {
  const { t } = useTranslation();
  const isCurrentPerson = useCurrentPerson().phone === contact.phone;
  const isNarrowScreen = useIsNarrowScreen();
  const relationName = t(`vehicles.relations.${relation}`);
  return (
    <PersonRow
      person={contact}
      maxTitleLines={2}
      badge={isNarrowScreen && <Badge label={relationName} />}
      subtitle={joinDetails(!isNarrowScreen && relationName, formatPhone(contact.phone))}
      actions={!isCurrentPerson && <CallButton person={contact} variant="tonal" />}
    />
  );
}
