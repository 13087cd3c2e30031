import type { ReactElement } from 'react';
import { Controller, useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormCard, FormField, FormSwitch, ListCard, PhoneField, Section, SwitchRow } from '@/components/ui';
import type { PersonCreate } from '@/services/api/generated';
import { maxLengths } from '@/services/api/generated/limits.gen';
import { ADMIN_ROLES } from '@/utils/directory/roles';

import { DepartmentField } from './DepartmentField';

export function PersonFields({ control }: { control: Control<PersonCreate> }): ReactElement {
  const { t } = useTranslation();
  const { value: roles = [], onChange: setRoles } = useController({ control, name: 'roles' }).field;
  return (
    <>
      <FormCard>
        <FormField control={control} name="name" label={t('directory.fields.name')} autoComplete="off" />
        <FormField
          control={control}
          name="phone"
          component={PhoneField}
          label={t('directory.fields.phone')}
          hint={t('directory.personForm.phoneHint')}
        />
        <Controller
          control={control}
          name="departmentId"
          render={({ field, fieldState }) => (
            <DepartmentField
              label={t('directory.fields.department')}
              value={field.value}
              errorMessage={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
        <FormField
          control={control}
          name="title"
          label={t('directory.fields.title')}
          placeholder={t('directory.personForm.optional')}
        />
        <FormField
          control={control}
          name="officePhone"
          label={t('directory.fields.officePhone')}
          placeholder={t('directory.personForm.optional')}
          keyboardType="phone-pad"
        />
        <FormField
          control={control}
          name="duties"
          label={t('directory.fields.duties')}
          placeholder={t('directory.personForm.dutiesPlaceholder')}
          characterLimit={maxLengths.PersonCreate.duties}
          multiline
        />
      </FormCard>
      <Section title={t('directory.personForm.permissions')}>
        <ListCard>
          <FormSwitch
            control={control}
            name="isLeader"
            title={t('common.leader')}
            subtitle={t('directory.personForm.leaderHint')}
          />
          {ADMIN_ROLES.map((role) => (
            <SwitchRow
              key={role}
              title={t(`roles.${role}`)}
              subtitle={t(`directory.personForm.roleHints.${role}`)}
              value={roles.includes(role)}
              onChange={(isGranted) => setRoles(isGranted ? [...roles, role] : roles.filter((other) => other !== role))}
            />
          ))}
        </ListCard>
      </Section>
    </>
  );
}
