import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PersonPicker } from '@/components/people/PersonPicker';
import { Icon, ListCard, ListRow, ReorderableList, Section } from '@/components/ui';
import { useDirectory } from '@/hooks/directory/useDirectory';
import type { DocumentCreate, PersonResponse, StepAction } from '@/services/api/generated';
import { MAX_SIGNER_COUNT } from '@/services/documents/routingFormResolver';

import { RecipientRow } from './RecipientRow';

// Whole departments can be readers. The picker's virtualized list shows the rest.
const MAX_VISIBLE_ROW_COUNT = 10;

interface RecipientsFieldProps {
  control: Control<DocumentCreate>;
  mode: StepAction;
}

export function RecipientsField({ control, mode }: RecipientsFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'recipientIds' });
  const { value: personIds, onChange: setPersonIds } = field;
  const people = useDirectory().data?.people;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // A change of mode can turn hundreds of readers into signers, and draggable rows are not virtualized.
  const isReorderable = mode === 'sign' && personIds.length <= MAX_SIGNER_COUNT;
  const hiddenRowCount = isReorderable ? 0 : personIds.length - MAX_VISIBLE_ROW_COUNT;

  function findPerson(personId: string): PersonResponse | undefined {
    return people?.find(({ id }) => id === personId);
  }

  function renderRow(personId: string, index: number, handle?: ReactElement): ReactElement {
    return (
      <RecipientRow
        key={personId}
        person={findPerson(personId)}
        stepNumber={mode === 'sign' ? index + 1 : undefined}
        handle={handle}
        onRemove={() => setPersonIds(personIds.filter((id) => id !== personId))}
      />
    );
  }

  return (
    <Section
      title={t(`documents.form.recipients.${mode}`, { count: personIds.length })}
      trailing={t(`documents.form.recipientsHint.${mode}`)}
    >
      <ListCard>
        {people && isReorderable && personIds.length > 0 && (
          <ReorderableList
            items={personIds}
            keyExtractor={(id) => id}
            getItemName={(id) => findPerson(id)?.name ?? t('documents.form.inactiveRecipient')}
            renderItem={renderRow}
            onReorder={setPersonIds}
          />
        )}
        {people && !isReorderable && personIds.slice(0, MAX_VISIBLE_ROW_COUNT).map((id, index) => renderRow(id, index))}
        {hiddenRowCount > 0 && (
          <ListRow
            title={t('documents.form.moreReaders', { count: hiddenRowCount })}
            titleColor="textSecondary"
            onPress={() => setIsPickerOpen(true)}
          />
        )}
        <ListRow
          leading={<Icon name="add-circle-outline" size={26} color="primaryText" />}
          title={t('documents.form.addRecipients')}
          titleColor="primaryText"
          subtitle={fieldState.error?.message}
          subtitleColor="error"
          hasChevron={false}
          onPress={() => setIsPickerOpen(true)}
        />
      </ListCard>
      {isPickerOpen && (
        <PersonPicker
          title={t(`documents.form.pickerTitle.${mode}`)}
          mode="multiple"
          initialPersonIds={personIds}
          allowsDepartments={mode === 'read'}
          onConfirm={(recipients) => setPersonIds(recipients.map(({ id }) => id))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}
