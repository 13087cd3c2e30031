import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider, EmptyState, SectionHeader, TextButton, VirtualListCard } from '@/components/ui';
import type { DepartmentMealCounts, MealCountsResponse } from '@/services/api/generated';
import { sumMealCounts } from '@/utils/dining/mealCounts';

import { MealCountHeader, MealCountRow, type MealCountRowProps } from './MealCountRow';

const COLLAPSED_DEPARTMENT_COUNT = 5;

type TableRow = MealCountRowProps & { id: string };

interface MealCountTableProps extends MealCountsResponse {
  date: string;
  query: UseQueryResult;
  header: ReactElement;
}

/** Bookings by department. A row opens the names behind its counts. */
export function MealCountTable({ date, totals, departments, query, header }: MealCountTableProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rows = useTableRows(date, { totals, departments });
  const bookingCount = totals.breakfast + totals.lunch + totals.dinner;
  return (
    <VirtualListCard
      items={bookingCount > 0 ? rows : []}
      query={query}
      keyExtractor={(row) => row.id}
      header={
        <>
          {header}
          <SectionHeader
            title={t('dining.counts.byDepartment')}
            trailing={t('dining.counts.bookingCount', { count: bookingCount })}
          />
        </>
      }
      renderRow={(row, index) => (
        <>
          {index === 0 && (
            <>
              <MealCountHeader />
              <Divider />
            </>
          )}
          <MealCountRow {...row} />
        </>
      )}
      footer={
        <TextButton
          icon="people-outline"
          label={t('dining.counts.showDiners')}
          onPress={() => navigation.navigate('DinerList', { date })}
        />
      }
      emptyState={
        <EmptyState
          icon="pie-chart-outline"
          title={t('dining.counts.emptyTitle')}
          message={t('dining.counts.emptyMessage')}
        />
      }
    />
  );
}

function useTableRows(date: string, { totals, departments }: MealCountsResponse): TableRow[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);

  function buildDepartmentRow(counts: DepartmentMealCounts): TableRow {
    const department = { id: counts.departmentId, name: counts.departmentName || t('dining.counts.noDepartment') };
    return {
      id: String(department.id),
      kind: 'department',
      label: department.name,
      counts,
      onPress: () => navigation.navigate('DinerList', { date, department }),
    };
  }

  const totalRow: TableRow = {
    id: 'total',
    kind: 'total',
    label: t('dining.counts.total'),
    counts: totals,
    onPress: () => navigation.navigate('DinerList', { date }),
  };
  const remainingDepartments = departments.slice(COLLAPSED_DEPARTMENT_COUNT);
  if (isExpanded || remainingDepartments.length <= 1) {
    return [...departments.map(buildDepartmentRow), totalRow];
  }
  const collapsedRow: TableRow = {
    id: 'collapsed',
    kind: 'collapsed',
    label: t('dining.counts.otherDepartments', { count: remainingDepartments.length }),
    counts: sumMealCounts(remainingDepartments),
    onPress: () => setIsExpanded(true),
  };
  return [...departments.slice(0, COLLAPSED_DEPARTMENT_COUNT).map(buildDepartmentRow), collapsedRow, totalRow];
}
