import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PersonRow } from '@/components/people/PersonRow';
import { Badge, BottomBar, Button, ListCard, ScrollContent, Section } from '@/components/ui';
import { useDirectory } from '@/hooks/directory/useDirectory';
import { useCompleteHandover } from '@/hooks/directory/useHandover';
import { useCloseAfterSave } from '@/hooks/useCloseAfterSave';
import { createFormErrorHandler } from '@/services/api/formErrors';
import { createFormResolver } from '@/services/api/formResolver';
import type { HandoverPreview, HandoverRequest } from '@/services/api/generated';
import { validateHandoverRequest } from '@/services/api/generated/validators.gen';
import { requestConfirmation } from '@/services/feedback';

import { HandoverOptions } from './HandoverOptions';
import { HandoverWork } from './HandoverWork';
import { SuccessorSection, type SuccessorKind } from './SuccessorSection';

const resolveRequest = createFormResolver(validateHandoverRequest);

interface HandoverFormProps {
  preview: HandoverPreview;
  /** A new successor's name. Without `initialPhone`, they take over the predecessor's number. */
  initialName?: string;
  initialPhone?: string;
}

export function HandoverForm({ preview, initialName = '', initialPhone = '' }: HandoverFormProps): ReactElement {
  const { t } = useTranslation();
  const { predecessor } = preview;
  const completeHandover = useCompleteHandover(predecessor.id);
  const [kind, setKind] = useState<SuccessorKind>(initialName ? 'new' : 'existing');
  const { control, formState, handleSubmit, setError } = useForm<HandoverRequest>({
    resolver: (values, context, options) => resolveRequest(clearHiddenFields(values, kind), context, options),
    defaultValues: {
      successorId: null,
      successorName: initialName,
      successorPhone: initialPhone,
      transferPhone: initialName !== '' && initialPhone === '' && predecessor.phone !== null,
      transferPosition: true,
      transferRoles: false,
      transferGrants: false,
    },
  });
  const closeForm = useCloseAfterSave(formState.isDirty);
  const showSaveError = createFormErrorHandler(setError, { duplicate_phone: 'successorPhone' });
  const successorId = useWatch({ control, name: 'successorId' });
  const existingSuccessor = useDirectory().data?.people.find(({ id }) => id === successorId);
  const isSuccessorMissing = kind === 'existing' && !existingSuccessor;

  const submitForm = handleSubmit(async (request) => {
    const names = { predecessor: predecessor.name, successor: request.successorName ?? existingSuccessor?.name };
    const consequences = [
      t(request.transferPhone ? 'directory.handover.consequenceWithPhone' : 'directory.handover.consequence', names),
      request.transferPhone && request.successorId && t('directory.handover.successorPhoneChange', names),
      request.transferPosition && request.successorId && t('directory.handover.positionChange', names),
      request.transferRoles && t('directory.handover.rolesChange'),
      request.transferGrants && t('directory.handover.grantsChange'),
    ];
    const isConfirmed = await requestConfirmation({
      title: t('directory.handover.question', names),
      message: consequences.filter(Boolean).join('\n'),
      confirmLabel: t('directory.handover.confirm'),
    });
    if (isConfirmed) {
      completeHandover.mutate(request, {
        onSuccess: () => closeForm(t('directory.handover.done', names)),
        onError: showSaveError,
      });
    }
  });

  return (
    <>
      <ScrollContent>
        <Section title={t('directory.handover.predecessor')}>
          <ListCard>
            <PersonRow
              person={predecessor}
              {...(!predecessor.active && { badge: <Badge label={t('directory.deactivated')} /> })}
            />
          </ListCard>
        </Section>
        <SuccessorSection
          control={control}
          predecessorId={predecessor.id}
          existingSuccessor={existingSuccessor}
          kind={kind}
          onKindChange={setKind}
        />
        <HandoverOptions control={control} preview={preview} kind={kind} />
        <HandoverWork preview={preview} />
      </ScrollContent>
      <BottomBar
        hint={
          isSuccessorMissing
            ? t('directory.handover.successorRequired')
            : t('directory.handover.historyHint', { name: predecessor.name })
        }
      >
        <Button
          grow={1}
          label={t('directory.handover.submit')}
          isDisabled={isSuccessorMissing}
          isLoading={completeHandover.isPending}
          onPress={submitForm}
        />
      </BottomBar>
    </>
  );
}

/** The form keeps the values of its hidden fields, so that switching `kind` loses nothing. The request omits them. */
function clearHiddenFields(values: HandoverRequest, kind: SuccessorKind): HandoverRequest {
  if (kind === 'existing') {
    return { ...values, successorName: null, successorPhone: null };
  }
  return { ...values, successorId: null, successorPhone: values.transferPhone ? null : values.successorPhone };
}
