import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CallButton } from '@/components/people/CallButton';
import { PersonRow } from '@/components/people/PersonRow';
import { useCurrentPerson } from '@/hooks/auth/useCurrentPerson';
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
  return (
    <PersonRow
      person={contact}
      subtitle={joinDetails(t(`vehicles.relations.${relation}`), formatPhone(contact.phone))}
      actions={!isCurrentPerson && <CallButton person={contact} variant="tonal" />}
    />
  );
}
