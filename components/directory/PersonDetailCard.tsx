import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListCard, ListRow, Typography, type ListRowProps } from '@/components/ui';
import { usePhoneActions } from '@/hooks/usePhoneActions';
import type { PersonResponse } from '@/services/api/generated';
import type { DepartmentNode } from '@/utils/directory/departmentTree';
import { findFirstNumber } from '@/utils/directory/officePhone';
import { formatPhone } from '@/utils/phone';

interface PersonDetailCardProps {
  person: PersonResponse;
  department: DepartmentNode | undefined;
}

export function PersonDetailCard({ person, department }: PersonDetailCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListCard>
      {person.phone !== null && (
        <PhoneRow label={t('directory.fields.phone')} phone={person.phone} text={formatPhone(person.phone)} />
      )}
      {person.officePhone !== '' && (
        <PhoneRow
          label={t('directory.fields.officePhone')}
          phone={findFirstNumber(person.officePhone)}
          text={person.officePhone}
        />
      )}
      {department && (
        <LabeledRow
          label={t('directory.fields.department')}
          title={department.path}
          onPress={() => navigation.navigate('DepartmentDetail', { departmentId: department.id })}
        />
      )}
      {person.title !== '' && <LabeledRow label={t('directory.fields.title')} title={person.title} />}
      {person.duties !== '' && <LabeledRow label={t('directory.fields.duties')} title={person.duties} />}
    </ListCard>
  );
}

function PhoneRow({ label, phone, text }: { label: string; phone: string | undefined; text: string }): ReactElement {
  const { callPhone } = usePhoneActions();
  if (!phone) {
    return <LabeledRow label={label} title={text} />;
  }
  return (
    <LabeledRow
      label={label}
      title={text}
      titleColor="primaryText"
      isTitleStrong
      hasChevron={false}
      onPress={() => callPhone(phone)}
    />
  );
}

function LabeledRow({ label, ...rowProps }: ListRowProps & { label: string }): ReactElement {
  return (
    <ListRow
      {...rowProps}
      leading={
        <Typography variant="controlLabel" color="textSecondary" style={styles.label}>
          {label}
        </Typography>
      }
    />
  );
}

const styles = StyleSheet.create({
  label: { minWidth: 88 },
});
