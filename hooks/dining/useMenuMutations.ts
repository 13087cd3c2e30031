import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  copyPreviousWeekMenus,
  deleteMenu,
  publishMenu,
  updateMenu,
  type MenuCopyResponse,
  type MenuCreate,
} from '@/services/api/generated';
import { showInfo, showSuccess } from '@/services/feedback';

/** Update the menu with `menuId`, or publish a new one. */
export function useSaveMenu(menuId: string | undefined): UseMutationResult<unknown, Error, MenuCreate> {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: (body) => (menuId ? updateMenu({ path: { menu_id: menuId }, body }) : publishMenu({ body })),
    onSuccess: () => showSuccess(t(menuId ? 'common.saved' : 'dining.editor.published')),
  });
}

export function useDeleteMenu(): UseMutationResult<unknown, Error, string> {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: (menuId) => deleteMenu({ path: { menu_id: menuId } }),
    onSuccess: () => showSuccess(t('dining.editor.deleted')),
  });
}

/** Fill the week of a date from the week before it. */
export function useCopyPreviousWeek(): UseMutationResult<MenuCopyResponse, Error, string> {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: async (date) => (await copyPreviousWeekMenus({ body: { date } })).data,
    onSuccess({ copiedCount }) {
      if (copiedCount > 0) {
        showSuccess(t('dining.editor.copied', { count: copiedCount }));
      } else {
        showInfo(t('dining.editor.nothingCopied'));
      }
    },
  });
}
