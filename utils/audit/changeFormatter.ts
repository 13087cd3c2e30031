import type { TFunction } from 'i18next';

import type { Meal, Role, SmsFallbackScope } from '@/services/api/generated';
import type { DateFormatter } from '@/utils/dateFormatter';
import { formatPhone } from '@/utils/phone';

import { isEmptyValue, type FieldLabelKey, type FieldChange } from './fieldChanges';

export interface ChangeFormatter {
  /** 科员 → 股长 */
  formatValues(change: FieldChange): string;
  /** 职务：科员 → 股长 */
  formatChange(change: FieldChange): string;
}

export function createChangeFormatter(t: TFunction, { formatDay, formatDayAndTime }: DateFormatter): ChangeFormatter {
  function formatValue(field: FieldLabelKey, value: unknown): string {
    if (isEmptyValue(value)) {
      return t('audit.values.empty');
    }
    if (typeof value === 'boolean') {
      return t(value ? 'audit.values.yes' : 'audit.values.no');
    }
    if (Array.isArray(value)) {
      return value.map((item) => formatValue(field, item)).join(t('common.listSeparator'));
    }
    return formatText(field, String(value));
  }

  function formatText(field: FieldLabelKey, text: string): string {
    switch (field) {
      case 'phone':
        return formatPhone(text);
      case 'roles':
        return t(`roles.${text as Role}`);
      case 'meal':
        return t(`dining.meals.${text as Meal}`);
      case 'smsFallbackScope':
        return t(`audit.smsFallbackScopes.${text as SmsFallbackScope}`);
      case 'smsUnitPrice':
      case 'estimatedCost':
        return `¥${text}`;
      case 'startAt':
        return formatDayAndTime(text);
      case 'mealDate':
      case 'startDate':
      case 'endDate':
        return formatDay(text);
      default:
        return text;
    }
  }

  function formatValues({ field, before, after }: FieldChange): string {
    return [before, after]
      .filter((value) => value !== undefined)
      .map((value) => formatValue(field, value))
      .join(' → ');
  }

  return {
    formatValues,
    formatChange: (change) =>
      t('audit.change', { field: t(`audit.fields.${change.field}`), values: formatValues(change) }),
  };
}
