import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';
import { useMealCounts } from '@/hooks/dining/useMealCounts';
import { useDeleteMenu } from '@/hooks/dining/useMenuMutations';
import type { ListedMenu } from '@/hooks/dining/useMenus';
import { requestConfirmation } from '@/services/feedback';

export function DeleteMenuRow({ menu, onDeleted }: { menu: ListedMenu; onDeleted: () => void }): ReactElement {
  const { t } = useTranslation();
  const mutation = useDeleteMenu();
  const dinerCount = useMealCounts(menu.date).data?.totals[menu.meal];
  const hasServedBookings = menu.isServed && Boolean(dinerCount);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('dining.editor.deleteTitle'),
      message: t('dining.editor.deleteMessage'),
      confirmLabel: t('dining.editor.deleteConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      mutation.mutate(menu.id, { onSuccess: onDeleted });
    }
  }

  return (
    <ListRow
      title={t('dining.editor.delete')}
      titleColor={hasServedBookings ? 'textSecondary' : 'error'}
      subtitle={hasServedBookings ? t('dining.editor.served') : undefined}
      value={dinerCount ? t('dining.editor.dinerCount', { count: dinerCount }) : undefined}
      hasChevron={false}
      isDisabled={hasServedBookings || mutation.isPending}
      onPress={confirmDeletion}
    />
  );
}
