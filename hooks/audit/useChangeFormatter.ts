import { useTranslation } from 'react-i18next';

import { useDateFormatter } from '@/hooks/useDateFormatter';
import { createChangeFormatter, type ChangeFormatter } from '@/utils/audit/changeFormatter';

export function useChangeFormatter(): ChangeFormatter {
  const { t } = useTranslation();
  return createChangeFormatter(t, useDateFormatter());
}
