import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ColleagueSection } from '@/components/directory/ColleagueSection';
import { ContactCard } from '@/components/directory/ContactCard';
import { CorrectionFooter } from '@/components/directory/CorrectionFooter';
import { PersonDetailCard } from '@/components/directory/PersonDetailCard';
import { EmptyState, IconButton, QueryView, Screen, ScrollContent } from '@/components/ui';
import { useHasRole } from '@/hooks/auth/useCurrentPerson';
import { useDepartmentTree, useDirectory } from '@/hooks/directory/useDirectory';
import type { StackScreenProps } from '@/types/navigation';
import { findDepartment } from '@/utils/directory/departmentTree';

export function PersonDetailScreen({ navigation, route }: StackScreenProps<'PersonDetail'>): ReactElement {
  const { t } = useTranslation();
  const { personId } = route.params;
  const query = useDirectory();
  const isOfficeAdmin = useHasRole('officeAdmin');
  const person = query.data?.people.find(({ id }) => id === personId);
  const department = findDepartment(useDepartmentTree(), person?.departmentId);
  const colleagues = department?.people.filter(({ id }) => id !== personId) ?? [];
  const editButton = (
    <IconButton
      icon="create-outline"
      color="textPrimary"
      label={t('common.edit')}
      onPress={() => navigation.navigate('PersonEdit', { personId })}
    />
  );

  return (
    <Screen title={t('directory.detail.title')} headerAction={isOfficeAdmin ? editButton : undefined}>
      <QueryView query={query} skeleton="detail">
        {({ people }) =>
          person ? (
            <ScrollContent onRefresh={query.refetch}>
              <ContactCard person={person} />
              <PersonDetailCard person={person} department={department} />
              {department && colleagues.length > 0 && (
                <ColleagueSection
                  colleagues={colleagues}
                  onSelect={(colleague) => navigation.push('PersonDetail', { personId: colleague.id })}
                  onShowAll={() => navigation.navigate('DepartmentDetail', { departmentId: department.id })}
                />
              )}
              <CorrectionFooter
                updatedAt={person.updatedAt}
                admins={people.filter(({ roles }) => roles.includes('officeAdmin'))}
              />
            </ScrollContent>
          ) : (
            <EmptyState
              icon="person-outline"
              title={t('directory.detail.absentTitle')}
              message={t('directory.detail.absentMessage')}
              action={{
                label: t('directory.detail.openDirectory'),
                onPress: () => navigation.popTo('Tabs', { screen: 'Directory' }),
              }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
