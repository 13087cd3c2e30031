import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonRow } from '@/components/people/PersonRow';
import { DayHeader, EmptyState, QueryView, Screen, SearchField, VirtualListCard } from '@/components/ui';
import { dividerInsets } from '@/constants/theme';
import { useDiners } from '@/hooks/dining/useMealCounts';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import type { PersonMealCounts } from '@/services/api/generated';
import type { StackScreenProps } from '@/types/navigation';
import { MEALS } from '@/utils/dining/menus';
import { joinDetails } from '@/utils/text';

export function DinerListScreen({ route }: StackScreenProps<'DinerList'>): ReactElement {
  const { date, department } = route.params;
  const { t } = useTranslation();
  const query = useDiners(date);
  const [searchText, setSearchText] = useState('');
  const diners = (query.data ?? []).filter(
    (diner) => (!department || diner.departmentId === department.id) && diner.name.includes(searchText.trim()),
  );
  return (
    <Screen
      title={department?.name ?? t('dining.diners.title')}
      toolbar={<SearchField placeholder={t('dining.diners.search')} value={searchText} onChangeText={setSearchText} />}
    >
      <QueryView query={query} skeleton="avatarRows">
        {() => (
          <VirtualListCard
            items={diners}
            query={query}
            keyExtractor={(diner) => diner.personId}
            header={<DayHeader date={date} trailing={t('common.personCount', { count: diners.length })} />}
            dividerInset={dividerInsets.avatar}
            renderRow={(diner) => <DinerRow diner={diner} />}
            emptyState={
              <EmptyState
                icon="search-outline"
                title={t('dining.diners.emptyTitle')}
                message={t('dining.diners.emptyMessage')}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

function DinerRow({ diner }: { diner: PersonMealCounts }): ReactElement {
  const { t } = useTranslation();
  const isNarrowScreen = useIsNarrowScreen();
  const mealNames = MEALS.filter((meal) => diner[meal] > 0).map((meal) => t(`dining.meals.${meal}`));
  return <PersonRow person={diner} value={isNarrowScreen ? mealNames.join('\n') : joinDetails(...mealNames)} />;
}
