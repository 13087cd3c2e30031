import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PersonPicker } from '@/components/people/PersonPicker';
import { Icon, ListCard, ListRow, ReorderableList, Section } from '@/components/ui';
import { useDirectory } from '@/hooks/directory/useDirectory';
import type { DocumentCreate, StepAction } from '@/services/api/generated';

import { RecipientRow } from './RecipientRow';

// Whole departments can be readers. The picker's virtualized list shows the rest.
const MAX_VISIBLE_READER_COUNT = 10;

export function RecipientsField({
  control,
  mode,
}: {
  control: Control<DocumentCreate>;
  mode: StepAction;
}): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'recipientIds' });
  const { value: personIds, onChange: setPersonIds } = field;
  const people = useDirectory().data?.people;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const hiddenReaderCount = mode === 'read' ? personIds.length - MAX_VISIBLE_READER_COUNT : 0;
  const errorMessage =
    fieldState.error?.type === 'minItems' ? t(`documents.form.recipientsRequired.${mode}`) : fieldState.error?.message;

  function renderRow(personId: string, index: number, handle?: ReactElement): ReactElement {
    return (
      <RecipientRow
        key={personId}
        person={people?.find(({ id }) => id === personId)}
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
        {people && mode === 'sign' && personIds.length > 0 && (
          <ReorderableList
            items={personIds}
            keyExtractor={(id) => id}
            renderItem={renderRow}
            onReorder={setPersonIds}
          />
        )}
        {people &&
          mode === 'read' &&
          personIds.slice(0, MAX_VISIBLE_READER_COUNT).map((id, index) => renderRow(id, index))}
        {hiddenReaderCount > 0 && (
          <ListRow
            title={t('documents.form.moreReaders', { count: hiddenReaderCount })}
            titleColor="textSecondary"
            onPress={() => setIsPickerOpen(true)}
          />
        )}
        <ListRow
          leading={<Icon name="add-circle-outline" size={26} color="primaryText" />}
          title={t('documents.form.addRecipients')}
          titleColor="primaryText"
          subtitle={errorMessage}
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
          onConfirm={(people) => setPersonIds(people.map(({ id }) => id))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}
