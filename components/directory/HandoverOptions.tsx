import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSwitch, ListCard, Section } from '@/components/ui';
import type { HandoverPreview, HandoverRequest } from '@/services/api/generated';
import { getAdminRoles } from '@/utils/directory/roles';
import { formatPhone } from '@/utils/phone';
import { joinDetails } from '@/utils/text';

import type { SuccessorKind } from './SuccessorSection';

interface HandoverOptionsProps {
  control: Control<HandoverRequest>;
  preview: HandoverPreview;
  kind: SuccessorKind;
}

/** A switch for each thing that the predecessor has and that moves only on request. */
export function HandoverOptions({
  control,
  preview: { predecessor, grants },
  kind,
}: HandoverOptionsProps): ReactElement {
  const { t } = useTranslation();
  const { name, phone } = predecessor;
  const roleNames = getAdminRoles(predecessor).map((role) => t(`roles.${role}`));
  return (
    <Section title={t('directory.handover.options')}>
      <ListCard>
        <FormSwitch
          control={control}
          name="transferPhone"
          title={t('directory.handover.phone')}
          subtitle={
            phone
              ? t('directory.handover.phoneHint', { name, phone: formatPhone(phone) })
              : t('errors.phone_already_transferred')
          }
          isDisabled={!phone}
        />
        {kind === 'existing' && (
          <FormSwitch
            control={control}
            name="transferPosition"
            title={t('directory.handover.position')}
            subtitle={t('directory.handover.positionHint')}
          />
        )}
        {roleNames.length > 0 && (
          <FormSwitch
            control={control}
            name="transferRoles"
            title={t('directory.handover.roles')}
            subtitle={joinDetails(...roleNames)}
          />
        )}
        {grants.length > 0 && (
          <FormSwitch
            control={control}
            name="transferGrants"
            title={t('directory.handover.grants')}
            subtitle={joinDetails(...grants.map((grant) => grant.title))}
          />
        )}
      </ListCard>
    </Section>
  );
}
