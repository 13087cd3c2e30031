import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, FormField, FormSheet, PhoneField, SegmentedControl, TextField } from '@/components/ui';
import { createFormResolver } from '@/services/api/formResolver';
import type { PersonUpdate, RosterRow, RosterRowPreview } from '@/services/api/generated';
import { validatePersonUpdate } from '@/services/api/generated/validators.gen';
import { formatDepartmentPath, formatRowLocation } from '@/utils/personnel/rosterText';
import { extractPhoneDigits } from '@/utils/phone';

const OPTIONAL_TEXT_FIELDS = ['title', 'officePhone', 'duties'] as const;

/** A null value stands for a column that the file lacks. It has no input and stays null. */
function getDefaultValues(row: RosterRowPreview): PersonUpdate {
  return {
    name: row.name,
    // The digits of "1.99E+10" are not a part of the number.
    phone: row.errorCode === 'phone_in_scientific_notation' ? '' : extractPhoneDigits(row.phone),
    title: row.title,
    officePhone: row.officePhone,
    duties: row.duties,
    isLeader: row.errorCode === 'invalid_leader_flag' ? false : row.isLeader,
  };
}

interface RosterCorrectionSheetProps {
  row: RosterRowPreview;
  errorMessage: string;
  isSubmitting: boolean;
  onSubmit: (row: RosterRow) => void;
  onClose: () => void;
}

export function RosterCorrectionSheet({
  row,
  errorMessage,
  isSubmitting,
  onSubmit,
  onClose,
}: RosterCorrectionSheetProps): ReactElement {
  const { t } = useTranslation();
  const defaultValues = getDefaultValues(row);
  const { control, handleSubmit, formState } = useForm({
    resolver: createFormResolver(validatePersonUpdate),
    defaultValues,
  });
  // Only the server can validate a path, because its meaning depends on the department tree.
  const initialDepartment = formatDepartmentPath(row.departmentPath);
  const [department, setDepartment] = useState(initialDepartment);
  const isDepartmentEdited = department !== initialDepartment;

  const submitForm = handleSubmit(({ name, phone, ...optionalValues }) =>
    onSubmit({
      ...row,
      ...optionalValues,
      name: name ?? '',
      phone: phone ?? '',
      departmentPath: isDepartmentEdited ? [department] : row.departmentPath,
      errorCode: null,
      resolution: null,
    }),
  );

  return (
    <FormSheet
      title={t('personnel.correction.title', { location: formatRowLocation(t, row) })}
      isDirty={formState.isDirty || isDepartmentEdited}
      submitButton={{ label: t('common.save'), isLoading: isSubmitting, onPress: submitForm }}
      onClose={onClose}
    >
      <Banner tone="error" icon="alert-circle-outline" text={errorMessage} />
      <FormField control={control} name="name" label={t('directory.fields.name')} />
      <FormField control={control} name="phone" component={PhoneField} label={t('directory.fields.phone')} />
      <TextField
        label={t('directory.fields.department')}
        placeholder={t('personnel.correction.departmentPlaceholder')}
        value={department}
        onChangeText={setDepartment}
      />
      {OPTIONAL_TEXT_FIELDS.filter((name) => defaultValues[name] !== null).map((name) => (
        <FormField key={name} control={control} name={name} label={t(`directory.fields.${name}`)} />
      ))}
      {defaultValues.isLeader !== null && (
        <Controller
          control={control}
          name="isLeader"
          render={({ field }) => (
            <SegmentedControl
              options={[
                { value: 'staff', label: t('personnel.correction.notLeader') },
                { value: 'leader', label: t('common.leader') },
              ]}
              value={field.value ? 'leader' : 'staff'}
              onChange={(value) => field.onChange(value === 'leader')}
            />
          )}
        />
      )}
    </FormSheet>
  );
}
